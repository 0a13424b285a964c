import { idField } from '@diario/core/api/fields';
import { parseInput } from '@diario/core/api/parse-input';
import { hasJsonBody, type Route } from '@diario/core/api/route';
import type { FastifyRequest } from 'fastify';
import { createUnreadableError } from './errors';

export function readInput<Input extends object>(
  route: Route<Input>,
  request: FastifyRequest,
): Input {
  const fields = hasJsonBody(route) ? (request.body ?? {}) : request.query;
  if (typeof fields !== 'object' || Array.isArray(fields)) throw createUnreadableError();
  return parseInput(route.schema, { ...fields, ...(request.params as object) });
}

export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key'];
  if (!idField.isValidSync(key))
    throw createUnreadableError('O cabeçalho Idempotency-Key deve ser um UUID.');
  return key;
}
