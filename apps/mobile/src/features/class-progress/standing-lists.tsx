import {
  formatClassCount,
  formatCurrentRank,
  formatMonthCount,
  formatProgressCounts,
  type Standing,
} from '@diario/core/rules/class-progress';
import { formatNumber } from '@diario/core/rules/format';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { SectionList } from '../../ui/section-list';
import { Table, type TableColumn } from '../../ui/table';
import { Text } from '../../ui/text';
import { NameCell } from '../memberships/name-cell';
import { openMember } from '../memberships/navigation';
import { RankCaption } from './rank-caption';

interface StandingListProps {
  standings: Standing[];
  empty: ReactNode;
}

function CurrentRank({ standing }: { standing: Standing }) {
  const { discipline, rank } = standing;
  return <RankCaption discipline={discipline} rank={rank} text={formatCurrentRank(standing)} />;
}

/** Those who have reached the academy's requirement, then the others. */
export function groupByEligibility(standings: Standing[]) {
  const eligible = standings.filter((standing) => standing.isEligible);
  const others = standings.filter((standing) => !standing.isEligible);
  return [
    { title: 'Atingiram o esperado', items: eligible },
    { title: eligible.length > 0 ? 'Demais alunos' : 'Alunos', items: others },
  ].map((section) => ({ ...section, detail: formatNumber(section.items.length) }));
}

export function sortByEligibility(standings: Standing[]): Standing[] {
  return groupByEligibility(standings).flatMap((section) => section.items);
}

export function StandingList({
  standings,
  ...listProps
}: StandingListProps & { header: ReactNode; onRefresh: () => unknown }) {
  return (
    <SectionList
      {...listProps}
      sections={groupByEligibility(standings)}
      renderRow={(standing, position) => (
        <ListRow
          {...position}
          title={standing.displayName}
          subtitle={
            <>
              <CurrentRank standing={standing} />
              <Text variant="caption" tone={standing.isEligible ? 'done' : 'muted'}>
                {formatProgressCounts(standing)}
              </Text>
            </>
          }
          onPress={() => openMember(standing.membershipId)}
        />
      )}
    />
  );
}

export const STANDING_COLUMNS = {
  name: {
    title: 'Nome',
    flex: 2.5,
    renderCell: (standing) => (
      <NameCell person={standing} onOpen={() => openMember(standing.membershipId)} />
    ),
  },
  rank: {
    title: 'Graduação',
    flex: 2.4,
    renderCell: (standing) => <CurrentRank standing={standing} />,
  },
  classCount: { title: 'Aulas', flex: 1.6, renderCell: formatClassCount },
  markCount: {
    title: 'Na chamada',
    flex: 1.2,
    renderCell: ({ markCount }) => formatNumber(markCount),
  },
  monthCount: { title: 'Tempo', flex: 1.6, renderCell: formatMonthCount },
  eligibility: {
    title: 'Esperado',
    flex: 1.2,
    renderCell: ({ isEligible }) => isEligible && <Badge label="Atingiu" tone="done" />,
  },
} satisfies Record<string, TableColumn<Standing>>;

export function StandingTable({ standings, empty }: StandingListProps) {
  return (
    <Table
      label="Progresso dos alunos"
      columns={Object.values(STANDING_COLUMNS)}
      data={sortByEligibility(standings)}
      keyExtractor={(standing) => standing.id}
      empty={empty}
    />
  );
}
