import type { Progress, Student } from '@diario/core/api/class-progress';
import { getRecentRange } from '@diario/core/rules/attendance';
import { isSameName } from '@diario/core/rules/search';
import { sql, type RawBuilder } from 'kysely';
import type { AcademyCalendar } from '../attendance/academy-calendar';
import {
  BELONGS_TO_MEMBER,
  buildApprovalDate,
  buildRangeFilter,
  selectAbsence,
  selectAttendances,
  selectRecords,
} from '../attendance/attendance-sql';
import { PERSON_PROFILE_COLUMNS } from '../profile/person-sql';

const REGULAR_WINDOW_DAYS = 42;

/** Yields `count` and `markCount` in the outer query's `taught` discipline, since its `grading`. */
function selectClassTotals() {
  const records = selectRecords(sql`${BELONGS_TO_MEMBER} and discipline = spelling
    and "localDate" > coalesce(grading.date, '-infinity')`);
  // Reads one index range for each spelling. With "= any", or without "offset 0", the planner scans
  // the student's whole history instead.
  const selectForEachSpelling = (query: RawBuilder<unknown>) =>
    sql`select record.* from unnest(taught.spellings) spelling, lateral (${query} offset 0) record`;
  const attendances = selectAttendances({
    marks: sql`table counted_marks`,
    checkIns: sql`table counted_checkins`,
  });
  return sql`
    with counted_marks as (${selectForEachSpelling(records.marks)}),
      counted_checkins as (${selectForEachSpelling(records.checkIns)})
    select coalesce(sum(count), 0) as count, (select count(*) from counted_marks) as "markCount"
    from (${attendances}) attendance`;
}

/**
 * One `Progress` row for each of the academy's disciplines that `member` holds a belt in or attends.
 * `spellings` are the names under which members store those disciplines.
 *
 * Carried-over classes count until a grading gives the student a different rank.
 */
export function selectProgress(calendar: AcademyCalendar, spellings: string[]) {
  const names = spellings.map((spelling) =>
    calendar.disciplines.find((name) => isSameName(name, spelling)),
  );
  const isInDiscipline = sql`discipline = any(taught.spellings)`;
  return sql<Progress>`
    select taught.name as discipline, to_json(rank) as rank,
      grading.id is not null and carried."isStartingGrading" is not true as "hasGrading",
      (total.count + carried.count)::int as "classCount", total."markCount"::int,
      greatest(0, 12 * extract(year from elapsed) + extract(month from elapsed))::int
        as "monthCount"
    from (
      select name, array_agg(distinct spelling) as spellings
      from unnest(${names}::text[], ${spellings}::text[]) pair (name, spelling) group by name
    ) taught
    left join lateral (
      select "currentBelt" as belt, "currentDegree" as degree
      from disciplines where "userId" = member."userId" and ${isInDiscipline} limit 1
    ) rank on true
    left join lateral (
      select id, date from gradings
      where "userId" = member."userId" and ${isInDiscipline}
        and (belt, degree) = (rank.belt, rank.degree)
      order by date desc limit 1
    ) grading on true,
    age(${calendar.today}::timestamp, coalesce(grading.date, ${buildApprovalDate(calendar)})) elapsed,
    lateral (${selectClassTotals()}) total,
    lateral (
      select coalesce(sum("classCount"), 0) as count,
        bool_or(grading.id = "gradingId") as "isStartingGrading"
      from starting_ranks
      where ${BELONGS_TO_MEMBER} and ${isInDiscipline} and (
        grading.id is null or grading.id = "gradingId" or (belt, degree) = (rank.belt, rank.degree))
    ) carried
    where rank.belt is not null or total.count > 0`;
}

/** A regular was marked in the class recently, or checked in to it on at least two dates. */
function selectRegularSessionIds({ today }: AcademyCalendar) {
  const filter = sql`${BELONGS_TO_MEMBER}
    and ${buildRangeFilter(getRecentRange(today, REGULAR_WINDOW_DAYS))}`;
  return sql`
    select "sessionId" from marks where ${filter}
    union
    select "sessionId" from checkins where ${filter} and "sessionId" is not null
    group by "sessionId" having min("localDate") < max("localDate")`;
}

export function selectStudents(calendar: AcademyCalendar, progress: RawBuilder<Progress>) {
  return sql<Student>`
    select member."userId", ${PERSON_PROFILE_COLUMNS}, member.id as "membershipId",
      member."isRoster", absence.*,
      array(${selectRegularSessionIds(calendar)}) as "regularSessionIds",
      array(select to_json(progress) from (${progress}) progress) as progress
    from memberships member
    left join profiles profile on profile.id = member."userId",
    lateral (${selectAbsence(calendar)}) absence
    where member."academyId" = ${calendar.academyId} and member.status = 'active'`;
}
