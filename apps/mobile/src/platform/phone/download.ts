import { UserFacingError } from '@diario/core/api/errors';
import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Download } from '../services';
import { keepScreenAwake } from './keep-awake';

/** The receiving app may read the file after the sheet closes, so only the next download deletes it. */
function resetDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'downloads');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export async function saveDownload(download: Download): Promise<void> {
  const { url, headers, fileName, mimeType, signal, onProgress } = download;
  const file = new File(resetDownloadDirectory(), fileName);
  try {
    await keepScreenAwake(file.uri, () =>
      File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }),
    );
  } catch (cause) {
    throw new UserFacingError('Não foi possível baixar o arquivo. Confira a conexão.', { cause });
  }
  await Share.open({ url: file.uri, type: mimeType, title: 'Compartilhar', failOnCancel: false });
}
