import { UserFacingError } from '@diario/core/api/errors';

/** The Portuguese text to show for `error`. Library messages are English, so they never pass. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Algo deu errado. Tente de novo.';
}
