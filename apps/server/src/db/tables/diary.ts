import type { RowByTable, TableName } from '@diario/core/api/sync';
import type { Generated, GeneratedAlways } from 'kysely';

type SyncedTables = { [Table in TableName]: RowByTable[Table] & { version: number } };

export interface DiaryTables extends SyncedTables {
  profiles: SyncedTables['profiles'] & { avatarHash: GeneratedAlways<string | null> };
  /** The counter row: the last version given out, and the stamp of the write that took it. */
  diaries: { userId: string; version: Generated<number>; stamp: Generated<string> };
  /** One row per transaction and diary, at the first version that the transaction took. */
  diary_writes: {
    userId: string;
    version: number;
    stamp: string;
    idempotencyKey: string | null;
    isCancelled: Generated<boolean>;
  };
  tombstones: { userId: string; id: string; table: TableName; version: number };
}
