import { accountRoutes, codeRequestSchema } from '@diario/core/api/accounts';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { useSetupStepBack } from '../navigation/use-setup-step-back';
import { EMAIL_FIELD_PROPS } from './email-field';
import { PrivacyLink } from './privacy-link';
import { CHILDREN_NOTE } from './privacy-sheet';
import { usePublicClient } from './use-public-client';

/** Changes only the wording: the server treats both alike. */
export type CodePurpose = 'signUp' | 'resetPassword';

interface EmailStepProps {
  purpose: CodePurpose;
  defaultEmail: string;
  onBack: (email: string) => void;
  onContinue: (email: string) => void;
}

export function EmailStep({ purpose, defaultEmail, onBack, onContinue }: EmailStepProps) {
  const client = usePublicClient();
  const { form, submit, errorMessage } = useSchemaForm(
    codeRequestSchema,
    { email: defaultEmail },
    async ({ email }) => {
      await client.call(accountRoutes.sendCode, { email });
      onContinue(email);
    },
  );
  // The system can close the app while the user is reading the mail.
  const continueWithoutSending = form.handleSubmit(({ email }) => onContinue(email));
  const goBack = () => onBack(form.getValues('email'));
  useSetupStepBack(goBack);
  const isSignUp = purpose === 'signUp';

  return (
    <Screen
      title={isSignUp ? 'Criar conta' : 'Trocar a senha'}
      back={goBack}
      footer={
        <SubmitButton
          label="Enviar código"
          busy={form.formState.isSubmitting}
          errorMessage={errorMessage}
          onPress={submit}
        />
      }
    >
      <Text tone="muted">
        Vamos enviar um código para o seu e-mail. Com ele, você escolhe sua senha.
      </Text>
      <Column gap="xs">
        <FormTextField
          control={form.control}
          {...EMAIL_FIELD_PROPS}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
        />
        <Row justify="space-between" wrap>
          <Button variant="plain" label="Já tenho um código" onPress={continueWithoutSending} />
          {isSignUp && <PrivacyLink />}
        </Row>
      </Column>
      {isSignUp && <Notice message={CHILDREN_NOTE} />}
    </Screen>
  );
}
