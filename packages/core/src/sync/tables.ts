import { mapTables, type RowByTable, type TableName } from '../api/sync';

/** Rows by id. A table keeps its identity until it changes, so derived values can be memoized. */
export type DiaryTables = { readonly [Table in TableName]: ReadonlyMap<string, RowByTable[Table]> };

export type RowLists = { [Table in TableName]: readonly RowByTable[Table][] };

/** A table that `rowLists` omits is empty. */
export function createTables(rowLists: Partial<RowLists> = {}): DiaryTables {
  return mapTables((table) =>
    indexById<RowByTable[TableName]>(rowLists[table] ?? []),
  ) as DiaryTables;
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  const rowsById = new Map<string, Row>();
  for (const row of rows) rowsById.set(row.id, row);
  return rowsById;
}

/** Edits a copy of `DiaryTables`, copying each table on its first change. */
export class TableEditor {
  private readonly copiedTables = new Set<TableName>();

  constructor(public tables: DiaryTables) {}

  putRow<Table extends TableName>(table: Table, row: RowByTable[Table]): void {
    this.getWritableTable(table).set(row.id, row);
  }

  /** Does nothing when the id exists. */
  insertRow<Table extends TableName>(table: Table, row: RowByTable[Table]): void {
    if (!this.tables[table].has(row.id)) this.putRow(table, row);
  }

  /** Does nothing when the id is absent, so an edit never brings a deleted row back. */
  updateRow<Table extends TableName>(
    table: Table,
    id: string,
    changes: Partial<RowByTable[Table]>,
  ): void {
    const row = this.tables[table].get(id);
    if (row) this.putRow(table, { ...row, ...changes });
  }

  deleteRow(table: TableName, id: string): void {
    if (this.tables[table].has(id)) this.getWritableTable(table).delete(id);
  }

  private getWritableTable<Table extends TableName>(table: Table) {
    if (!this.copiedTables.has(table)) {
      this.copiedTables.add(table);
      this.tables = { ...this.tables, [table]: new Map(this.tables[table]) };
    }
    return this.tables[table] as Map<string, RowByTable[Table]>;
  }
}
