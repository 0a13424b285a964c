import { ABSENCE_DAY_COUNT } from '@diario/core/rules/attendance';
import type { DateRange } from '@diario/core/rules/dates';
import { sql, type RawBuilder } from 'kysely';
import type { AcademyCalendar } from './academy-calendar';

/** Here and below, `member` is a row of `memberships` in the outer query. */
export const BELONGS_TO_MEMBER = sql`"userId" = member."userId" and "academyId" = member."academyId"`;

export function buildRangeFilter({ from, to }: DateRange) {
  return sql`"localDate" between ${from} and ${to}`;
}

/**
 * Yields `count`, `markCount` and `checkInCount` for each `userId`, `localDate` and `sessionId`,
 * over the marks and check-ins matching `filter`. A mark and one check-in count once together.
 */
export function selectClassAttendances(filter: RawBuilder<unknown>) {
  return sql`
    select *, greatest("markCount", "checkInCount") as count
    from (
      select "userId", "localDate", "sessionId",
        sum("markCount")::int as "markCount", sum("checkInCount")::int as "checkInCount"
      from (
        select "userId", "localDate", "sessionId", 1 as "markCount", 0 as "checkInCount"
        from marks where ${filter}
        union all
        select "userId", "localDate", "sessionId", 0, 1
        from checkins where ${filter}
      ) records
      group by "localDate", "userId", "sessionId"
    ) counts`;
}

/**
 * The definition of an attendance, which every total sums. It yields `count` and `markCount` for
 * each `userId` and `localDate`. A mark with no check-in for its class pairs with one on the same
 * date that names no class.
 */
export function selectAttendances(filter: RawBuilder<unknown>) {
  return sql`
    select "userId", "localDate", sum("markCount")::int as "markCount",
      (sum(count) - least(
        count(*) filter (where "checkInCount" = 0),
        coalesce(sum(count) filter (where "sessionId" is null), 0)
      ))::int as count
    from (${selectClassAttendances(filter)}) classes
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
