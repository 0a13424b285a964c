import { OfflineError } from '@diario/core/api/errors';
import { parseReply } from '@diario/core/api/http-client';
import { MINUTE_MS } from '@diario/core/rules/clock';
import type { Download } from '../services';

function throwOfflineError(cause: unknown): never {
  throw new OfflineError({ cause });
}

/** A link cannot carry the token, so the body goes through a Blob, which browsers keep off the heap. */
async function fetchBlob({ url, headers, mimeType }: Download): Promise<Blob> {
  const response = await fetch(url, { headers }).catch(throwOfflineError);
  if (!response.ok) parseReply(response.status, await response.text());
  // A captive portal answers 200 with a page of its own.
  if (!response.headers.get('content-type')?.startsWith(mimeType)) throw new OfflineError();
  return response.blob().catch(throwOfflineError);
}

function clickDownloadLink(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export async function saveDownload(download: Download): Promise<void> {
  if (download.isSigned) return clickDownloadLink(download.url, download.fileName);
  const blobUrl = URL.createObjectURL(await fetchBlob(download));
  clickDownloadLink(blobUrl, download.fileName);
  // Safari reads the Blob only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(blobUrl), 10 * MINUTE_MS);
}
