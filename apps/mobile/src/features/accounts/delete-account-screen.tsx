import { accountRoutes } from '@diario/core/api/accounts';
import { MINUTE_MS } from '@diario/core/rules/clock';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount, useAccountManager, useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SubmitButton } from '../../ui/submit-button';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';

export function DeleteAccountScreen() {
  const { createClient } = useServices();
  const account = useAccount();
  const accountManager = useAccountManager();
  const confirm = useConfirm();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: 'Excluir sua conta?',
      message: 'Não dá para desfazer.',
      confirmLabel: 'Excluir',
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      // `account.client` would discard this reply if a concurrent sync got its 401 first.
      const client = createClient(account.token.getValue);
      await client.call(accountRoutes.remove, {}, { timeoutMs: MINUTE_MS });
    } catch (error) {
      return setErrorMessage(getErrorMessage(error));
    }
    router.dismissTo('/');
    await accountManager.removeDeletedAccount(account);
  }

  return (
    <Screen
      title="Excluir conta"
      back
      footer={
        <SubmitButton
          variant="danger"
          label="Excluir minha conta"
          errorMessage={errorMessage}
          onPress={deleteAccount}
        />
      }
    >
      <Notice
        message="A exclusão é imediata e definitiva. Se quiser, guarde antes uma cópia do seu diário."
        action={{ label: 'Exportar meu diário', onPress: () => router.navigate('/exportar') }}
      />
      <Card>
        <Section title="O que é apagado">
          <Text>
            Seu perfil, check-ins, técnicas, anotações, fotos, vídeos, áudios e graduações. Também
            saem suas publicações, comentários, elogios recebidos e os vínculos com academias e
            parceiros.
          </Text>
        </Section>
      </Card>
      <Card>
        <Section title="O que fica com os outros">
          <Text>
            As cópias de técnicas que outras pessoas receberam ou salvaram e as graduações que você
            confirmou para seus alunos.
          </Text>
        </Section>
      </Card>
    </Screen>
  );
}
