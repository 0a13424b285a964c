import { getWeekday, listWeekDates, type LocalDate } from '@diario/core/rules/dates';
import { formatDate, formatDuration, formatWeekday } from '@diario/core/rules/format';
import { listClassesOn } from '@diario/core/rules/timetable';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SectionList } from '../../ui/section-list';
import { Table, type TableColumn } from '../../ui/table';
import { Text } from '../../ui/text';
import { ClassRow, ClassStatusBadge, ShareCancellationButton } from './class-row';
import type { AcademyClass, AcademySession } from './use-classes';

interface WeekViewProps {
  sessions: AcademySession[];
  weekStart: LocalDate;
  today: LocalDate;
  empty: ReactNode;
  /** Absent for students, who only read. */
  onSelect?: (academyClass: AcademyClass) => void;
}

interface WeekListProps extends WeekViewProps {
  onRefresh: () => unknown;
}

export function WeekList({ sessions, weekStart, today, onSelect, ...listProps }: WeekListProps) {
  const sections = listWeekDates(weekStart).map((date) => ({
    title: formatWeekday(getWeekday(date)),
    detail: `${date === today ? 'Hoje, ' : ''}${formatDate(date, 'dd/MM')}`,
    items: listClassesOn(sessions, date),
  }));
  return (
    <SectionList
      {...listProps}
      sections={sections}
      renderRow={(academyClass, position) => (
        <ClassRow
          {...position}
          academyClass={academyClass}
          chevron={!!onSelect && !academyClass.isCancelled}
          onPress={onSelect && (() => onSelect(academyClass))}
        />
      )}
    />
  );
}

function formatDay({ weekday, localDate }: AcademyClass): string {
  return `${formatWeekday(weekday)}, ${formatDate(localDate, 'dd/MM')}`;
}

const COLUMNS: TableColumn<AcademyClass>[] = [
  { title: 'Início', flex: 0.7, renderCell: ({ startTime }) => startTime },
  { title: 'Duração', flex: 0.7, renderCell: ({ durationMin }) => formatDuration(durationMin) },
  { title: 'Modalidade', flex: 1.3, renderCell: ({ discipline }) => discipline },
  {
    title: 'Nível',
    flex: 2,
    renderCell: (item) => (
      <Row fill wrap>
        {!!item.level && <Text>{item.level}</Text>}
        <ClassStatusBadge academyClass={item} />
      </Row>
    ),
  },
];

export function WeekTable({ sessions, weekStart, today, empty, onSelect }: WeekViewProps) {
  const dayColumn: TableColumn<AcademyClass> = {
    title: 'Dia',
    flex: 2,
    renderCell: (item) => (
      <>
        <Text>{formatDay(item)}</Text>
        {item.localDate === today && <Badge label="Hoje" />}
      </>
    ),
  };
  const actionColumn: TableColumn<AcademyClass> = {
    title: 'Ações',
    align: 'right',
    renderCell: (item) => (
      <>
        <ShareCancellationButton academyClass={item} />
        <Button
          variant="plain"
          label="Alterar"
          accessibilityLabel={`Alterar ${item.discipline}, ${formatDay(item)}, ${item.startTime}`}
          onPress={() => onSelect?.(item)}
        />
      </>
    ),
  };
  return (
    <Table
      label="Aulas da semana"
      columns={[dayColumn, ...COLUMNS, ...(onSelect ? [actionColumn] : [])]}
      data={listWeekDates(weekStart).flatMap((date) => listClassesOn(sessions, date))}
      keyExtractor={({ id }) => id}
      empty={empty}
    />
  );
}
