/** The JSON body of every error reply. `message` and `fields` are shown to the user. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** An error whose `message` is in Portuguese and safe to show. */
export class UserFacingError extends Error {}

/** A refusal by the server, or by the same rule running on the device. */
export class ApiError extends UserFacingError {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    body: ErrorBody,
    readonly retryAfterSec?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** The request got no reply from our server, so it may or may not have been applied. */
export class OfflineError extends UserFacingError {
  override readonly name = 'OfflineError';

  constructor(options?: ErrorOptions) {
    super('Sem conexão. Tente de novo quando a internet voltar.', options);
  }
}

export function createRuleError(code: string, message: string, field?: string): ApiError {
  return new ApiError(422, { code, message, fields: field ? { [field]: message } : undefined });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Entre de novo para continuar.' });
}

export function createForbiddenError(
  message = 'Você não tem permissão para fazer isso.',
): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

export function createNotFoundError(message = 'Não encontramos esse item.'): ApiError {
  return new ApiError(404, { code: 'not_found', message });
}

export function createConflictError(
  code = 'conflict',
  message = 'Esse registro entra em conflito com outro. Atualize a tela e tente de novo.',
): ApiError {
  return new ApiError(409, { code, message });
}

export function createDeletedError(): ApiError {
  return new ApiError(410, { code: 'deleted', message: 'Esse item já foi excluído.' });
}

export function createTooLargeError(message: string): ApiError {
  return new ApiError(413, { code: 'too_large', message });
}

export function createUnsupportedTypeError(message: string): ApiError {
  return new ApiError(415, { code: 'unsupported_type', message });
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}
