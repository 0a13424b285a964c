import { accountRoutes, loginSchema } from '@diario/core/api/accounts';
import { useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, type ScrollView } from 'react-native';
import { useAccountManager } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useObservable } from '../../data/use-observable';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { RankBelt } from '../belts/rank-belt';
import { EMAIL_FIELD_PROPS } from './email-field';
import type { CodePurpose } from './email-step';
import { GoogleSignIn } from './google-sign-in';
import { PrivacyLink } from './privacy-link';
import { useAuthConfig } from './use-auth-config';
import { usePublicClient } from './use-public-client';

const TALL_WINDOW_HEIGHT = 720;

const SIGN_OUT_MESSAGES = {
  tokenRefused: 'Entre de novo para continuar. O que você registrou segue guardado neste aparelho.',
  accountDeleted: 'Sua conta foi excluída.',
};

interface LoginStepProps {
  defaultEmail: string;
  onNeedCode: (purpose: CodePurpose, email: string) => void;
}

export function LoginStep({ defaultEmail, onNeedCode }: LoginStepProps) {
  const accountManager = useAccountManager();
  const client = usePublicClient();
  const { form, submit, errorMessage } = useSchemaForm(
    loginSchema,
    { email: defaultEmail, password: '' },
    async (values) =>
      accountManager.signIn(await client.call(accountRoutes.signInWithPassword, values)),
  );
  const startCodeFlow = (purpose: CodePurpose) => onNeedCode(purpose, form.getValues('email'));

  // The fields come last, where the keyboard would cover them.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen
      title="Entrar"
      hideTitle
      scrollRef={scrollRef}
      actions={
        <Button
          variant="tinted"
          compact
          label="Criar conta"
          onPress={() => startCodeFlow('signUp')}
        />
      }
      footer={
        <SubmitButton
          label="Entrar"
          busy={form.formState.isSubmitting}
          errorMessage={errorMessage}
          onPress={submit}
        />
      }
    >
      <Brand />
      <SignOutNotice />
      <ConnectionNotice />
      <GoogleSignIn />
      <FormTextField
        control={form.control}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column gap="xs">
        <FormTextField
          control={form.control}
          name="password"
          label="Senha"
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => void submit()}
        />
        <Row justify="space-between" wrap>
          <Button
            variant="plain"
            label="Esqueci minha senha"
            onPress={() => startCodeFlow('resetPassword')}
          />
          <PrivacyLink />
        </Row>
      </Column>
    </Screen>
  );
}

function Brand() {
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
      <Text
        variant={isTall ? 'display' : 'largeTitle'}
        headingLevel={1}
        maxFontSizeMultiplier={1.2}
      >
        {isTall ? 'Diário\nde Treino' : 'Diário de Treino'}
      </Text>
      <Column aria-hidden>
        <RankBelt discipline="Jiu-Jitsu" belt="Azul" degree={2} />
      </Column>
      <Text tone="muted">Seus treinos, técnicas e faixas, guardados mesmo sem sinal.</Text>
    </Column>
  );
}

function SignOutNotice() {
  const authState = useObservable(useAccountManager().state);
  if (authState.status !== 'signedOut' || !authState.reason) return null;
  return <Notice message={SIGN_OUT_MESSAGES[authState.reason]} />;
}

function ConnectionNotice() {
  const { error, mutate } = useAuthConfig();
  if (!error) return null;
  const action = { label: 'Tentar de novo', onPress: () => mutate() };
  return <Notice message={getErrorMessage(error)} action={action} />;
}
