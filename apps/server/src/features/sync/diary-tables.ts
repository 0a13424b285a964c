import type { EditTimes } from '@diario/core/api/diary-row';
import type { TableName } from '@diario/core/api/sync';
import type { Kysely } from 'kysely';
import type { Database } from '../../db/schema';

interface SyncedColumns {
  id: string;
  userId: string;
  ownerId: string;
  version: number;
  updatedAt: string;
  editTimes: EditTimes | null;
}

/** Kysely cannot type a query on a generic table, so generic queries see only shared columns. */
export function toGenericDatabase(db: Database) {
  return db as unknown as Kysely<Record<TableName, Partial<SyncedColumns> & { id: string }>>;
}

export function getOwnerColumn(table: TableName) {
  if (table === 'profiles') return 'id';
  return table === 'techniques' ? 'ownerId' : 'userId';
}
