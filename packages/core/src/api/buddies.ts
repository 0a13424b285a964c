import { array } from 'yup';
import type { Timestamp } from '../rules/dates';
import { MAX_MEDIA_PER_TECHNIQUE } from '../rules/media-limits';
import { defineEnum, emptySchema, idField, idSchema } from './fields';
import type { Person } from './profile';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';

type BuddyStatus = 'pending' | 'accepted' | 'declined';

export interface Buddy {
  id: string;
  requesterId: string;
  addresseeId: string;
  /** The requester sees a declined request as pending. */
  status: BuddyStatus;
  createdAt: Timestamp;
}

export interface BuddyItem extends Buddy {
  /** The other member of the pair. */
  person: Person;
}

export const buddyRoutes = {
  list: defineRoute({
    id: 'GET /buddies',
    schema: emptySchema,
    reply: defineReply<Page<BuddyItem>>(),
  }),
  create: defineRoute({
    id: 'POST /buddies',
    schema: idSchema.shape({ addresseeId: idField.required() }),
    reply: defineReply<Buddy>(201),
  }),
  update: defineRoute({
    id: 'PATCH /buddies/:id',
    schema: idSchema.shape({ status: defineEnum(['accepted', 'declined']).required() }),
    reply: defineReply<Buddy>(),
  }),
  remove: defineRoute({ id: 'DELETE /buddies/:id', schema: idSchema, reply: defineReply() }),
};

export const copyRoutes = {
  /** Sends an own technique to a buddy or, with the caller as `toUserId`, saves one from a wall. */
  create: defineQueuedRoute({
    id: 'POST /techniques/:techniqueId/copies',
    label: 'Cópia de técnica',
    schema: idSchema.shape({
      techniqueId: idField.required(),
      toUserId: idField.required(),
      // A device can hold a full set of unsent files beside a full set from another device.
      mediaIds: array(idField.required()).max(2 * MAX_MEDIA_PER_TECHNIQUE),
    }),
    reply: defineReply<{ id: string; techniqueId: string; toUserId: string }>(201),
  }),
};
