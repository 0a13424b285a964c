import { ABSENCE_DAY_COUNT } from '@diario/core/rules/attendance';
import type { DateRange } from '@diario/core/rules/dates';
import { sql, type RawBuilder } from 'kysely';
import type { AcademyCalendar } from './academy-calendar';

/** Here and below, `member` is a row of `memberships` in the outer query. */
export const BELONGS_TO_MEMBER = sql`"userId" = member."userId" and "academyId" = member."academyId"`;

export function buildRangeFilter({ from, to }: DateRange) {
  return sql`"localDate" between ${from} and ${to}`;
}

/** Two queries, each of `userId`, `localDate` and `sessionId`. */
interface AttendanceRecords {
  marks: RawBuilder<unknown>;
  checkIns: RawBuilder<unknown>;
}

export function selectRecords(filter: RawBuilder<unknown>): AttendanceRecords {
  return {
    marks: sql`select "userId", "localDate", "sessionId" from marks where ${filter}`,
    checkIns: sql`select "userId", "localDate", "sessionId" from checkins where ${filter}`,
  };
}

/** A mark and the student's check-in to the same class count once together, as the check-in. */
function selectUnpairedMarks({ marks, checkIns }: AttendanceRecords) {
  return sql`(${marks} except ${checkIns})`;
}

/** One row of `userId`, `localDate` and `sessionId` for each attendance of a class. */
export function selectClassAttendances(records: AttendanceRecords) {
  return sql`
    select * from (${records.checkIns}) checkin where "sessionId" is not null
    union all ${selectUnpairedMarks(records)}`;
}

/**
 * The definition of an attendance: rows of `userId`, `localDate` and `count`, which every total
 * sums. A mark with no check-in for its class pairs with one on the same date that names no class.
 */
export function selectAttendances(records: AttendanceRecords) {
  return sql`
    select "userId", "localDate", 1 as count from (${records.checkIns}) checkin
    union all
    select "userId", "localDate", greatest(0, sum(count))::int
    from (
      select "userId", "localDate", 1 as count from ${selectUnpairedMarks(records)} mark
      union all
      select "userId", "localDate", -1 from (${records.checkIns}) checkin where "sessionId" is null
    ) unpaired
    group by "localDate", "userId"`;
}

export function buildApprovalDate({ utcOffset }: AcademyCalendar) {
  return sql`(member."joinedAt" at time zone ${utcOffset}::interval)::date`;
}

/** Yields one row with the fields of `Absence`. Staff are never absent. */
export function selectAbsence(calendar: AcademyCalendar) {
  return sql`
    select absent, case when absent and not "isPrivate" then "dayCount" end as "absentDayCount"
    from (
      select
        ${calendar.today}::date
          - coalesce(greatest(mark."localDate", checkin."localDate"), ${buildApprovalDate(calendar)})
          as "dayCount",
        (checkin.visibility = 'private'
          and checkin."localDate" > coalesce(mark."localDate", '-infinity')) is true as "isPrivate"
      from (select max("localDate") as "localDate" from marks where ${BELONGS_TO_MEMBER}) mark
      left join (
        select "localDate", visibility from checkins where ${BELONGS_TO_MEMBER}
        order by "localDate" desc limit 1
      ) checkin on true
    ) latest,
    lateral (select member.role = 'student' and "dayCount" >= ${sql.lit(ABSENCE_DAY_COUNT)} as absent) rule`;
}
