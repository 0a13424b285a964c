import type {
  AttendanceEntry,
  AttendanceQuery,
  AttendanceRow,
  AttendanceSummary,
} from '@diario/core/api/attendance';
import { ABSENCE_DAY_COUNT } from '@diario/core/rules/attendance';
import { addDays } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { PERSON_PROFILE_COLUMNS } from '../profile/person-sql';
import type { AcademyCalendar } from './academy-calendar';
import {
  BELONGS_TO_MEMBER,
  buildRangeFilter,
  selectAbsence,
  selectAttendances,
  selectClassAttendances,
  selectRecords,
} from './attendance-sql';

function selectAcademyRecords(query: AttendanceQuery) {
  return selectRecords(sql`"academyId" = ${query.academyId} and ${buildRangeFilter(query)}`);
}

/** Every active student, and the staff who attended in the range. */
export function selectAttendanceRows(calendar: AcademyCalendar, query: AttendanceQuery) {
  // A recent attendance in the range rules absence out. "offset 0" stops the planner from
  // flattening the subquery, so that its index lookups are skipped for those students.
  const isRecent = sql`total."lastDate" > ${addDays(calendar.today, -ABSENCE_DAY_COUNT)}`;
  return sql<AttendanceRow>`
    select member."userId", ${PERSON_PROFILE_COLUMNS}, coalesce(total.count, 0) as count,
      absence.absent is true as absent, absence."absentDayCount"
    from memberships member
    left join profiles profile on profile.id = member."userId"
    left join (
      select "userId", sum(count) as count, max("localDate") as "lastDate"
      from (${selectAttendances(selectAcademyRecords(query))}) attendance group by "userId"
    ) total on total."userId" = member."userId"
    left join lateral (
      select * from (${selectAbsence(calendar)}) absence where (${isRecent}) is not true offset 0
    ) absence on true
    where member."academyId" = ${query.academyId} and member.status = 'active'
      and (member.role = 'student' or total.count > 0)`;
}

/** Totals of the whole academy, former members included. */
export async function getAttendanceSummary(
  db: Database,
  query: AttendanceQuery,
): Promise<AttendanceSummary> {
  const { rows } = await sql<AttendanceSummary>`
    with totals as (
      select "localDate", sum(count) as count
      from (${selectAttendances(selectAcademyRecords(query))}) attendance
      group by "localDate"
    ), classes as (
      select s.id as "sessionId", s.weekday, s.date, s."startTime", s.discipline, s.level,
        sum(count) as count, count(*) as "dateCount"
      from (
        select "sessionId", count(*) as count
        from (${selectClassAttendances(selectAcademyRecords(query))}) attendance
        group by "localDate", "sessionId"
      ) held
      join sessions s on s.id = held."sessionId"
      group by s.id
    )
    select
      array(
        select coalesce(sum(count), 0)::int
        from generate_series(1, 7) weekday
        left join totals on extract(isodow from "localDate") = weekday
        group by weekday order by weekday
      ) as "weekdayCounts",
      (select coalesce(json_agg(classes order by date nulls first, weekday, "startTime"), '[]')
        from classes) as classes`.execute(db);
  return rows[0] as AttendanceSummary;
}

/** One student's marks and academy-visible check-ins, newest first. */
export async function listAttendanceEntries(
  db: Database,
  query: AttendanceQuery & { userId: string },
): Promise<AttendanceEntry[]> {
  const filter = sql`${BELONGS_TO_MEMBER} and ${buildRangeFilter(query)}`;
  const { rows } = await sql<AttendanceEntry>`
    select entry.id, entry.kind, entry."localDate", entry.discipline, s."startTime", s.level
    from memberships member,
    lateral (
      select id, 'mark' as kind, "localDate", "sessionId", discipline from marks where ${filter}
      union all
      select id, 'checkin', "localDate", "sessionId", discipline
      from checkins where ${filter} and visibility = 'academy'
    ) entry
    left join sessions s on s.id = entry."sessionId"
    where member."academyId" = ${query.academyId} and member."userId" = ${query.userId}
    order by entry."localDate" desc, s."startTime", entry.kind desc`.execute(db);
  return rows;
}
