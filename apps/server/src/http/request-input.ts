import { idField } from '@diario/core/api/fields';
import { parseInput } from '@diario/core/api/parse-input';
import { hasJsonBody, type Route } from '@diario/core/api/route';
import type { FastifyRequest } from 'fastify';
import { ArraySchema } from 'yup';
import { createUnreadableError } from './errors';

/** An empty parameter, as in `?after=`, counts as absent unless it is an item of a list. */
function readQuery({ schema }: Route, request: FastifyRequest): object {
  const fields = schema.fields as Record<string, unknown>;
  const entries = Object.entries(request.query as object);
  return Object.fromEntries(
    entries.filter(([name, value]) => value !== '' || fields[name] instanceof ArraySchema),
  );
}

export function readInput<Input extends object>(
  route: Route<Input>,
  request: FastifyRequest,
): Input {
  const fields = hasJsonBody(route) ? (request.body ?? {}) : readQuery(route, request);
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
