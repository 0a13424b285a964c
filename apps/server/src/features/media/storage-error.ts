import { createUnavailableError } from '../../http/errors';

/** A 503 that shows `message` to the user and logs `cause`. */
export function createStorageError(message: string, cause: unknown): Error {
  return Object.assign(createUnavailableError(message), { cause });
}

/** Whether `error` comes from a failed system call, such as a write to a full or read-only disk. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Throws a 503 in place of a system error, and any other `error` as it is. */
export function rethrowStorageError(error: unknown): never {
  if (!isSystemError(error)) throw error;
  throw createStorageError(
    'O servidor não conseguiu guardar o arquivo agora. Tente de novo mais tarde.',
    error,
  );
}
