import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Attire, CheckIn } from '../api/check-ins';
import { clampToNow, toLocalDate, type LocalDate } from './dates';
import { filterByDiscipline, findPresetDiscipline } from './disciplines';
import { compareCheckIns } from './history';
import { DEFAULT_DURATION_MIN } from './limits';
import { includesName } from './search';
import { getMinutesSinceStart, type ScheduledClass } from './timetable';

const MAX_MINUTES_AFTER_CLASS = 120;
const MAX_MINUTES_BEFORE_CLASS = 30;

/** What the defaults of a check-in are derived from. */
export interface CheckInContext {
  checkIns: readonly CheckIn[];
  disciplines: readonly string[];
  /** The academies in which the user is active. */
  academies: readonly { id: string; disciplines: readonly string[] }[];
  /** The user's own roll-call marks. */
  marks: readonly { sessionId: string; localDate: LocalDate }[];
}

function findLatest(checkIns: readonly CheckIn[]): CheckIn | undefined {
  let latest: CheckIn | undefined;
  for (const checkIn of checkIns) {
    if (!latest || compareCheckIns(checkIn, latest) < 0) latest = checkIn;
  }
  return latest;
}

/**
 * An unlogged class of the user's disciplines: the last to end, else the one running or next. Of
 * those, one with a mark comes first, since a check-in to another would count as a second class.
 */
export function findDefaultClass<Class extends ScheduledClass & { academy: { timeZone: string } }>(
  todaysClasses: readonly Class[],
  { checkIns, disciplines, marks }: CheckInContext,
  now: Date,
): Class | undefined {
  const today = toLocalDate(now);
  const todaysCheckIns = checkIns.filter(({ localDate }) => localDate === today);
  const candidates = todaysClasses
    .filter(({ discipline }) => includesName(disciplines, discipline))
    .filter(({ id }) => !todaysCheckIns.some(({ sessionId }) => sessionId === id))
    .map((session) => {
      const sinceStartMin = getMinutesSinceStart(session, now, session.academy.timeZone);
      return { session, sinceStartMin, sinceEndMin: sinceStartMin - session.durationMin };
    });

  const ended = candidates
    .filter(({ sinceEndMin }) => sinceEndMin >= 0 && sinceEndMin <= MAX_MINUTES_AFTER_CLASS)
    .sort((first, second) => first.sinceEndMin - second.sinceEndMin);
  const unfinished = candidates
    .filter(
      ({ sinceStartMin, sinceEndMin }) =>
        sinceEndMin < 0 && sinceStartMin >= -MAX_MINUTES_BEFORE_CLASS,
    )
    .sort((first, second) => second.sinceStartMin - first.sinceStartMin);
  const sessions = [...ended, ...unfinished].map(({ session }) => session);
  const hasMark = ({ id }: Class) =>
    marks.some(({ sessionId, localDate }) => sessionId === id && localDate === today);
  return sessions.find(hasMark) ?? sessions[0];
}

export function hasAttire(discipline: string): boolean {
  return findPresetDiscipline(discipline) === 'Jiu-Jitsu';
}

/** The attire last worn to that class, else the last worn at all. */
function getDefaultAttire(
  { discipline, sessionId }: Pick<CheckIn, 'discipline' | 'sessionId'>,
  checkIns: readonly CheckIn[],
): Attire | null {
  if (!hasAttire(discipline)) return null;
  const withAttire = checkIns.filter(({ attire }) => attire);
  const inClass = withAttire.filter((checkIn) => sessionId && checkIn.sessionId === sessionId);
  return (findLatest(inClass) ?? findLatest(withAttire))?.attire ?? 'gi';
}

/** The user's academy that teaches `discipline`; the last used, if several do. */
function findDefaultAcademyId(discipline: string, { academies, checkIns }: CheckInContext) {
  const academyIds = academies
    .filter(({ disciplines }) => includesName(disciplines, discipline))
    .map(({ id }) => id);
  const linked = checkIns.filter(({ academyId }) => academyId && academyIds.includes(academyId));
  const latest = findLatest(filterByDiscipline(linked, discipline)) ?? findLatest(linked);
  return latest?.academyId ?? academyIds[0] ?? null;
}

export function getDefaultsForClass(session: ScheduledClass, { checkIns }: CheckInContext) {
  const { id: sessionId, academyId, discipline, durationMin } = session;
  const attire = getDefaultAttire({ discipline, sessionId }, checkIns);
  return { sessionId, academyId, discipline, durationMin, attire };
}

export function getDefaultsForDiscipline(discipline: string, context: CheckInContext) {
  const attire = getDefaultAttire({ discipline, sessionId: null }, context.checkIns);
  const academyId = findDefaultAcademyId(discipline, context);
  return { sessionId: null, academyId, discipline, attire };
}

/** The values of `session`, or with none, the last discipline used and the default duration. */
export function getCheckInDefaults(session: ScheduledClass | undefined, context: CheckInContext) {
  if (session) return getDefaultsForClass(session, context);
  const discipline = findLatest(context.checkIns)?.discipline ?? context.disciplines[0] ?? '';
  return { ...getDefaultsForDiscipline(discipline, context), durationMin: DEFAULT_DURATION_MIN };
}

/** A check-in occurs at its class's start, else at the current time of day, and never after now. */
export function buildCheckInTimes(localDate: LocalDate, startTime: string | undefined, now: Date) {
  const recordedAt = now.toISOString();
  const instant = parseISO(`${localDate}T${startTime ?? lightFormat(now, 'HH:mm:ss.SSS')}`);
  return { occurredAt: clampToNow(instant.toISOString(), recordedAt), recordedAt };
}
