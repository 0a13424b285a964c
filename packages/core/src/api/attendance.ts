import { object } from 'yup';
import type { LocalDate } from '../rules/dates';
import { idField, localDateField } from './fields';
import type { Person } from './profile';
import { defineReply, defineRoute, type InputOf, type Page } from './route';
import type { Session } from './timetable';

export const SPREADSHEET_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Absence {
  absent: boolean;
  /** Null when not absent, and when the number would reveal the date of a private check-in. */
  absentDayCount: number | null;
}

export interface AttendanceRow extends Person, Absence {
  count: number;
}

/** A roll-call mark or an academy-visible check-in. */
export interface AttendanceEntry {
  id: string;
  kind: 'mark' | 'checkin';
  localDate: LocalDate;
  discipline: string;
  startTime: string | null;
  level: string | null;
}

export interface ClassAttendance extends Pick<
  Session,
  'weekday' | 'date' | 'startTime' | 'discipline' | 'level'
> {
  sessionId: string;
  count: number;
  /** The number of dates on which the class had any attendance. */
  dateCount: number;
}

export interface AttendanceSummary {
  /** Seven totals, from Monday to Sunday. */
  weekdayCounts: number[];
  classes: ClassAttendance[];
}

const attendanceQuerySchema = object({
  academyId: idField.required(),
  from: localDateField.required(),
  to: localDateField
    .required()
    .test(
      'order',
      'A data final não pode ser anterior à inicial.',
      (to, { parent }) => !(to < (parent as { from: string }).from),
    ),
});

export const attendanceRoutes = {
  list: defineRoute({
    id: 'GET /attendance',
    schema: attendanceQuerySchema,
    reply: defineReply<Page<AttendanceRow>>(),
  }),
  getSummary: defineRoute({
    id: 'GET /attendance/summary',
    schema: attendanceQuerySchema,
    reply: defineReply<AttendanceSummary>(),
  }),
  listEntries: defineRoute({
    id: 'GET /attendance/entries',
    schema: attendanceQuerySchema.shape({ userId: idField.required() }),
    reply: defineReply<Page<AttendanceEntry>>(),
  }),
  getSpreadsheet: defineRoute({
    id: 'GET /attendance/spreadsheet',
    schema: attendanceQuerySchema,
    reply: defineReply<Uint8Array>(),
  }),
};

export type AttendanceQuery = InputOf<typeof attendanceRoutes.list>;

export function getSpreadsheetFileName({ from, to }: AttendanceQuery): string {
  return `presenca-${from}-a-${to}.xlsx`;
}
