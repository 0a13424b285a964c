import { object, string } from 'yup';
import type { Timestamp } from '../rules/dates';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '../rules/invite-codes';
import { MAX_LENGTH } from '../rules/limits';
import {
  defineNameList,
  defineText,
  disciplineField,
  idField,
  idSchema,
  nameField,
  timeZoneField,
  transformString,
} from './fields';
import { defineReply, defineRoute, type Page } from './route';

const MAX_ACADEMY_DISCIPLINES = 20;

/** What any signed-in user can see of an academy. */
export interface AcademySummary {
  id: string;
  name: string;
  city: string;
  disciplines: string[];
}

export interface Academy extends AcademySummary {
  timeZone: string;
  inviteCode: string;
  /** One of the active owners. Roles are read from memberships. */
  ownerId: string | null;
  createdAt: Timestamp;
}

export const inviteCodeField = nameField
  .transform(transformString(normalizeInviteCode))
  .length(INVITE_CODE_LENGTH, `O código tem ${INVITE_CODE_LENGTH} letras e números.`);

export const academySchema = object({
  name: nameField.required('Digite o nome da academia.'),
  city: nameField.required('Digite a cidade.'),
  disciplines: defineNameList(disciplineField, MAX_ACADEMY_DISCIPLINES)
    .min(1, 'Escolha pelo menos uma modalidade.')
    .required(),
  timeZone: timeZoneField.required(),
});

const offsetCursorField = string().matches(/^\d{1,9}$/);

export const academyRoutes = {
  create: defineRoute({
    id: 'POST /academies',
    schema: academySchema.concat(idSchema),
    reply: defineReply<Academy>(201),
  }),
  /** `q` is part of a name or city, or a whole invite code. */
  search: defineRoute({
    id: 'GET /academies',
    schema: object({ q: defineText(2 * MAX_LENGTH.name), after: offsetCursorField }),
    reply: defineReply<Page<AcademySummary>>(),
  }),
  getByInviteCode: defineRoute({
    id: 'GET /invites/:inviteCode',
    schema: object({ inviteCode: inviteCodeField.required() }),
    reply: defineReply<AcademySummary>(),
  }),
  update: defineRoute({
    id: 'PATCH /academies/:id',
    schema: academySchema.partial().concat(idSchema),
    reply: defineReply<Academy>(),
  }),
  renewInviteCode: defineRoute({
    id: 'POST /academies/:id/invite-code',
    schema: idSchema,
    reply: defineReply<Academy>(),
  }),
  /** Makes `userId` an owner and the caller an instructor. */
  transfer: defineRoute({
    id: 'POST /academies/:id/transfer',
    schema: idSchema.shape({ userId: idField.required() }),
    reply: defineReply(),
  }),
  close: defineRoute({ id: 'DELETE /academies/:id', schema: idSchema, reply: defineReply() }),
};
