import { ATTIRE_LABELS } from '@diario/core/api/check-ins';
import {
  getDefaultsForDiscipline,
  hasAttire,
  type CheckInContext,
} from '@diario/core/rules/check-in-defaults';
import { memo } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ChipGroup } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { DisciplinePicker } from '../belts/discipline-picker';
import { TechniquePicker } from '../techniques/technique-picker';
import { setCheckInValues, type CheckInFieldProps } from './check-in-values';
import { DurationField } from './duration-field';

const ATTIRE_OPTIONS = (['gi', 'nogi'] as const).map((value) => ({
  value,
  label: ATTIRE_LABELS[value],
}));

interface TrainingFieldsProps extends CheckInFieldProps {
  context: CheckInContext;
}

interface TrainingControlsProps extends TrainingFieldsProps {
  disciplineError?: string;
  durationError?: string;
  techniquesError?: string;
}

/** What was trained, and for how long. */
export function TrainingFields(props: TrainingFieldsProps) {
  const { errors } = useFormState({ control: props.form.control });
  return (
    <TrainingControls
      {...props}
      disciplineError={errors.discipline?.message}
      durationError={errors.durationMin?.message}
      techniquesError={errors.techniqueIds?.message}
    />
  );
}

/** Memoized, since each submit replaces `errors` even when no message changes. */
const TrainingControls = memo(function TrainingControls({
  form,
  context,
  disciplineError,
  durationError,
  techniquesError,
}: TrainingControlsProps) {
  const [discipline, attire, durationMin, techniqueIds = []] = useWatch({
    control: form.control,
    name: ['discipline', 'attire', 'durationMin', 'techniqueIds'],
  });

  function selectDiscipline(name: string) {
    if (name === discipline) return;
    const defaults = getDefaultsForDiscipline(name, context);
    const isAcademyDeclined =
      !form.getValues('academyId') && !!getDefaultsForDiscipline(discipline, context).academyId;
    setCheckInValues(form, isAcademyDeclined ? { ...defaults, academyId: null } : defaults);
  }

  return (
    <>
      <Column gap="xs">
        <DisciplinePicker
          value={discipline}
          suggestions={context.disciplines}
          onChange={selectDiscipline}
          error={disciplineError}
        />
        {hasAttire(discipline) && (
          <ChipGroup
            label="Kimono"
            hideLabel
            options={ATTIRE_OPTIONS}
            value={attire}
            onChange={(value) => setCheckInValues(form, { attire: value })}
            onClear={() => setCheckInValues(form, { attire: null })}
          />
        )}
      </Column>
      <DurationField
        value={durationMin}
        onChange={(value) => setCheckInValues(form, { durationMin: value })}
        error={durationError}
      />
      <TechniquePicker
        label="Técnicas treinadas"
        discipline={discipline}
        value={techniqueIds}
        onChange={(value) => setCheckInValues(form, { techniqueIds: value })}
        error={techniquesError}
      />
    </>
  );
});
