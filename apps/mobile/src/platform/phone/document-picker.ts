import { File } from 'expo-file-system';
import type { PickedDocument } from '../services';
import { uploadFile } from './file-store';

/** Offers every type, because Android's document providers give CSV files inconsistent ones. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return undefined;
  // The name comes from the URI, which on Android may end in an opaque document id.
  const name = /[^/:]+\.\w+$/.exec(file.name)?.[0] ?? 'Arquivo';
  return { name, upload: (request) => uploadFile('POST', request, file) };
}
