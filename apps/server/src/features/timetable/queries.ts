import { createConflictError, createDeletedError } from '@diario/core/api/errors';
import type { Session } from '@diario/core/api/timetable';
import { addDays, getWorldDateRange } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import { validateRowLimit } from '../../db/row-limits';
import type { Database } from '../../db/schema';

const ONE_OFF_LISTING_DAYS = 366;

const COLUMNS = [
  'id',
  'academyId',
  'weekday',
  'date',
  'startTime',
  'durationMin',
  'discipline',
  'level',
  'cancelledDates',
] as const;

type NewSession = Omit<Session, 'academyId' | 'date' | 'level' | 'cancelledDates'> &
  Partial<Pick<Session, 'date' | 'level'>>;

interface QueryContext {
  db: Database;
  now: Date;
}

/** Omits deleted sessions and one-off classes that are over a year old. */
export function listSessions({ db, now }: QueryContext, academyIds: string[]): Promise<Session[]> {
  const oldestDate = addDays(getWorldDateRange(now).from, -ONE_OFF_LISTING_DAYS);
  return db
    .selectFrom('sessions')
    .select(COLUMNS)
    .where(sql<boolean>`"academyId" = any(${academyIds})`)
    .where('deletedAt', 'is', null)
    .where((where) => where('date', 'is', null).or('date', '>=', oldestDate))
    .orderBy('weekday')
    .orderBy('startTime')
    .orderBy('id')
    .execute();
}

/** A repeated id returns the stored row; a deleted id throws 410; another academy's id, 409. */
export async function insertSession(
  context: QueryContext,
  academyId: string,
  session: NewSession,
): Promise<Session> {
  const { deletedAt, ...stored } = await context.db
    .insertInto('sessions')
    .values({ ...session, academyId })
    // The no-op update makes "returning" yield the existing row.
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ weekday: sql`sessions.weekday` }))
    .returning([...COLUMNS, 'deletedAt'])
    .executeTakeFirstOrThrow();
  if (stored.academyId !== academyId) throw createConflictError();
  if (deletedAt) throw createDeletedError();

  validateRowLimit('session_limit', (await listSessions(context, [academyId])).length);
  return stored;
}

/** Throws 410 for a deleted session. */
export async function updateSession(
  db: Database,
  id: string,
  changes: Partial<Session>,
): Promise<Session> {
  const session = await db
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returning(COLUMNS)
    .executeTakeFirst();
  if (!session) throw createDeletedError();
  return session;
}
