import { findPresetDiscipline } from '@diario/core/rules/disciplines';
import { formatCount } from '@diario/core/rules/format';
import { MAX_LENGTH, WEEKLY_GOAL_RANGE } from '@diario/core/rules/limits';
import { deduplicateNames, includesName } from '@diario/core/rules/search';
import { useController, type UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../../ui/form-text-field';
import { Stepper } from '../../ui/stepper';
import { buildBaselines } from '../belts/baseline-fields';
import { MultiDisciplinePicker } from '../belts/discipline-picker';
import type { ProfileValues } from './profile-form';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
  /** The disciplines that the profile already has, which need no baseline. */
  savedNames?: readonly string[];
}

export function ProfileFields({ form, savedNames = [] }: ProfileFieldsProps) {
  const { control } = form;
  const { field: weeklyGoal } = useController({ control, name: 'weeklyGoal' });
  const { field: disciplines, formState } = useController({ control, name: 'disciplines' });
  const errors = formState.errors.disciplines;

  function changeDisciplines(names: string[]) {
    const addedNames = deduplicateNames(
      names.map((name) => findPresetDiscipline(name) ?? name),
    ).filter((name) => !includesName(savedNames, name));
    form.setValue('baselines', buildBaselines(addedNames, form.getValues('baselines')));
    disciplines.onChange(names);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Nome"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_LENGTH.name}
      />
      <MultiDisciplinePicker
        values={disciplines.value}
        onChange={changeDisciplines}
        error={errors?.message ?? errors?.find?.(Boolean)?.message}
      />
      <Stepper
        label="Meta semanal"
        {...WEEKLY_GOAL_RANGE}
        formatValue={(dayCount) => `${formatCount(dayCount, 'dia')} por semana`}
        value={weeklyGoal.value}
        onChange={weeklyGoal.onChange}
      />
    </>
  );
}
