import { profileRoutes } from '@diario/core/api/profile';
import { getBeltLadder } from '@diario/core/rules/belt-ladders';
import { prepareWrite } from '@diario/core/sync/prepared-write';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useAccount, useAccountManager } from '../../data/contexts';
import { useRows } from '../../data/use-diary';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { BaselineFields } from '../belts/baseline-fields';
import { useSetupStepBack } from '../navigation/use-setup-step-back';
import { ProfileFields } from '../profile/profile-fields';
import {
  profileFormSchema,
  usePrepareDisciplineWrites,
  type ProfileValues,
} from '../profile/profile-form';

const DEFAULT_VALUES = { displayName: '', weeklyGoal: 3, disciplines: [], baselines: [] };

/** Rendered in place of the navigator until the account has a profile. */
export function OnboardingScreen() {
  const { diary } = useAccount();
  const accountManager = useAccountManager();
  const prepareDisciplineWrites = usePrepareDisciplineWrites();
  // Rows from another device's partly synced attempt, which would override the new answers.
  const staleDisciplines = useRows('disciplines');
  const [step, setStep] = useState<'profile' | 'ranks'>('profile');
  const { form, submit, errorMessage } = useSchemaForm(
    profileFormSchema,
    DEFAULT_VALUES,
    completeStep,
  );

  async function completeStep({ displayName, weeklyGoal, ...values }: ProfileValues) {
    if (step === 'profile' && values.disciplines.some(getBeltLadder)) return setStep('ranks');
    await diary.saveWrites([
      ...prepareDisciplineWrites(values.baselines, staleDisciplines),
      // Last, because the profile's existence ends onboarding on other devices too.
      prepareWrite(profileRoutes.save, { displayName, weeklyGoal }),
    ]);
  }

  async function submitProfileStep() {
    await submit();
    // An invalid rank blocks the submission, and can only be corrected on its own step.
    if (
      form.getFieldState('baselines').invalid &&
      (await form.trigger(['displayName', 'disciplines']))
    )
      setStep('ranks');
  }

  if (step === 'ranks') {
    const footer = <SubmitButton label="Começar" errorMessage={errorMessage} onPress={submit} />;
    return <RanksStep control={form.control} footer={footer} onBack={() => setStep('profile')} />;
  }
  return (
    <Screen
      overline="Boas-vindas"
      title="Seu diário de treino"
      actions={<Button variant="plain" label="Sair" onPress={() => accountManager.signOut()} />}
      footer={
        <SubmitButton label="Continuar" errorMessage={errorMessage} onPress={submitProfileStep} />
      }
    >
      <Text tone="muted">Conte o que você treina. Dá para mudar tudo depois, no perfil.</Text>
      <ProfileFields form={form} />
    </Screen>
  );
}

interface RanksStepProps {
  control: Control<ProfileValues>;
  footer: ReactNode;
  onBack: () => void;
}

function RanksStep({ control, footer, onBack }: RanksStepProps) {
  const { field, formState } = useController({ control, name: 'baselines' });
  useSetupStepBack(onBack);
  return (
    <Screen title="Sua graduação hoje" back={onBack} footer={footer}>
      <BaselineFields
        baselines={field.value}
        onChange={field.onChange}
        errors={formState.errors.baselines}
      />
    </Screen>
  );
}
