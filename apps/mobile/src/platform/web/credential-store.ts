import type { CredentialStore, StoredCredentials } from '../services';

export const CREDENTIALS_KEY = 'diario/credentials';

export const credentialStore: CredentialStore = {
  load() {
    const json = localStorage.getItem(CREDENTIALS_KEY);
    return Promise.resolve(json ? (JSON.parse(json) as StoredCredentials) : null);
  },
  save(credentials) {
    if (credentials) localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    else localStorage.removeItem(CREDENTIALS_KEY);
    return Promise.resolve();
  },
  subscribe(listener) {
    function handleStorageEvent({ key }: StorageEvent) {
      // `key` is null when the whole storage is cleared.
      if (key === CREDENTIALS_KEY || key === null) listener();
    }
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
