import { StorageError } from '@diario/core/sync/device-store';
import type { FileStore } from '@diario/core/sync/media/file-store';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { sendRequest, uploadBlob } from './send-request';

interface FileSchema extends DBSchema {
  files: { key: string; value: Blob };
}

export function openFileStore(userId: string): FileStore {
  const objectUrls = new Map<string, string>();
  let connection: Promise<IDBPDatabase<FileSchema>> | undefined;

  function getConnection() {
    connection ??= openDB<FileSchema>(`diario-${userId}-media`, 1, {
      upgrade: (database) => void database.createObjectStore('files'),
      terminated: () => (connection = undefined),
    });
    return connection;
  }

  async function saveBlob(name: string, blob: Blob): Promise<void> {
    const database = await getConnection();
    const { store, done } = database.transaction('files', 'readwrite', { durability: 'strict' });
    await Promise.all([store.put(blob, name), done]).catch((cause: unknown) => {
      throw new StorageError({ cause });
    });
  }

  const findBlob = async (name: string) => (await getConnection()).get('files', name);

  return {
    async importFile(name, sourceUri) {
      await saveBlob(name, await (await fetch(sourceUri)).blob());
      URL.revokeObjectURL(sourceUri);
    },
    async findUri(name) {
      const blob = await findBlob(name);
      if (!blob) return undefined;
      if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name);
    },
    listFileNames: async () => (await getConnection()).getAllKeys('files'),
    async measureUsedBytes() {
      const blobs = await (await getConnection()).getAll('files');
      return blobs.reduce((total, blob) => total + blob.size, 0);
    },
    async deleteFile(name) {
      await (await getConnection()).delete('files', name);
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
    },
    async uploadFile(name, request) {
      const file = await findBlob(name);
      if (!file) throw new Error(`No stored file is named ${name}`);
      return uploadBlob('PUT', request, file);
    },
    async downloadFile(name, request) {
      // Otherwise the browser's cache would keep a second copy, which sign-out cannot delete.
      const headers = { ...request.headers, 'cache-control': 'no-store' };
      const { status, blob } = await sendRequest('GET', { ...request, headers });
      if (status !== 200) throw new Error(`Download of ${name} failed with status ${status}`);
      await saveBlob(name, blob);
    },
  };
}
