import type { TableName } from '@diario/core/api/sync';
import type { Timestamp } from '@diario/core/rules/dates';
import type { JSONColumnType } from 'kysely';

/** Fields of an existing row that an import overwrites, with the values that an undo restores. */
export interface Replacement {
  table: 'profiles' | 'disciplines';
  id: string;
  previous: Record<string, unknown>;
  changes: Record<string, unknown>;
}

export interface ImportTables {
  imports: {
    id: string;
    userId: string;
    fileName: string | null;
    replacements: JSONColumnType<Replacement[]>;
    createdAt: Timestamp;
  };
  imported_rows: {
    importId: string;
    table: TableName;
    rowIds: string[];
    /** Each row's id in the archive, by index. Null for a row from a spreadsheet. */
    sourceIds: (string | null)[];
  };
}
