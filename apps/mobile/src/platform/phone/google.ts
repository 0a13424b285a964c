import { UserFacingError } from '@diario/core/api/errors';
import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { GoogleService } from '../google';

/** Undefined on an iOS build without `iosClientId`, which lacks the URL scheme that Google needs. */
export function createGoogleService(iosClientId: string | undefined): GoogleService | undefined {
  if (Platform.OS === 'ios' && !iosClientId) return undefined;
  return {
    async requestIdToken({ clientId }) {
      GoogleSignin.configure({ webClientId: clientId, iosClientId });
      await GoogleSignin.hasPlayServices().catch((cause: unknown) => {
        const message = 'Atualize o Google Play Services ou entre com e-mail e senha.';
        throw new UserFacingError(message, { cause });
      });
      const response = await GoogleSignin.signIn();
      if (isCancelledResponse(response)) return null;
      // Otherwise Android would skip the account chooser at the next sign-in.
      await GoogleSignin.signOut();
      if (!response.data.idToken) throw new Error('Google returned no ID token for webClientId');
      return response.data.idToken;
    },
  };
}
