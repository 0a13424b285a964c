import { formatProgressSinceGrading, type BeltHistory } from '@diario/core/rules/belt-periods';
import { formatRank } from '@diario/core/rules/belts';
import { useToday } from '../../data/use-today';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { RankBelt } from './rank-belt';

/** A discipline's belt, with the classes and time since its last grading. */
export function CurrentBelt(history: BeltHistory) {
  const today = useToday();
  const { discipline, currentBelt: belt, currentDegree: degree } = history.userDiscipline;
  return (
    <Section title={discipline} detail={formatRank(discipline, { belt, degree })}>
      <RankBelt discipline={discipline} belt={belt} degree={degree} />
      <Text variant="caption" tone="muted">
        {formatProgressSinceGrading(history, today)}
      </Text>
    </Section>
  );
}
