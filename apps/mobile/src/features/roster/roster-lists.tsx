import type { RosterEntry } from '@diario/core/api/roster';
import {
  formatClassCount,
  formatCurrentRank,
  formatMonthCount,
  type Standing,
} from '@diario/core/rules/class-progress';
import { formatNumber } from '@diario/core/rules/format';
import type { ReactNode } from 'react';
import { MenuButton, type MenuAction } from '../../ui/action-sheet';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionList } from '../../ui/section-list';
import { Table, type TableColumn } from '../../ui/table';
import { Text } from '../../ui/text';
import { RankCaption } from '../class-progress/rank-caption';
import { NameCell } from '../memberships/name-cell';
import { openMember } from '../memberships/navigation';
import { SyncBadge } from '../sync-status/sync-badge';

export interface RosterRow extends RosterEntry {
  /** One for each discipline in which an active entry has a rank. */
  standings: Standing[];
}

interface RosterListProps {
  rows: RosterRow[];
  listActions: (entry: RosterEntry) => MenuAction[];
  onEditRank: (entry: RosterEntry) => void;
  empty: ReactNode;
}

function lacksRank({ isArchived, standings }: RosterRow): boolean {
  return !isArchived && standings.length === 0;
}

function groupByStatus(rows: RosterRow[]) {
  return [
    { title: 'Na turma', items: rows.filter((row) => !row.isArchived) },
    { title: 'Arquivados', items: rows.filter((row) => row.isArchived) },
  ].map((section) => ({ ...section, detail: formatNumber(section.items.length) }));
}

function EntryRanks({ row }: { row: RosterRow }) {
  return row.standings.map((standing) => (
    <RankCaption key={standing.discipline} {...standing} text={formatCurrentRank(standing)} />
  ));
}

function EntryMenu({
  row,
  listActions,
}: { row: RosterRow } & Pick<RosterListProps, 'listActions'>) {
  return (
    <MenuButton
      key={row.id}
      label={`Opções de ${row.displayName}`}
      title={row.displayName}
      actions={listActions(row)}
    />
  );
}

export function RosterList({
  rows,
  listActions,
  onEditRank,
  ...listProps
}: RosterListProps & { onRefresh: () => unknown }) {
  const openRow = (row: RosterRow) => (lacksRank(row) ? onEditRank(row) : openMember(row.id));
  return (
    <SectionList
      {...listProps}
      sections={groupByStatus(rows)}
      renderRow={(row, position) => (
        <ListRow
          {...position}
          title={row.displayName}
          subtitle={
            <>
              <EntryRanks row={row} />
              {lacksRank(row) && (
                <Text variant="caption" tone="accent">
                  Informar faixa
                </Text>
              )}
              <SyncBadge rowId={row.id} />
            </>
          }
          onPress={row.isArchived ? undefined : () => openRow(row)}
          actions={<EntryMenu row={row} listActions={listActions} />}
        />
      )}
    />
  );
}

const NAME_COLUMN: TableColumn<RosterRow> = {
  title: 'Nome',
  flex: 3,
  renderCell: ({ id, displayName, isArchived }) => (
    <Column fill>
      <Row>
        <NameCell
          person={{ userId: id, displayName, avatarHash: null }}
          onOpen={isArchived ? undefined : () => openMember(id)}
        />
      </Row>
      <SyncBadge rowId={id} />
    </Column>
  ),
};

function buildCountColumn(
  title: string,
  formatStanding: (standing: Standing) => string,
): TableColumn<RosterRow> {
  return {
    title,
    flex: 1.8,
    renderCell: ({ standings }) => standings.map(formatStanding).join('\n'),
  };
}

export function RosterTable({ rows, listActions, onEditRank, empty }: RosterListProps) {
  function renderRankCell(row: RosterRow) {
    if (row.isArchived) return <Badge label="Arquivado" tone="muted" />;
    return lacksRank(row) ? (
      <Button
        variant="plain"
        label="Informar faixa"
        accessibilityLabel={`Informar faixa de ${row.displayName}`}
        onPress={() => onEditRank(row)}
      />
    ) : (
      <Column fill gap="xs">
        <EntryRanks row={row} />
      </Column>
    );
  }

  const columns: TableColumn<RosterRow>[] = [
    NAME_COLUMN,
    { title: 'Graduação', flex: 3, renderCell: renderRankCell },
    buildCountColumn('Aulas', formatClassCount),
    buildCountColumn('Tempo', formatMonthCount),
    {
      title: 'Ações',
      flex: 0.8,
      align: 'right',
      renderCell: (row) => <EntryMenu row={row} listActions={listActions} />,
    },
  ];
  return (
    <Table
      label="Alunos sem conta"
      columns={columns}
      data={groupByStatus(rows).flatMap((section) => section.items)}
      keyExtractor={(row) => row.id}
      empty={empty}
    />
  );
}
