import { formatRank, type Rank } from '@diario/core/rules/belts';
import {
  formatClassCount,
  formatMonthCount,
  type Standing,
} from '@diario/core/rules/class-progress';
import { findAmbiguousProposals, proposeNextRank } from '@diario/core/rules/next-rank';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { CheckCircle } from '../../ui/check-circle';
import { CheckboxRow } from '../../ui/checkbox-row';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SectionList } from '../../ui/section-list';
import { Table, type TableColumn } from '../../ui/table';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { RankCaption } from '../class-progress/rank-caption';
import {
  groupByEligibility,
  sortByEligibility,
  STANDING_COLUMNS,
} from '../class-progress/standing-lists';

interface CandidateListProps {
  candidates: Standing[];
  /** By user id. Undefined while the student is not selected. */
  nextRanks: Record<string, Rank | undefined>;
  onToggle: (standing: Standing) => void;
  onAdjust: (standing: Standing) => void;
  empty: ReactNode;
}

function formatNextRank(standing: Standing, selectedRank: Rank | undefined): string {
  const proposals = selectedRank ? undefined : findAmbiguousProposals(standing);
  const ranks = proposals
    ? [proposals.child, proposals.adult]
    : [selectedRank ?? proposeNextRank(standing)];
  return ranks.map((rank) => formatRank(standing.discipline, rank)).join(' ou ') || 'a escolher';
}

function AdjustButton({
  standing,
  onAdjust,
}: { standing: Standing } & Pick<CandidateListProps, 'onAdjust'>) {
  return (
    <IconButton
      label={`Ajustar graduação de ${standing.displayName}`}
      icon={Pencil}
      tone="muted"
      onPress={() => onAdjust(standing)}
    />
  );
}

export function CandidateList({
  candidates,
  nextRanks,
  onToggle,
  onAdjust,
  ...listProps
}: CandidateListProps & { header: ReactNode }) {
  return (
    <SectionList
      {...listProps}
      sections={groupByEligibility(candidates)}
      renderRow={(standing, position) => (
        <CheckboxRow
          {...position}
          label={standing.displayName}
          checked={!!nextRanks[standing.userId]}
          onChange={() => onToggle(standing)}
          subtitle={
            <>
              <RankCaption
                discipline={standing.discipline}
                rank={standing.rank}
                text={`${formatClassCount(standing)} · ${formatMonthCount(standing)}`}
              />
              <Text variant="captionStrong" tone={nextRanks[standing.userId] ? 'accent' : 'muted'}>
                {`Próxima: ${formatNextRank(standing, nextRanks[standing.userId])}`}
              </Text>
            </>
          }
          actions={<AdjustButton standing={standing} onAdjust={onAdjust} />}
        />
      )}
    />
  );
}

export function CandidateTable({
  candidates,
  nextRanks,
  onToggle,
  onAdjust,
  empty,
}: CandidateListProps) {
  const nameColumn: TableColumn<Standing> = {
    title: 'Nome',
    flex: 2.8,
    renderCell: (standing) => (
      <Touchable
        role="checkbox"
        label={standing.displayName}
        aria-checked={!!nextRanks[standing.userId]}
        onPress={() => onToggle(standing)}
        style={{ flex: 1 }}
      >
        <Row gap="md">
          <CheckCircle checked={!!nextRanks[standing.userId]} />
          <Text variant="bodyStrong">{standing.displayName}</Text>
        </Row>
      </Touchable>
    ),
  };
  const nextRankColumn: TableColumn<Standing> = {
    title: 'Próxima',
    flex: 2.8,
    renderCell: (standing) => (
      <>
        <Column fill>
          <Text variant="captionStrong" tone={nextRanks[standing.userId] ? 'accent' : 'muted'}>
            {formatNextRank(standing, nextRanks[standing.userId])}
          </Text>
        </Column>
        <AdjustButton standing={standing} onAdjust={onAdjust} />
      </>
    ),
  };
  const { rank, classCount, monthCount, eligibility } = STANDING_COLUMNS;
  return (
    <Table
      label="Alunos a graduar"
      columns={[nameColumn, rank, classCount, monthCount, eligibility, nextRankColumn]}
      data={sortByEligibility(candidates)}
      keyExtractor={(standing) => standing.id}
      empty={empty}
    />
  );
}
