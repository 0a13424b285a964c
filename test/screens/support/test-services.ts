import { randomUUID } from 'node:crypto';
import { Observable } from '@diario/core/sync/observable';
import { createMemoryFileStore } from '../../../dev/stand-ins/memory-file-store';

function createMemoryCredentialStore(initialCredentials) {
  let storedCredentials = initialCredentials;
  return {
    load: async () => storedCredentials,
    async save(credentials) {
      storedCredentials = credentials;
    },
  };
}

export function createTestServices({ clock, client, store, credentials }) {
  return {
    serverUrl: 'https://diario.test',
    clock,
    createId: randomUUID,
    createClient: () => client,
    createSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    openStore: async () => store,
    credentials: createMemoryCredentialStore(credentials),
    shareText: jest.fn(async () => 'sheet'),
    saveDownload: jest.fn(async () => undefined),
    pickDocument: jest.fn(async () => undefined),
    network: new Observable('unmetered'),
    media: { openFileStore: () => createMemoryFileStore(), pickAvatar: jest.fn() },
    subscribeToFocus: () => () => undefined,
    printHtml: jest.fn(async () => undefined),
    applyAppearance: jest.fn(),
  };
}
