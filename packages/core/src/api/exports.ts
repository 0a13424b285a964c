import { object } from 'yup';
import type { LocalDate } from '../rules/dates';
import { defineText, emptySchema } from './fields';
import { defineReply, defineRoute } from './route';

export const ARCHIVE_MIME_TYPE = 'application/zip';

export const exportRoutes = {
  /** Takes either the bearer token or a `signature` from `createSignature`. */
  download: defineRoute({
    id: 'GET /export',
    schema: object({ signature: defineText(200) }),
    reply: defineReply<unknown>(),
  }),
  /** For a browser's download manager, which streams to disk but cannot send the token. */
  createSignature: defineRoute({
    id: 'GET /export/signature',
    schema: emptySchema,
    reply: defineReply<{ signature: string }>(),
  }),
};

export function buildArchiveFileName(date: LocalDate): string {
  return `diario-de-treino-${date}.zip`;
}
