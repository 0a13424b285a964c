import { createUnauthorizedError } from '@diario/core/api/errors';
import { mapTables, TABLE_NAMES, type PullPage } from '@diario/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import type { Caller } from '../accounts/sign-ins';
import { getOwnerColumn, toGenericDatabase } from './diary-tables';

/** Every row has its own version, so this also bounds the rows in a page. */
const VERSIONS_PER_PAGE = 1_000;

function formatCursor(version: number, stamp: string): string {
  return `${version}.${stamp}`;
}

function createEmptyPage(cursor: string): PullPage {
  return {
    cursor,
    more: false,
    reset: false,
    rows: mapTables(() => []),
    deleted: mapTables(() => []),
    applied: [],
  };
}

/** The stamp is random, so a restored database never gives the same cursor for a reused version. */
async function readCursorAt(db: Database, userId: string, version: number): Promise<string> {
  const write = await db
    .selectFrom('diary_writes')
    .select('stamp')
    .where('userId', '=', userId)
    .where('version', '<=', version)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return formatCursor(version, write?.stamp ?? '');
}

/** The changes with a version above `fromVersion`, up to and including `toVersion`. */
async function readChanges(
  db: Database,
  userId: string,
  fromVersion: number,
  toVersion: number,
): Promise<PullPage> {
  const page = createEmptyPage(await readCursorAt(db, userId, toVersion));
  const isInPage = sql<boolean>`version > ${fromVersion} and version <= ${toVersion}`;

  for (const table of TABLE_NAMES) {
    const rows = await toGenericDatabase(db)
      .selectFrom(table)
      .selectAll()
      .where(getOwnerColumn(table), '=', userId)
      .where(isInPage)
      .execute();
    Object.assign(page.rows, { [table]: rows });
  }

  const tombstones = await db
    .selectFrom('tombstones')
    .select(['id', 'table'])
    .where('userId', '=', userId)
    .where(isInPage)
    .execute();
  for (const { id, table } of tombstones) page.deleted[table].push(id);

  const writes = await db
    .selectFrom('diary_writes')
    .select('idempotencyKey')
    .where('userId', '=', userId)
    .where('isCancelled', '=', false)
    .where(isInPage)
    .execute();
  page.applied = writes.flatMap((write) => write.idempotencyKey ?? []);
  return page;
}

async function readPage(db: Database, userId: string, cursor: string): Promise<PullPage> {
  const head = await db
    .selectFrom('diaries')
    .select('version')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createUnauthorizedError());
  const cursorVersion = Number.parseInt(cursor, 10);
  const isKnownCursor =
    cursorVersion >= 0 &&
    cursorVersion <= head.version &&
    cursor === (await readCursorAt(db, userId, cursorVersion));

  const fromVersion = isKnownCursor ? cursorVersion : 0;
  const toVersion = Math.min(head.version, fromVersion + VERSIONS_PER_PAGE);
  const page = await readChanges(db, userId, fromVersion, toVersion);
  return { ...page, more: toVersion < head.version, reset: !isKnownCursor };
}

export async function pullChanges(
  db: Database,
  caller: Caller,
  cursor = formatCursor(0, ''),
): Promise<PullPage> {
  if (cursor === formatCursor(caller.diaryVersion, caller.diaryStamp))
    return createEmptyPage(cursor);
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, caller.userId, cursor));
}
