import { object } from 'yup';
import type { LocalDate } from '../rules/dates';
import { emptySchema, idField, idSchema, localDateField } from './fields';
import { defineQueuedRoute, defineReply, defineRoute, type Page } from './route';
import type { Session } from './timetable';

/** A student's presence at one class on one date, recorded at roll call. */
export interface Mark {
  id: string;
  academyId: string;
  sessionId: string;
  localDate: LocalDate;
  userId: string;
}

export type OwnMark = Mark & Pick<Session, 'discipline' | 'startTime' | 'durationMin' | 'level'>;

const markKeySchema = object({
  sessionId: idField.required(),
  localDate: localDateField.required(),
  userId: idField.required(),
});

export const markRoutes = {
  /** The marks of every class on one date. */
  list: defineRoute({
    id: 'GET /marks',
    schema: object({ academyId: idField.required(), localDate: localDateField.required() }),
    reply: defineReply<Page<Mark>>(),
  }),
  /** The caller's recent marks, newest first. */
  listOwn: defineRoute({
    id: 'GET /marks/own',
    schema: emptySchema,
    reply: defineReply<Page<OwnMark>>(),
  }),
  create: defineQueuedRoute({
    id: 'POST /marks',
    label: 'Presença na chamada',
    schema: markKeySchema.concat(idSchema).shape({ academyId: idField.required() }),
    reply: defineReply<Mark>(201),
  }),
  remove: defineQueuedRoute({
    id: 'DELETE /marks',
    label: 'Correção da chamada',
    schema: markKeySchema,
    reply: defineReply(),
  }),
};
