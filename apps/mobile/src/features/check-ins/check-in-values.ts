import { checkInSchema, type CheckIn } from '@diario/core/api/check-ins';
import {
  findDefaultClass,
  getCheckInDefaults,
  type CheckInContext,
} from '@diario/core/rules/check-in-defaults';
import { useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { InferType } from 'yup';
import { useAccount, useServices } from '../../data/contexts';
import { useToday } from '../../data/use-today';
import { useMyAcademies } from '../academies/use-my-academies';
import { useMyDisciplines } from '../belts/use-my-disciplines';
import { useOwnMarks } from '../roll-call/use-own-marks';
import { useClassesOn } from '../timetable/use-classes';

export const checkInFormSchema = checkInSchema.omit(['occurredAt', 'recordedAt']);

export type CheckInValues = InferType<typeof checkInFormSchema>;

export function setCheckInValues(
  form: UseFormReturn<CheckInValues>,
  changes: Partial<CheckInValues>,
) {
  const values = { ...changes };
  // A wall is chosen for one academy, so the choice never carries over to another.
  if ('academyId' in changes && changes.academyId !== form.getValues('academyId'))
    values.visibility = 'private';
  for (const name of Object.keys(values) as (keyof CheckInValues)[]) {
    form.setValue(name, values[name], { shouldDirty: true });
  }
  form.clearErrors();
}

/** The check-ins are read once, so that saving does not recompute the defaults. */
export function useCheckInContext(): CheckInContext {
  const { diary } = useAccount();
  const { academies } = useMyAcademies();
  const rows = useMyDisciplines();
  const marks = useOwnMarks();
  const [checkIns] = useState(() => [...diary.view.getValue().tables.checkins.values()]);
  return useMemo(
    () => ({ checkIns, academies, marks, disciplines: rows.map(({ discipline }) => discipline) }),
    [checkIns, academies, marks, rows],
  );
}

export function useDefaultValues(
  context: CheckInContext,
  { original, sessionId }: { original?: CheckIn; sessionId?: string },
): CheckInValues {
  const { clock } = useServices();
  const today = useToday();
  const classes = useClassesOn(today);
  return useMemo(() => {
    if (original) return checkInFormSchema.cast(original, { stripUnknown: true });
    const session =
      classes.find(({ id }) => id === sessionId) ?? findDefaultClass(classes, context, clock.now());
    return {
      ...getCheckInDefaults(session, context),
      localDate: today,
      note: '',
      visibility: 'private',
      techniqueIds: [],
    };
  }, [original, sessionId, classes, context, clock, today]);
}

export interface CheckInFieldProps {
  form: UseFormReturn<CheckInValues>;
}
