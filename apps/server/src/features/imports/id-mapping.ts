import { TABLE_NAMES, type TableName } from '@diario/core/api/sync';
import { sql } from 'kysely';
import type { CallerContext } from '../../http/router';
import type { DiaryRows } from '../exports/snapshot';

/** Maps an archive's ids to this diary's. New rows get new ids, since the old account may exist. */
export class IdMapping {
  readonly sourceIdsByRowId = new Map<string, string>();
  private readonly rowIdsBySource = new Map<string, string>();

  addPair(table: TableName, sourceId: string, rowId: string): void {
    this.rowIdsBySource.set(`${table}/${sourceId}`, rowId);
    this.sourceIdsByRowId.set(rowId, sourceId);
  }

  mapId(table: TableName, sourceId: string): string {
    const rowId = this.rowIdsBySource.get(`${table}/${sourceId}`) ?? crypto.randomUUID();
    this.addPair(table, sourceId, rowId);
    return rowId;
  }

  mapRows<Row extends { id: string }>(table: TableName, rows: readonly Row[]): Row[] {
    return rows.map((row) => ({ ...row, id: this.mapId(table, row.id) }));
  }
}

/** Starts from the diary's own rows and from those of earlier imports that were not deleted. */
export async function loadIdMapping({ db, caller }: CallerContext, stored: DiaryRows) {
  const { rows } = await sql<{ table: TableName; sourceId: string; rowId: string }>`
    select r."table", pair."sourceId", pair."rowId"
    from imports i join imported_rows r on r."importId" = i.id,
      unnest(r."sourceIds", r."rowIds") as pair("sourceId", "rowId")
    where i."userId" = ${caller.userId} and pair."sourceId" is not null and not exists (
      select from tombstones t where t."userId" = i."userId" and t.id = pair."rowId")`.execute(db);

  const mapping = new IdMapping();
  for (const { table, sourceId, rowId } of rows) mapping.addPair(table, sourceId, rowId);
  for (const table of TABLE_NAMES) {
    for (const { id } of stored[table]) mapping.addPair(table, id, id);
  }
  return mapping;
}
