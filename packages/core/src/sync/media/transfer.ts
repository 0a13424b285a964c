import { UserFacingError } from '../../api/errors';
import type { TransferRequest } from './file-store';
import type { MediaContext } from './media-context';

export const STALL_TIMEOUT_SEC = 30;
/** After the last byte, the network's buffers must still empty and the server must check the file. */
const REPLY_TIMEOUT_SEC = 180;

export class TransferError extends UserFacingError {
  override readonly name = 'TransferError';

  constructor(options?: ErrorOptions) {
    super('A transferência não terminou. Confira a conexão e tente de novo.', options);
  }
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Runs an authenticated transfer that has no time limit for as long as it makes progress. */
export async function runTransfer<Result>(
  { serverUrl, token }: Pick<MediaContext, 'serverUrl' | 'token'>,
  options: TransferOptions & { path: string; headers?: Record<string, string> },
  transfer: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  if (options.signal?.aborted) throw new TransferError();
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  options.signal?.addEventListener('abort', abortTransfer);

  // Unlike one timeout, a countdown stands still while a phone suspends the app and sends for it.
  let remainingSec = STALL_TIMEOUT_SEC;
  const countdown = setInterval(() => {
    remainingSec -= 1;
    if (remainingSec === 0) abortTransfer();
  }, 1000);

  try {
    return await transfer({
      url: serverUrl + options.path,
      headers: { ...options.headers, authorization: `Bearer ${token.getValue()}` },
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        remainingSec = transferredBytes === totalBytes ? REPLY_TIMEOUT_SEC : STALL_TIMEOUT_SEC;
        if (totalBytes > 0) options.onProgress?.(transferredBytes / totalBytes);
      },
    });
  } catch (cause) {
    throw cause instanceof UserFacingError ? cause : new TransferError({ cause });
  } finally {
    clearInterval(countdown);
    options.signal?.removeEventListener('abort', abortTransfer);
  }
}
