import { createUnauthorizedError } from '@diario/core/api/errors';
import { mapTables, TABLE_NAMES, type PullPage, type TableName } from '@diario/core/api/sync';
import { sql } from 'kysely';
import { buildJsonArray } from '../../db/json-queries';
import type { Database } from '../../db/schema';
import type { Caller } from '../accounts/sign-ins';
import { getOwnerColumn, toGenericDatabase } from './diary-tables';

/** Every row has its own version, so this also bounds the rows in a page. */
const VERSIONS_PER_PAGE = 1_000;

/** Without this limit a page could reach 10 MB, and time out on every try over a slow connection. */
const TEXT_BYTES_PER_PAGE = 250_000;

const LONG_TEXT_COLUMNS = [
  { table: 'techniques', column: 'description' },
  { table: 'notes', column: 'text' },
  { table: 'checkins', column: 'note' },
] as const;

function formatCursor(version: number, stamp: string): string {
  return `${version}.${stamp}`;
}

const FIRST_CURSOR = formatCursor(0, '');

/** Reads at most nine digits, which fit an SQL integer. Zero when `cursor` starts with none. */
function parseCursorVersion(cursor: string): number {
  return Number(/^\d{1,9}/.exec(cursor)?.[0] ?? 0);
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

/** Everything about a page except its rows. */
interface PageSummary {
  headVersion: number;
  toVersion: number;
  fromStamp: string;
  toStamp: string;
  changedTables: TableName[];
  tombstones: { id: string; table: TableName }[];
  applied: string[];
}

/** Here and below, `page` is the row of `userId`, `fromVersion` and `toVersion` in the outer query. */
const IS_IN_PAGE = sql`version > page."fromVersion" and version <= page."toVersion"`;

const TEXT_SIZES = sql.join(
  LONG_TEXT_COLUMNS.map(
    ({ table, column }) => sql`
      select version, octet_length(${sql.ref(column)}) as "byteCount" from ${sql.table(table)}
      where ${sql.ref(getOwnerColumn(table))} = page."userId" and ${IS_IN_PAGE}`,
  ),
  sql` union all `,
);

/** The version of the row whose text reaches `TEXT_BYTES_PER_PAGE`, or null when none does. */
const TEXT_LIMIT_VERSION = sql`(
  select min(version) from (
    select version, sum("byteCount") over (order by version) as total from (${TEXT_SIZES}) sizes
  ) totals where total >= ${sql.lit(TEXT_BYTES_PER_PAGE)})`;

const CHANGED_TABLES = sql.join(
  TABLE_NAMES.map(
    (table) => sql`(
      select ${sql.lit(table)} from ${sql.table(table)}
      where ${sql.ref(getOwnerColumn(table))} = page."userId" and ${IS_IN_PAGE}
      order by version limit 1)`,
  ),
  sql` union all `,
);

const TOMBSTONES = buildJsonArray(
  sql`select id, "table" from tombstones where "userId" = page."userId" and ${IS_IN_PAGE}`,
);

const APPLIED_KEYS = sql`
  select "idempotencyKey" from diary_writes
  where "userId" = page."userId" and ${IS_IN_PAGE}
    and "idempotencyKey" is not null and not "isCancelled"`;

/** The stamp is random, so a restored database never gives the same cursor for a reused version. */
function selectStamp(versionColumn: string) {
  return sql`coalesce((
    select stamp from diary_writes
    where "userId" = page."userId" and version <= ${sql.ref(versionColumn)}
    order by version desc limit 1), '')`;
}

async function readPageSummary(db: Database, userId: string, fromVersion: number) {
  const { rows } = await sql<PageSummary>`
    with max_page as (
      select "userId", version as "headVersion", ${fromVersion}::int as "fromVersion",
        least(version, ${fromVersion + VERSIONS_PER_PAGE}::int) as "toVersion"
      from diaries where "userId" = ${userId}
    ), page as materialized (
      select "userId", "headVersion", "fromVersion",
        coalesce(${TEXT_LIMIT_VERSION}, "toVersion") as "toVersion"
      from max_page page
    )
    select page."headVersion", page."toVersion",
      ${selectStamp('page.fromVersion')} as "fromStamp",
      ${selectStamp('page.toVersion')} as "toStamp",
      array(${CHANGED_TABLES}) as "changedTables",
      ${TOMBSTONES} as tombstones,
      array(${APPLIED_KEYS}) as applied
    from page`.execute(db);
  if (!rows[0]) throw createUnauthorizedError();
  return rows[0];
}

async function readPage(db: Database, userId: string, cursor: string): Promise<PullPage> {
  const fromVersion = parseCursorVersion(cursor);
  const summary = await readPageSummary(db, userId, fromVersion);
  const isKnownCursor =
    fromVersion <= summary.headVersion && cursor === formatCursor(fromVersion, summary.fromStamp);
  if (!isKnownCursor) return { ...(await readPage(db, userId, FIRST_CURSOR)), reset: true };

  const { toVersion } = summary;
  const page = createEmptyPage(formatCursor(toVersion, summary.toStamp));
  for (const table of summary.changedTables) {
    const rows = await toGenericDatabase(db)
      .selectFrom(table)
      .selectAll()
      .where(getOwnerColumn(table), '=', userId)
      .where('version', '>', fromVersion)
      .where('version', '<=', toVersion)
      .execute();
    Object.assign(page.rows, { [table]: rows });
  }
  for (const { id, table } of summary.tombstones) page.deleted[table].push(id);
  return { ...page, applied: summary.applied, more: toVersion < summary.headVersion };
}

export async function pullChanges(
  db: Database,
  caller: Caller,
  cursor = FIRST_CURSOR,
): Promise<PullPage> {
  if (cursor === formatCursor(caller.diaryVersion, caller.diaryStamp))
    return createEmptyPage(cursor);
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage(snapshot, caller.userId, cursor));
}
