import { academySchema } from '@diario/core/api/academies';
import { MAX_LENGTH } from '@diario/core/rules/limits';
import { Controller } from 'react-hook-form';
import type { InferType } from 'yup';
import { useLiveDefaults } from '../../data/use-live-defaults';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useRunIfFocused } from '../../ui/use-run-if-focused';
import { MultiDisciplinePicker } from '../belts/discipline-picker';

type AcademyValues = InferType<typeof academySchema>;

interface AcademyFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  initialValues: AcademyValues;
  onSave: (values: AcademyValues) => Promise<unknown>;
  onSaved: () => void;
}

export function AcademyFormScreen({
  submitLabel,
  initialValues,
  onSave,
  onSaved,
  ...header
}: AcademyFormScreenProps) {
  const { form, submit, errorMessage } = useSchemaForm(academySchema, initialValues, saveAcademy);
  useLiveDefaults(form, initialValues);
  const runIfFocused = useRunIfFocused();
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const nameProps = {
    control: form.control,
    autoCapitalize: 'words',
    maxLength: MAX_LENGTH.name,
  } as const;

  async function saveAcademy(values: AcademyValues): Promise<void> {
    await onSave(values);
    allowLeave();
    runIfFocused(onSaved);
  }

  return (
    <Screen
      {...header}
      back
      footer={<SubmitButton label={submitLabel} errorMessage={errorMessage} onPress={submit} />}
    >
      <FormTextField {...nameProps} name="name" label="Nome da academia" />
      <FormTextField {...nameProps} name="city" label="Cidade" textContentType="addressCity" />
      <Controller
        control={form.control}
        name="disciplines"
        render={({ field, formState: { errors } }) => (
          <MultiDisciplinePicker
            values={field.value}
            onChange={field.onChange}
            error={(errors.disciplines?.find?.(Boolean) ?? errors.disciplines)?.message}
          />
        )}
      />
    </Screen>
  );
}
