import type { Method } from '@diario/core/api/route';
import type { TransferRequest } from '@diario/core/sync/media/file-store';

/** `fetch` cannot report the progress of an upload. */
export function sendRequest(
  method: Method,
  { url, headers, signal, onProgress }: TransferRequest,
  body?: Blob,
) {
  return new Promise<{ status: number; blob: Blob }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () => resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = request.onabort = ({ type }) => reject(new Error(`Request ended: ${type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export async function uploadBlob(method: Method, request: TransferRequest, file: Blob) {
  const { status, blob } = await sendRequest(method, request, file);
  return { status, body: await blob.text() };
}
