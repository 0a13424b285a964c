import { formatRank, type Rank } from '@diario/core/rules/belts';
import {
  formatClassCount,
  formatMonthCount,
  type Standing,
} from '@diario/core/rules/class-progress';
import { findAmbiguousProposals, proposeNextRank } from '@diario/core/rules/next-rank';
import Pencil from 'lucide-react-native/icons/pencil';
import { CheckboxRow } from '../../ui/checkbox-row';
import { IconButton } from '../../ui/icon-button';
import type { RowPosition } from '../../ui/row-frame';
import { Text } from '../../ui/text';
import { RankCaption } from '../class-progress/rank-caption';
import type { LadderChoice, Promotion } from './use-grading-day';

interface CandidateRowProps extends RowPosition {
  standing: Standing;
  /** Undefined while the student is not selected. */
  selectedRank: Rank | undefined;
  onSelect: (rank: Rank | undefined) => void;
  onAdjust: (promotion: Promotion) => void;
  onAskLadder: (choice: LadderChoice) => void;
}

export function CandidateRow({
  standing,
  selectedRank,
  onSelect,
  onAdjust,
  onAskLadder,
  ...position
}: CandidateRowProps) {
  const { displayName, discipline, rank } = standing;
  const nextRank = selectedRank ?? proposeNextRank(standing);
  const proposals = selectedRank ? undefined : findAmbiguousProposals(standing);
  const nextRankText = (proposals ? [proposals.child, proposals.adult] : [nextRank])
    .map((option) => formatRank(discipline, option))
    .join(' ou ');
  const adjustRank = () => onAdjust({ standing, nextRank });

  function changeSelection(isChecked: boolean) {
    if (!isChecked) onSelect(undefined);
    else if (proposals) onAskLadder({ standing, ...proposals });
    else if (nextRank.belt) onSelect(nextRank);
    else adjustRank();
  }

  return (
    <CheckboxRow
      {...position}
      label={displayName}
      checked={selectedRank !== undefined}
      onChange={changeSelection}
      subtitle={
        <>
          <RankCaption
            discipline={discipline}
            rank={rank}
            text={`${formatClassCount(standing)} · ${formatMonthCount(standing)}`}
          />
          <Text variant="captionStrong" tone={selectedRank ? 'accent' : 'muted'}>
            {`Próxima: ${nextRankText || 'a escolher'}`}
          </Text>
        </>
      }
      actions={
        <IconButton
          label={`Ajustar graduação de ${displayName}`}
          icon={Pencil}
          tone="muted"
          onPress={adjustRank}
        />
      }
    />
  );
}
