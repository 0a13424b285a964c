import { array, object } from 'yup';
import type { LocalDate } from '../rules/dates';
import { MAX_LENGTH } from '../rules/limits';
import {
  defineInteger,
  defineOptionalText,
  disciplineField,
  durationField,
  idField,
  idSchema,
  localDateField,
  timeOfDayField,
} from './fields';
import { defineReply, defineRoute, type Page } from './route';

/** An entry of the timetable: a weekly class, or a one-off class when `date` is set. */
export interface Session {
  id: string;
  academyId: string;
  weekday: number;
  date: LocalDate | null;
  /** "HH:mm" in the academy's time zone. */
  startTime: string;
  durationMin: number;
  discipline: string;
  level: string | null;
  cancelledDates: LocalDate[];
}

const weekdayField = defineInteger(1, 7);

export const weekdaysField = array(weekdayField.required())
  .min(1, 'Escolha pelo menos um dia.')
  .max(7)
  .required();

export const sessionDetailsSchema = object({
  startTime: timeOfDayField.required('Escolha o horário.'),
  durationMin: durationField.required('Informe a duração.'),
  discipline: disciplineField.required('Escolha a modalidade.'),
  level: defineOptionalText(MAX_LENGTH.name),
});

/** A `date` determines the weekday. */
const sessionSchema = sessionDetailsSchema.shape({
  weekday: weekdayField,
  date: localDateField.nullable(),
});

const cancellationSchema = idSchema.shape({ date: localDateField.required() });

export const sessionRoutes = {
  /** Without `academyId`, lists the sessions of all the caller's academies. */
  list: defineRoute({
    id: 'GET /sessions',
    schema: object({ academyId: idField }),
    reply: defineReply<Page<Session>>(),
  }),
  create: defineRoute({
    id: 'POST /sessions',
    schema: sessionSchema.concat(idSchema).shape({ academyId: idField.required() }),
    reply: defineReply<Session>(201),
  }),
  /** Creates one weekly session for each of `weekdays`, with the id at the same index of `ids`. */
  createMany: defineRoute({
    id: 'POST /sessions/batch',
    schema: sessionDetailsSchema.shape({
      academyId: idField.required(),
      weekdays: weekdaysField,
      ids: array(idField.required()).max(7).required(),
    }),
    reply: defineReply<Page<Session>>(201),
  }),
  update: defineRoute({
    id: 'PATCH /sessions/:id',
    schema: sessionSchema.partial().concat(idSchema),
    reply: defineReply<Session>(),
  }),
  remove: defineRoute({ id: 'DELETE /sessions/:id', schema: idSchema, reply: defineReply() }),
  cancelDate: defineRoute({
    id: 'PUT /sessions/:id/cancellations/:date',
    schema: cancellationSchema,
    reply: defineReply<Session>(),
  }),
  restoreDate: defineRoute({
    id: 'DELETE /sessions/:id/cancellations/:date',
    schema: cancellationSchema,
    reply: defineReply<Session>(),
  }),
};
