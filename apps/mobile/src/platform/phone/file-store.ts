import type { FileStore, TransferRequest } from '@diario/core/sync/media/file-store';
import { Directory, File, Paths } from 'expo-file-system';

export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function uploadFile(httpMethod: 'PUT' | 'POST', request: TransferRequest, file: File) {
  const { url, headers, signal, onProgress } = request;
  return file.upload(url, {
    httpMethod,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
  });
}

/** Uses the document directory, which the system never evicts, unlike the cache. */
export function openFileStore(userId: string): FileStore {
  function getDirectory(): Directory {
    const directory = new Directory(Paths.document, 'media', userId);
    directory.create({ intermediates: true, idempotent: true });
    return directory;
  }
  const getFile = (name: string) => new File(getDirectory(), name);

  return {
    importFile: (name, sourceUri) => new File(sourceUri).move(getFile(name)),
    findUri(name) {
      const file = getFile(name);
      return Promise.resolve(file.exists ? file.uri : undefined);
    },
    listFileNames() {
      const files = getDirectory().list();
      return Promise.resolve(files.map((file) => file.name));
    },
    measureUsedBytes: () => Promise.resolve(getDirectory().size ?? 0),
    deleteFile: (name) => Promise.resolve(deleteIfPresent(getFile(name))),
    uploadFile: (name, request) => uploadFile('PUT', request, getFile(name)),
    async downloadFile(name, { url, headers, signal, onProgress }) {
      // On Android, a failed download leaves part of the file at its destination.
      const getPartialFile = () => new File(Paths.cache, `download-${name}`);
      try {
        const file = await File.downloadFileAsync(url, getPartialFile(), {
          idempotent: true,
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
        });
        await file.move(getFile(name));
      } finally {
        deleteIfPresent(getPartialFile());
      }
    },
  };
}
