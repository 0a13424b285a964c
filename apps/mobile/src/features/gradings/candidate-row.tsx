import { formatRank, type Rank } from '@diario/core/rules/belts';
import {
  formatClassCount,
  formatMonthCount,
  type Standing,
} from '@diario/core/rules/class-progress';
import { proposeNextRank } from '@diario/core/rules/next-rank';
import Pencil from 'lucide-react-native/icons/pencil';
import { CheckboxRow } from '../../ui/checkbox-row';
import { IconButton } from '../../ui/icon-button';
import type { RowPosition } from '../../ui/row-frame';
import { Text } from '../../ui/text';
import { RankCaption } from '../class-progress/rank-caption';
import type { Promotion } from './use-grading-day';

interface CandidateRowProps extends RowPosition {
  standing: Standing;
  /** Undefined while the student is not selected. */
  selectedRank: Rank | undefined;
  onSelect: (rank: Rank | undefined) => void;
  onAdjust: (promotion: Promotion) => void;
}

export function CandidateRow({
  standing,
  selectedRank,
  onSelect,
  onAdjust,
  ...position
}: CandidateRowProps) {
  const { displayName, discipline, rank } = standing;
  const nextRank = selectedRank ?? proposeNextRank(standing);
  const adjustRank = () => onAdjust({ standing, nextRank });

  function changeSelection(isChecked: boolean) {
    if (!isChecked) onSelect(undefined);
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
            {`Próxima: ${formatRank(discipline, nextRank) || 'a escolher'}`}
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
