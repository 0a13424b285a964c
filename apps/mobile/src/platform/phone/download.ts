import { UserFacingError } from '@diario/core/api/errors';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import Share from 'react-native-share';
import type { Download } from '../services';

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
    // The screen's automatic lock would suspend the app, and a long download with it.
    await activateKeepAwakeAsync(file.uri);
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
  } catch (cause) {
    throw new UserFacingError('Não foi possível baixar o arquivo. Confira a conexão.', { cause });
  } finally {
    await deactivateKeepAwake(file.uri);
  }
  await Share.open({ url: file.uri, type: mimeType, title: 'Compartilhar', failOnCancel: false });
}
