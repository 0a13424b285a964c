import { object } from 'yup';
import type { Timestamp } from '../rules/dates';
import type { DiaryRow } from './diary-row';
import type { ErrorBody } from './errors';
import { defineEnum, defineInteger, defineText, idField, timestampField } from './fields';
import { defineQueuedRoute, defineReply, defineRoute } from './route';

const MEDIA_KINDS = ['photo', 'video', 'audio'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

export interface Media extends DiaryRow {
  userId: string;
  techniqueId: string;
  kind: MediaKind;
  storagePath: string;
  /** Null for audio, and for a video that has no poster. */
  thumbnailPath: string | null;
  durationSec: number | null;
  sizeBytes: number;
  createdAt: Timestamp;
  /** The row outlived its file in a restore, so a device that holds the file uploads it again. */
  isFileMissing?: boolean | null;
  /** The server copied the file from the technique's source; its owner did not attach it. */
  isCopy?: boolean | null;
}

const mediaIdSchema = object({ techniqueId: idField.required(), id: idField.required() });

const pathField = defineText(200);

export const uploadHeadersSchema = object({
  kind: defineEnum(MEDIA_KINDS).required(),
  sizeBytes: defineInteger(0, Number.MAX_SAFE_INTEGER).required(),
});

export const mediaRoutes = {
  upload: defineRoute({
    id: 'PUT /media/:techniqueId/:id',
    schema: mediaIdSchema.shape({ createdAt: timestampField }),
    reply: defineReply<{ path: string; sizeBytes: number }>(),
    hasFileBody: true,
  }),
  uploadPoster: defineRoute({
    id: 'PUT /media/:techniqueId/:id/poster',
    schema: mediaIdSchema,
    reply: defineReply(),
    hasFileBody: true,
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /media/:techniqueId/:id',
    label: 'Exclusão de mídia',
    schema: mediaIdSchema,
    reply: defineReply(),
  }),
  /** Takes either the bearer token or the `signature` of an address from `createAddress`. */
  download: defineRoute({
    id: 'GET /media',
    schema: object({ path: pathField.default(''), signature: defineText(200) }),
    reply: defineReply<unknown>(),
  }),
  createAddress: defineRoute({
    id: 'GET /media/address',
    schema: object({ path: pathField.required() }),
    reply: defineReply<{ url: string }>(),
  }),
  /** `refusal` is the limit error that blocks the pending deliveries to a copy, or null. */
  getDeliveryRefusal: defineRoute({
    id: 'GET /media/:techniqueId/delivery',
    schema: object({ techniqueId: idField.required() }),
    reply: defineReply<{ refusal: ErrorBody | null }>(),
  }),
};
