import type { AttendanceRow, ClassAttendance } from '@diario/core/api/attendance';
import { ABSENCE_DAY_COUNT, formatClassDay, formatRange } from '@diario/core/rules/attendance';
import type { DateRange } from '@diario/core/rules/dates';
import { sortByDisplayName } from '@diario/core/rules/people';
import writeExcelFile from 'write-excel-file/node';
import { buildSheet, type Column } from '../exports/sheet';

/** XLSX rather than CSV: its typed cells don't depend on Excel's separator, encoding or locale. */
export function buildAttendanceSpreadsheet(
  range: DateRange,
  students: readonly AttendanceRow[],
  classes: readonly ClassAttendance[],
): Promise<Buffer> {
  const countTitle = `Presenças de ${formatRange(range)}`;
  const studentColumns: Column<AttendanceRow>[] = [
    { title: 'Aluno', width: 36, getValue: (row) => row.displayName },
    { title: countTitle, width: 40, getValue: (row) => row.count },
    {
      title: `Ausente há ${ABSENCE_DAY_COUNT} dias ou mais`,
      width: 28,
      getValue: (row) => (row.absent ? 'Sim' : 'Não'),
    },
  ];
  const classColumns: Column<ClassAttendance>[] = [
    { title: 'Dia', width: 14, getValue: formatClassDay },
    { title: 'Horário', width: 10, getValue: (row) => row.startTime },
    { title: 'Modalidade', width: 20, getValue: (row) => row.discipline },
    { title: 'Nível', width: 24, getValue: (row) => row.level },
    { title: 'Aulas', width: 10, getValue: (row) => row.dateCount },
    { title: countTitle, width: 40, getValue: (row) => row.count },
  ];
  return writeExcelFile([
    buildSheet('Alunos', studentColumns, sortByDisplayName(students)),
    buildSheet('Aulas', classColumns, classes),
  ]).toBuffer();
}
