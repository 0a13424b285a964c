import type { FileStore } from '@diario/core/sync/media/file-store';

/** Keeps files in `blobs` and transfers them with `fetch`. A source URI is a `data:` or `blob:` URL. */
export function createMemoryFileStore(blobs = new Map<string, Blob>()): FileStore {
  return {
    async importFile(name, sourceUri) {
      blobs.set(name, await (await fetch(sourceUri)).blob());
    },
    findUri: async (name) => (blobs.has(name) ? `memory://${name}` : undefined),
    listFileNames: async () => [...blobs.keys()],
    measureUsedBytes: async () => new Blob([...blobs.values()]).size,
    deleteFile: async (name) => void blobs.delete(name),
    async uploadFile(name, { url, headers, signal }) {
      const response = await fetch(url, { method: 'PUT', headers, signal, body: blobs.get(name) });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(name, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      blobs.set(name, await response.blob());
    },
  };
}
