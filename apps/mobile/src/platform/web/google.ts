import { UserFacingError } from '@diario/core/api/errors';
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { GoogleService } from '../google';

function rethrowPopupError(cause: Error & { code?: string }): never {
  if (cause.code !== 'ERR_WEB_BROWSER_BLOCKED') throw cause;
  const message = 'O navegador bloqueou a janela do Google. Permita pop-ups e tente de novo.';
  throw new UserFacingError(message, { cause });
}

export function createGoogleService(): GoogleService {
  // Google redirects the popup to this app, which passes the result to the window that opened it.
  maybeCompleteAuthSession();
  return {
    async requestIdToken({ clientId, authorizationUrl }) {
      const request = new AuthRequest({
        clientId,
        redirectUri: window.location.origin,
        responseType: ResponseType.IdToken,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        usePKCE: false,
        extraParams: { nonce: randomUUID(), hl: 'pt-BR' },
      });
      const result = await request
        .promptAsync({ authorizationEndpoint: authorizationUrl })
        .catch(rethrowPopupError);
      if (!('params' in result) || result.params.error === 'access_denied') return null;
      if (result.type === 'success' && result.params.id_token) return result.params.id_token;
      throw new Error('Google returned no ID token', { cause: result.error });
    },
  };
}
