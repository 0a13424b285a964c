import {
  disciplineRoutes,
  disciplineSchema,
  type UserDiscipline,
} from '@diario/core/api/disciplines';
import { defineNameList, disciplineField } from '@diario/core/api/fields';
import { profileSchema } from '@diario/core/api/profile';
import { toLocalDate } from '@diario/core/rules/dates';
import { prepareWrite, type PreparedWrite } from '@diario/core/sync/prepared-write';
import { array, type InferType } from 'yup';
import { useServices } from '../../data/contexts';
import type { Baseline } from '../belts/baseline-fields';

const MAX_DISCIPLINE_COUNT = 30;

export const profileFormSchema = profileSchema
  .pick(['displayName', 'weeklyGoal', 'avatarUrl'])
  .shape({
    disciplines: defineNameList(disciplineField, MAX_DISCIPLINE_COUNT)
      .min(1, 'Escolha pelo menos uma modalidade.')
      .required(),
    /** One for each discipline that is being added. */
    baselines: array(disciplineSchema).required(),
  });

export type ProfileValues = InferType<typeof profileFormSchema>;

export function usePrepareDisciplineWrites() {
  const { clock, createId } = useServices();
  return function prepareDisciplineWrites(
    added: readonly Baseline[],
    removed: readonly UserDiscipline[],
  ): PreparedWrite[] {
    const baselineDate = toLocalDate(clock.now());
    return [
      ...removed.map(({ id }) => prepareWrite(disciplineRoutes.remove, { id })),
      ...added.map((baseline) =>
        prepareWrite(disciplineRoutes.create, { ...baseline, id: createId(), baselineDate }),
      ),
    ];
  };
}
