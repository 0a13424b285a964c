import type { disciplineSchema } from '@diario/core/api/disciplines';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { getInitialRank } from '@diario/core/rules/belts';
import type { FieldErrors } from 'react-hook-form';
import type { InferType } from 'yup';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RankPicker } from './rank-picker';

/** A discipline, with the rank that the user declares on adding it. */
export type Baseline = InferType<typeof disciplineSchema>;

/** One baseline for each of `disciplines`: the one in `previous`, else a beginner's. */
export function buildBaselines(
  disciplines: readonly string[],
  previous: readonly Baseline[],
): Baseline[] {
  return disciplines.map((discipline) => {
    const { belt, degree } = getInitialRank(discipline);
    const baseline = previous.find((candidate) => candidate.discipline === discipline);
    return baseline ?? { discipline, currentBelt: belt, currentDegree: degree };
  });
}

interface BaselineFieldsProps {
  baselines: readonly Baseline[];
  onChange: (baselines: Baseline[]) => void;
  errors?: FieldErrors<{ baselines: Baseline[] }>['baselines'];
}

/** A rank picker for each discipline that has gradings. */
export function BaselineFields({ baselines, onChange, errors }: BaselineFieldsProps) {
  function changeBaseline(changedIndex: number, changed: Baseline) {
    onChange(baselines.map((baseline, index) => (index === changedIndex ? changed : baseline)));
  }

  return baselines.map(
    ({ discipline, currentBelt, currentDegree }, index) =>
      getBeltLadder(discipline) && (
        <Card key={index} role="group" aria-label={discipline}>
          <Text variant="heading" headingLevel={2}>
            {discipline}
          </Text>
          <RankPicker
            discipline={discipline}
            value={{ belt: currentBelt, degree: currentDegree }}
            error={errors?.[index]?.currentBelt?.message}
            onChange={({ belt, degree }) =>
              changeBaseline(index, { discipline, currentBelt: belt, currentDegree: degree })
            }
          />
        </Card>
      ),
  );
}
