import { array, object } from 'yup';
import type { Rank } from '../rules/belts';
import type { Timestamp } from '../rules/dates';
import { inviteCodeField, type AcademySummary } from './academies';
import { academyIdSchema, defineEnum, emptySchema, idField, idSchema } from './fields';
import type { Person } from './profile';
import { defineReply, defineRoute, type Page } from './route';

const MAX_APPROVAL_COUNT = 1_000;

export const ROLES = ['student', 'instructor', 'owner'] as const;

export type Role = (typeof ROLES)[number];

type MembershipStatus = 'pending' | 'active' | 'removed';

export interface Membership {
  id: string;
  academyId: string;
  userId: string;
  role: Role;
  status: MembershipStatus;
  /** The time of the request while pending, and of the approval afterwards. */
  joinedAt: Timestamp;
  /** A student with no account, kept by staff. */
  isRoster: boolean;
}

export interface OwnMembership extends Membership {
  academy: AcademySummary & {
    timeZone: string;
    /** Sent only to staff. */
    inviteCode?: string;
    /** The number of join requests. Sent only to staff. */
    pendingCount?: number;
  };
}

export interface MemberBelt extends Rank {
  discipline: string;
}

export interface Member extends Membership, Person {
  /** Current belts, in the academy's disciplines only. */
  belts: MemberBelt[];
}

export function isStaffRole(role: Role | undefined): boolean {
  return role === 'instructor' || role === 'owner';
}

export const membershipRoutes = {
  request: defineRoute({
    id: 'POST /memberships',
    schema: idSchema.shape({ academyId: idField, inviteCode: inviteCodeField }),
    reply: defineReply<Membership>(201),
  }),
  /** The server's declaration. `listOwn` and `listMembers` type its two forms for clients. */
  list: defineRoute({
    id: 'GET /memberships',
    schema: object({ academyId: idField }),
    reply: defineReply<Page<OwnMembership | Member>>(),
  }),
  listOwn: defineRoute({
    id: 'GET /memberships',
    schema: emptySchema,
    reply: defineReply<Page<OwnMembership>>(),
  }),
  /** Staff also get join requests and roster entries, archived ones included. */
  listMembers: defineRoute({
    id: 'GET /memberships',
    schema: academyIdSchema,
    reply: defineReply<Page<Member>>(),
  }),
  update: defineRoute({
    id: 'PATCH /memberships/:id',
    schema: idSchema.shape({
      status: defineEnum<'active' | 'removed'>(['active', 'removed']),
      role: defineEnum(ROLES),
      /** Keeps a decline from removing someone whom other staff have just approved. */
      expectedStatus: defineEnum<'pending'>(['pending']),
    }),
    reply: defineReply<Membership>(),
  }),
  /** Skips the ids that are not pending in the academy. */
  approveMany: defineRoute({
    id: 'POST /memberships/approvals',
    schema: object({
      academyId: idField.required(),
      ids: array(idField.required()).min(1).max(MAX_APPROVAL_COUNT).required(),
    }),
    reply: defineReply<{ approvedCount: number }>(),
  }),
  getAvatar: defineRoute({
    id: 'GET /avatars/:userId',
    schema: object({ userId: idField.required() }),
    reply: defineReply<{ avatarUrl: string | null; avatarHash: string | null }>(),
  }),
};
