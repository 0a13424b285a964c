import { StorageError } from '@diario/core/sync/device-store';
import type { FileStore, TransferRequest } from '@diario/core/sync/media/file-store';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface FileSchema extends DBSchema {
  files: { key: string; value: Blob };
}

/** A PUT when there is a `body`, otherwise a GET. `fetch` cannot report the progress of an upload. */
function sendRequest({ url, headers, signal, onProgress }: TransferRequest, body?: Blob) {
  return new Promise<{ status: number; blob: Blob }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () => resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = request.onabort = ({ type }) => reject(new Error(`Request ended: ${type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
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
      const { status, blob } = await sendRequest(request, file);
      return { status, body: await blob.text() };
    },
    async downloadFile(name, request) {
      // Otherwise the browser's cache would keep a second copy, which sign-out cannot delete.
      const headers = { ...request.headers, 'cache-control': 'no-store' };
      const { status, blob } = await sendRequest({ ...request, headers });
      if (status !== 200) throw new Error(`Download of ${name} failed with status ${status}`);
      await saveBlob(name, blob);
    },
  };
}
