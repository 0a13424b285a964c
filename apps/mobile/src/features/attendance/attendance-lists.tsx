import type { AttendanceRow } from '@diario/core/api/attendance';
import { formatAbsence, formatAttendanceCount } from '@diario/core/rules/attendance';
import { capitalizeText, formatNumber } from '@diario/core/rules/format';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { getRowPosition } from '../../ui/row-frame';
import { Table, type TableColumn } from '../../ui/table';
import { Text } from '../../ui/text';
import { NameCell } from '../memberships/name-cell';
import { PersonAvatar } from '../memberships/person-avatar';

interface AttendanceListProps {
  rows: AttendanceRow[];
  /** The count that fills a bar. */
  maxCount: number;
  empty: ReactNode;
  onOpen: (row: AttendanceRow) => void;
}

function CountBar({ count, maxCount }: { count: number; maxCount: number }) {
  return (
    <Row style={{ flexGrow: 1 }}>
      <Column fill aria-hidden>
        <ProgressBar label="Presenças" value={count} max={maxCount} />
      </Column>
      <Text variant="bodyStrong" align="right" style={{ minWidth: 32 }}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

function formatRowLabel(row: AttendanceRow): string {
  const parts = [row.displayName, formatAttendanceCount(row.count), formatAbsence(row)];
  return parts.filter(Boolean).join(', ');
}

export function AttendanceList({
  rows,
  maxCount,
  onOpen,
  ...listProps
}: AttendanceListProps & { header: ReactNode; onRefresh: () => unknown }) {
  return (
    <List
      {...listProps}
      data={rows}
      keyExtractor={(row) => row.userId}
      renderItem={({ item: row, index }) => (
        <ListRow
          {...getRowPosition(index, rows.length)}
          title={row.displayName}
          label={formatRowLabel(row)}
          picture={<PersonAvatar person={row} />}
          subtitle={
            <>
              <CountBar count={row.count} maxCount={maxCount} />
              {row.absent && (
                <Text variant="caption" tone="muted">
                  {formatAbsence(row)}
                </Text>
              )}
            </>
          }
          onPress={() => onOpen(row)}
        />
      )}
    />
  );
}

export function AttendanceTable({ rows, maxCount, empty, onOpen }: AttendanceListProps) {
  const columns: TableColumn<AttendanceRow>[] = [
    {
      title: 'Nome',
      flex: 3,
      renderCell: (row) => <NameCell person={row} onOpen={() => onOpen(row)} />,
    },
    {
      title: 'Presenças',
      flex: 1.8,
      renderCell: ({ count }) => <CountBar count={count} maxCount={maxCount} />,
    },
    { title: 'Situação', flex: 2, renderCell: (row) => capitalizeText(formatAbsence(row) ?? '') },
  ];
  return (
    <Table
      label="Presença dos alunos"
      columns={columns}
      data={rows}
      keyExtractor={(row) => row.userId}
      empty={empty}
    />
  );
}
