import { attendanceRoutes, type ClassAttendance } from '@diario/core/api/attendance';
import { formatAttendanceCount, formatClassDay } from '@diario/core/rules/attendance';
import { formatCount, formatNumber } from '@diario/core/rules/format';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useQuery } from '../../data/use-query';
import { Badge } from '../../ui/badge';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { getRowPosition } from '../../ui/row-frame';
import { Table, type TableColumn } from '../../ui/table';
import { useIsWide } from '../../ui/theme';
import type { MyAcademy } from '../academies/use-my-academies';
import { RangePicker, useRangeSelection } from './range-picker';

function formatSchedule(row: ClassAttendance): string {
  return `${formatClassDay(row)}, ${row.startTime}`;
}

function formatClassName({ discipline, level }: ClassAttendance): string {
  return level ? `${discipline} · ${level}` : discipline;
}

function formatAverage({ count, dateCount }: ClassAttendance): string {
  return formatNumber(Math.round((10 * count) / dateCount) / 10);
}

const COLUMNS: TableColumn<ClassAttendance>[] = [
  { title: 'Horário', flex: 2, renderCell: formatSchedule },
  { title: 'Turma', flex: 3, renderCell: formatClassName },
  { title: 'Aulas', align: 'right', renderCell: (row) => formatNumber(row.dateCount) },
  { title: 'Presenças', align: 'right', renderCell: (row) => formatNumber(row.count) },
  { title: 'Média por aula', align: 'right', renderCell: formatAverage },
];

/** Attendance for each class of the timetable, over a range of dates. */
export function ClassAttendanceList({ academy }: { academy: MyAcademy }) {
  const isWide = useIsWide();
  const selection = useRangeSelection(academy.timeZone);
  const query = useQuery(attendanceRoutes.getSummary, {
    academyId: academy.id,
    ...selection.range,
  });
  const classes = query.data?.classes ?? [];
  const listProps = {
    data: classes,
    keyExtractor: (row: ClassAttendance) => row.sessionId,
    empty: (
      <QueryEmptyState
        query={query}
        title="Nenhuma presença em aula"
        message="Faça a chamada ou escolha outro período."
      />
    ),
  };

  return (
    <>
      <RangePicker {...selection} />
      {isWide ? (
        <Table {...listProps} label="Presença por aula" columns={COLUMNS} />
      ) : (
        <List
          {...listProps}
          onRefresh={query.refresh}
          renderItem={({ item: row, index }) => (
            <ListRow
              {...getRowPosition(index, classes.length)}
              title={formatSchedule(row)}
              subtitle={`${formatClassName(row)}\n${formatAttendanceCount(row.count)} em ${formatCount(row.dateCount, 'aula')}`}
              trailing={<Badge label={`${formatAverage(row)} por aula`} />}
            />
          )}
        />
      )}
    </>
  );
}
