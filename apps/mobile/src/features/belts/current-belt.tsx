import type { BeltHistory } from '@diario/core/rules/belt-periods';
import { formatRank } from '@diario/core/rules/belts';
import { Section } from '../../ui/section';
import { OwnProgress } from '../class-progress/own-progress';
import { RankBelt } from './rank-belt';

/** A discipline's belt, with the classes and time since its last grading. */
export function CurrentBelt(history: BeltHistory) {
  const { discipline, currentBelt: belt, currentDegree: degree } = history.userDiscipline;
  return (
    <Section title={discipline} detail={formatRank(discipline, { belt, degree })}>
      <RankBelt discipline={discipline} belt={belt} degree={degree} />
      <OwnProgress history={history} />
    </Section>
  );
}
