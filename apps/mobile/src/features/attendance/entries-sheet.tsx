import {
  attendanceRoutes,
  type AttendanceQuery,
  type AttendanceRow,
} from '@diario/core/api/attendance';
import { formatAttendanceCount, formatRange } from '@diario/core/rules/attendance';
import { formatLongDate } from '@diario/core/rules/format';
import type { ReactNode } from 'react';
import { QueryEmptyState } from '../../data/query-empty-state';
import { useQuery } from '../../data/use-query';
import { Badge } from '../../ui/badge';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { getRowPosition } from '../../ui/row-frame';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface EntriesSheetProps {
  student: Pick<AttendanceRow, 'userId' | 'displayName' | 'count'>;
  input: AttendanceQuery;
  footer?: ReactNode;
  onClose: () => void;
}

/** One student's marks and academy-visible check-ins. */
export function EntriesSheet({ student, input, ...sheetProps }: EntriesSheetProps) {
  const query = useQuery(attendanceRoutes.listEntries, { ...input, userId: student.userId });
  const entries = query.data?.items ?? [];
  return (
    <Sheet
      title={student.displayName}
      subtitle={`${formatAttendanceCount(student.count)} · ${formatRange(input)}`}
      scroll={false}
      {...sheetProps}
    >
      <List
        header={
          <Text variant="caption" tone="muted">
            Check-ins privados entram no total, mas não aparecem aqui. Chamada e check-in da mesma
            aula contam uma vez só.
          </Text>
        }
        data={entries}
        keyExtractor={(entry) => `${entry.kind}/${entry.id}`}
        renderItem={({ item: { kind, localDate, startTime, discipline, level }, index }) => (
          <ListRow
            {...getRowPosition(index, entries.length)}
            title={formatLongDate(localDate)}
            subtitle={[startTime, discipline, level].filter(Boolean).join(' · ')}
            trailing={
              kind === 'mark' ? <Badge label="Chamada" /> : <Badge label="Check-in" tone="muted" />
            }
          />
        )}
        empty={
          <QueryEmptyState
            query={query}
            title="Nada para mostrar"
            message="Não há chamada nem check-in no mural nesse período."
          />
        }
      />
    </Sheet>
  );
}
