import { createUnavailableError } from '../../http/errors';

/** Whether `error` comes from a failed system call, such as a write to a full or read-only disk. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Throws a 503 in place of a system error, and any other `error` as it is. */
export function rethrowStorageError(error: unknown): never {
  if (!isSystemError(error)) throw error;
  const unavailableError = createUnavailableError(
    'O servidor não conseguiu guardar o arquivo agora. Tente de novo mais tarde.',
  );
  unavailableError.cause = error;
  throw unavailableError;
}
