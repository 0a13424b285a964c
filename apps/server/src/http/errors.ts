import {
  ApiError,
  createConflictError,
  createTooLargeError,
  createUnsupportedTypeError,
} from '@diario/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { DatabaseUnavailableError } from '../db/connect';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

export function createUnreadableError(
  message = 'Não foi possível ler os dados enviados.',
): ApiError {
  return new ApiError(400, { code: 'unreadable', message });
}

export function createUnavailableError(
  message = 'O servidor está indisponível no momento. Tente de novo em instantes.',
): ApiError {
  return new ApiError(503, { code: 'unavailable', message });
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return createUnavailableError();
  if (
    error instanceof pg.DatabaseError &&
    [FOREIGN_KEY_VIOLATION, UNIQUE_VIOLATION].includes(error.code ?? '')
  ) {
    return createConflictError();
  }

  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return createTooLargeError('Os dados enviados são grandes demais.');
  if (statusCode === 415) return createUnsupportedTypeError('Envie os dados em JSON.');
  if (statusCode < 500) return createUnreadableError();
  return new ApiError(500, {
    code: 'internal',
    message: 'Algo deu errado no servidor. Tente de novo.',
  });
}

/** Leaves out other properties, such as PostgreSQL's `detail`, which quotes the row's values. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  return { code, stack: error.stack, cause: error.cause ? describeError(error.cause) : undefined };
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ error: describeError(error) }, 'request failed');
  if (apiError.retryAfterSec) reply.header('retry-after', apiError.retryAfterSec);
  reply.code(apiError.status).send(apiError.toBody());
}
