import { ATTIRE_LABELS, type CheckIn } from '@diario/core/api/check-ins';
import writeExcelFile from 'write-excel-file/node';
import { buildSheet, type Column } from './sheet';
import type { DiaryRows } from './snapshot';

export function buildCheckInSpreadsheet({ checkins, techniques }: DiaryRows): Promise<Buffer> {
  const techniqueNames = new Map(techniques.map(({ id, name }) => [id, name]));
  const columns: Column<CheckIn>[] = [
    { title: 'Data', width: 12, getValue: (row) => new Date(row.localDate) },
    { title: 'Modalidade', width: 18, getValue: (row) => row.discipline },
    { title: 'Duração (min)', width: 14, getValue: (row) => row.durationMin },
    { title: 'Anotação', width: 60, getValue: (row) => row.note },
    { title: 'Kimono', width: 14, getValue: (row) => row.attire && ATTIRE_LABELS[row.attire] },
    {
      title: 'Técnicas treinadas',
      width: 40,
      getValue: (row) =>
        row.techniqueIds.flatMap((id) => techniqueNames.get(id) ?? []).join(', ') || null,
    },
  ];
  const rows = [...checkins].sort(
    (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
  );
  return writeExcelFile([buildSheet('Treinos', columns, rows)]).toBuffer();
}
