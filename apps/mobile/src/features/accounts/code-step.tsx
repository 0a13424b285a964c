import {
  accountRoutes,
  CODE_LENGTH,
  CODE_LIFETIME_MIN,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@diario/core/api/accounts';
import { useAccountManager } from '../../data/contexts';
import { useSchemaForm } from '../../data/use-schema-form';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { useSetupStepBack } from '../navigation/use-setup-step-back';
import { EMAIL_FIELD_PROPS } from './email-field';
import type { CodePurpose } from './email-step';
import { ResendCode } from './resend-code';
import { usePublicClient } from './use-public-client';

interface CodeStepProps {
  purpose: CodePurpose;
  email: string;
  onBack: () => void;
}

export function CodeStep({ purpose, email, onBack }: CodeStepProps) {
  const accountManager = useAccountManager();
  const client = usePublicClient();
  const { form, submit, errorMessage } = useSchemaForm(
    newPasswordSchema,
    { email, code: '', password: '' },
    async (values) => accountManager.signIn(await client.call(accountRoutes.setPassword, values)),
  );
  useSetupStepBack(onBack);
  const { errors, isSubmitting } = form.formState;
  const isSignUp = purpose === 'signUp';

  return (
    <Screen
      title="Confira seu e-mail"
      back={onBack}
      footer={
        <SubmitButton
          label={isSignUp ? 'Criar conta' : 'Salvar senha'}
          busy={isSubmitting}
          errorMessage={errors.code || errors.password ? undefined : errorMessage}
          onPress={submit}
        />
      }
    >
      <Text tone="muted">
        {`Enviamos um código de ${CODE_LENGTH} dígitos, que vale por ${CODE_LIFETIME_MIN} minutos. Se não chegar, procure na pasta de spam.`}
      </Text>
      {/* A field, so that password managers save the password under this address. */}
      <FormTextField control={form.control} {...EMAIL_FIELD_PROPS} readOnly />
      <FormTextField
        control={form.control}
        name="code"
        label="Código"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={isSignUp ? 'Senha' : 'Nova senha'}
        hint={`Pelo menos ${MIN_PASSWORD_LENGTH} caracteres. Uma frase é fácil de lembrar.`}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {!isSignUp && <Text tone="muted">Nos outros aparelhos, será preciso entrar de novo.</Text>}
      <ResendCode email={email} />
    </Screen>
  );
}
