import { accountRoutes } from '@diario/core/api/accounts';
import { useState } from 'react';
import { useAccountManager, useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { Column, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAuthConfig } from './use-auth-config';
import { usePublicClient } from './use-public-client';

/** Renders nothing unless both the server and this build have a Google client id. */
export function GoogleSignIn() {
  const { google } = useServices();
  const accountManager = useAccountManager();
  const client = usePublicClient();
  const config = useAuthConfig().data?.google;
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  if (!google || !config) return null;

  const signIn = async () => {
    setErrorMessage(undefined);
    setIsBusy(true);
    try {
      const idToken = await google.requestIdToken(config);
      if (idToken === null) return setErrorMessage('A entrada com o Google foi cancelada.');
      await accountManager.signIn(await client.call(accountRoutes.signInWithGoogle, { idToken }));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  };

  return (
    <>
      <Button variant="tinted" label="Continuar com o Google" busy={isBusy} onPress={signIn} />
      {!!errorMessage && (
        <Notice
          tone="error"
          message={errorMessage}
          action={{ label: 'Tentar de novo', onPress: signIn }}
        />
      )}
      <Row gap="md" aria-hidden>
        <Column fill>
          <Divider />
        </Column>
        <Text variant="caption" tone="muted">
          ou
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
    </>
  );
}
