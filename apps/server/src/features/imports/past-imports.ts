import type { PastImport } from '@diario/core/api/imports';
import type { TableName } from '@diario/core/api/sync';
import { sql, type Selectable } from 'kysely';
import type { ImportTables } from '../../db/tables/imports';
import type { CallerContext, WriteContext } from '../../http/router';
import { recomputeCurrentBelts } from '../belts/current-belts';

const MAX_LISTED_IMPORTS = 50;

function countRemainingRows(table: TableName) {
  return sql<number>`(
    select count(*) from imported_rows r, unnest(r."rowIds") as imported(id)
    join ${sql.table(table)} using (id)
    where r."importId" = imports.id and r."table" = ${table})`;
}

export function listImports({ db, caller }: CallerContext): Promise<PastImport[]> {
  return db
    .selectFrom('imports')
    .select([
      'id',
      'fileName',
      'createdAt',
      countRemainingRows('checkins').as('checkInCount'),
      countRemainingRows('techniques').as('techniqueCount'),
      countRemainingRows('media').as('mediaCount'),
    ])
    .where('userId', '=', caller.userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_IMPORTS)
    .execute();
}

async function deleteImportedRows({ db, diary }: WriteContext, importId: string): Promise<void> {
  const imported = await db
    .selectFrom('imported_rows')
    .select(['table', 'rowIds'])
    .where('importId', '=', importId)
    .execute();
  const listIds = (table: TableName) => imported.find((row) => row.table === table)?.rowIds ?? [];

  // Rows that were added to an imported technique since would cascade without tombstones.
  for (const table of ['notes', 'media'] as const) {
    const children = await db
      .selectFrom(table)
      .select('id')
      .where(sql<boolean>`"techniqueId" = any(${listIds('techniques')})`)
      .execute();
    await diary.deleteRows(table, [
      ...new Set([...listIds(table), ...children.map(({ id }) => id)]),
    ]);
  }
  for (const table of ['checkins', 'techniques', 'gradings', 'disciplines'] as const) {
    await diary.deleteRows(table, listIds(table));
  }
  await sql`
    delete from posts where "authorId" = ${diary.userId} and kind in ('checkin', 'technique')
      and "refId" = any(${[...listIds('checkins'), ...listIds('techniques')]})`.execute(db);
}

/** Deletes what the import added, and restores each overwritten field that was not edited since. */
export async function undoImport(
  context: WriteContext,
  record: Selectable<ImportTables['imports']>,
): Promise<void> {
  const { db, diary } = context;
  await deleteImportedRows(context, record.id);
  for (const { table, id, previous, changes } of record.replacements) {
    const current: Record<string, unknown> = { ...(await diary.findRow(table, id)) };
    const reverted = Object.entries(previous).filter(
      ([field]) => current[field] === changes[field],
    );
    if (reverted.length > 0) await diary.updateRow(table, id, Object.fromEntries(reverted));
  }
  await recomputeCurrentBelts(diary);
  await db.deleteFrom('imports').where('id', '=', record.id).execute();
}
