import type { PickedDocument } from '../services';
import { chooseFiles } from './choose-files';
import { uploadBlob } from './send-request';

export async function pickDocument(): Promise<PickedDocument | undefined> {
  const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx,.zip' });
  return file && { name: file.name, upload: (request) => uploadBlob('POST', request, file) };
}
