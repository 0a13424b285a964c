import { defineNameList, disciplineField } from '@diario/core/api/fields';
import { profileSchema } from '@diario/core/api/profile';
import { DISCIPLINES } from '@diario/core/rules/disciplines';
import { useController } from 'react-hook-form';
import type { InferType } from 'yup';
import { useAccountManager } from '../../data/contexts';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { MultiDisciplinePicker } from '../belts/discipline-picker';
import { DISPLAY_NAME_FIELD_PROPS, WeeklyGoalField } from '../profile/profile-fields';

const answersSchema = profileSchema.pick(['displayName', 'weeklyGoal']).shape({
  disciplines: defineNameList(disciplineField, 2 * DISCIPLINES.length)
    .min(1, 'Escolha pelo menos uma modalidade.')
    .required(),
});

export type ProfileAnswers = InferType<typeof answersSchema>;

interface ProfileStepProps {
  defaultValues: ProfileAnswers;
  onSubmit: (answers: ProfileAnswers) => Promise<void>;
}

export function ProfileStep({ defaultValues, onSubmit }: ProfileStepProps) {
  const accountManager = useAccountManager();
  const { form, submit, errorMessage } = useSchemaForm(answersSchema, defaultValues, onSubmit);
  const { field: disciplines } = useController({ control: form.control, name: 'disciplines' });
  const { field: weeklyGoal } = useController({ control: form.control, name: 'weeklyGoal' });
  const disciplineErrors = form.formState.errors.disciplines;

  return (
    <Screen
      overline="Boas-vindas"
      title="Seu diário de treino"
      actions={<Button variant="plain" label="Sair" onPress={() => accountManager.signOut()} />}
      footer={<SubmitButton label="Continuar" errorMessage={errorMessage} onPress={submit} />}
    >
      <Text tone="muted">Conte o que você treina. Dá para mudar tudo depois, no perfil.</Text>
      <FormTextField control={form.control} {...DISPLAY_NAME_FIELD_PROPS} />
      <MultiDisciplinePicker
        values={disciplines.value}
        onChange={disciplines.onChange}
        error={disciplineErrors?.message ?? disciplineErrors?.find?.(Boolean)?.message}
      />
      <WeeklyGoalField value={weeklyGoal.value} onChange={weeklyGoal.onChange} />
    </Screen>
  );
}
