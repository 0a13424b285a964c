import * as SecureStore from 'expo-secure-store';
import type { CredentialStore, StoredCredentials } from '../services';

const STORAGE_KEY = 'credentials';
// A sync may still run after the phone locks, and a backup must not carry the token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStore: CredentialStore = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json ? (JSON.parse(json) as StoredCredentials) : null;
  },
  save(credentials) {
    return credentials
      ? SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS)
      : SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS);
  },
};
