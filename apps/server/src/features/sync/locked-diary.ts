import type { EditTimes, RowContext } from '@diario/core/api/diary-row';
import {
  createConflictError,
  createDeletedError,
  createNotFoundError,
  type ApiError,
} from '@diario/core/api/errors';
import type { RowByTable, TableName } from '@diario/core/api/sync';
import type { Timestamp } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import { assertIdHasNoCopies } from '../../access/technique-access';
import type { Database } from '../../db/schema';
import { getOwnerColumn, toGenericDatabase } from './diary-tables';

/**
 * One user's diary, within a transaction that holds its lock. It reaches only that user's rows,
 * and gives each changed row the next version, which is how devices learn of the change.
 */
export class LockedDiary implements RowContext {
  private readonly genericDb;

  constructor(
    private readonly db: Database,
    readonly userId: string,
    readonly savedAt: Timestamp,
    /** Already stored in the counter row by the statement that took the lock. */
    readonly firstVersion: number,
    private nextVersion = firstVersion,
  ) {
    this.genericDb = toGenericDatabase(db);
  }

  async listRows<Table extends TableName>(table: Table): Promise<RowByTable[Table][]> {
    const rows: object[] = await this.selectOwnRows(table).execute();
    return rows as RowByTable[Table][];
  }

  async findRow<Table extends TableName>(table: Table, id: string) {
    const row = await this.selectOwnRows(table).where('id', '=', id).executeTakeFirst();
    return row as RowByTable[Table] | undefined;
  }

  /** Throws 410 for a deleted row and 404 for any other that is not this user's. */
  async getRow<Table extends TableName>(table: Table, id: string): Promise<RowByTable[Table]> {
    const row = await this.findRow(table, id);
    if (!row) throw await this.createMissingRowError(table, id);
    return row;
  }

  /** A repeated id returns the stored row; a deleted id throws 410; another user's id, 409. */
  async insertRow<Table extends TableName>(
    table: Table,
    row: RowByTable[Table],
  ): Promise<RowByTable[Table]> {
    const inserted = await this.genericDb
      .insertInto<TableName>(table)
      .values({ ...row, version: this.takeVersions(1) })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(this.buildTombstoneCheck(table, row.id).as('isDeleted'))
      .executeTakeFirst();
    if (inserted?.isDeleted) throw createDeletedError();
    if (inserted && table === 'techniques') await assertIdHasNoCopies(this.db, row.id);
    const storedRow = inserted ? row : await this.findRow(table, row.id);
    if (!storedRow) throw createConflictError();
    return storedRow;
  }

  /** One statement for any number of rows, whose ids must be new. */
  async insertRows<Table extends Exclude<TableName, 'profiles'>>(
    table: Table,
    rows: readonly RowByTable[Table][],
  ): Promise<void> {
    const firstVersion = this.takeVersions(rows.length);
    const json = JSON.stringify(
      rows.map((row, index) => ({ ...row, version: firstVersion + index })),
    );
    await sql`
      insert into ${sql.table(table)}
      select * from json_populate_recordset(null::${sql.table(table)}, ${json})`.execute(this.db);
  }

  /** Throws like `getRow`. */
  async updateRow<Table extends TableName>(
    table: Table,
    id: string,
    changes: Partial<RowByTable[Table]>,
  ): Promise<RowByTable[Table]> {
    const row: object | undefined = await this.genericDb
      .updateTable<TableName>(table)
      .set({ ...this.buildAssignments(changes), version: this.takeVersions(1) })
      .where('id', '=', id)
      .where(getOwnerColumn(table), '=', this.userId)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw await this.createMissingRowError(table, id);
    return row as RowByTable[Table];
  }

  /** Applies the same `changes` to this user's rows among `ids`, in one statement. */
  async updateRows<Table extends TableName>(
    table: Table,
    ids: readonly string[],
    changes: Partial<RowByTable[Table]>,
  ): Promise<void> {
    const version = sql<number>`${this.takeVersions(ids.length)} + targets.ordinal - 1`;
    await this.genericDb
      .updateTable<TableName>(table)
      .set({ ...this.buildAssignments(changes), version })
      .where('id', '=', sql<string>`targets."rowId"`)
      .where(getOwnerColumn(table), '=', this.userId)
      .from(sql`unnest(${ids}::uuid[]) with ordinality`.as(sql`targets("rowId", ordinal)`))
      .execute();
  }

  /** Succeeds for a row that is already deleted, and throws 404 for one that was never this user's. */
  async deleteRow(table: TableName, id: string): Promise<void> {
    const deletedCount = await this.deleteRows(table, [id]);
    if (deletedCount === 0 && !(await this.hasTombstone(table, id))) throw createNotFoundError();
  }

  /** Replaces this user's rows among `ids` with tombstones, and returns their count. */
  async deleteRows(table: TableName, ids: readonly string[]): Promise<number> {
    const { numAffectedRows } = await sql`
      with deleted as (
        delete from ${sql.table(table)}
        where id = any(${ids}) and ${sql.ref(getOwnerColumn(table))} = ${this.userId}
        returning id
      )
      insert into tombstones ("userId", id, "table", version)
      select ${this.userId}, id, ${table}, ${this.takeVersions(ids.length)} + row_number() over () - 1
      from deleted`.execute(this.db);
    return Number(numAffectedRows);
  }

  /** Marks an `id` that has no row as deleted, so that a create that arrives later gets a 410. */
  async insertTombstone(table: TableName, id: string): Promise<void> {
    await this.db
      .insertInto('tombstones')
      .values({ userId: this.userId, id, table, version: this.takeVersions(1) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  /** Called once, at the end of the transaction. */
  async storeCounter(): Promise<void> {
    const version = this.nextVersion - 1;
    if (version <= this.firstVersion) return;
    await this.db
      .updateTable('diaries')
      .set({ version })
      .where('userId', '=', this.userId)
      .execute();
  }

  private takeVersions(count: number): number {
    this.nextVersion += count;
    return this.nextVersion - count;
  }

  /** Times each field of `changes`, unless they bring their own `editTimes`. */
  private buildAssignments(changes: object) {
    // A field's time always advances, even when the servers' clocks disagree.
    const editTimes = sql<EditTimes>`coalesce("editTimes", '{}') || (
      select coalesce(jsonb_object_agg(
        field, greatest(${Date.parse(this.savedAt)}, ("editTimes" ->> field)::bigint + 1)
      ), '{}')
      from unnest(${Object.keys(changes)}::text[]) as field)`;
    return { editTimes, ...changes, updatedAt: this.savedAt };
  }

  private selectOwnRows(table: TableName) {
    return this.genericDb
      .selectFrom(table)
      .selectAll()
      .where(getOwnerColumn(table), '=', this.userId);
  }

  private buildTombstoneCheck(table: TableName, id: string) {
    return sql<boolean>`exists (select from tombstones t
      where t."userId" = ${this.userId} and t.id = ${id} and t."table" = ${table})`;
  }

  async hasTombstone(table: TableName, id: string): Promise<boolean> {
    const query = this.db.selectNoFrom(this.buildTombstoneCheck(table, id).as('isDeleted'));
    return (await query.executeTakeFirstOrThrow()).isDeleted;
  }

  private async createMissingRowError(table: TableName, id: string): Promise<ApiError> {
    return (await this.hasTombstone(table, id)) ? createDeletedError() : createNotFoundError();
  }
}
