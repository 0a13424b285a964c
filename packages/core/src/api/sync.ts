import { object } from 'yup';
import type { CheckIn } from './check-ins';
import type { UserDiscipline } from './disciplines';
import { defineOptionalText, idField } from './fields';
import type { Grading } from './gradings';
import type { Media } from './media';
import type { TechniqueNote } from './notes';
import type { Profile } from './profile';
import { defineReply, defineRoute } from './route';
import type { Technique } from './techniques';

export interface RowByTable {
  profiles: Profile;
  disciplines: UserDiscipline;
  gradings: Grading;
  techniques: Technique;
  notes: TechniqueNote;
  media: Media;
  checkins: CheckIn;
}

export type TableName = keyof RowByTable;

/** A table comes after the tables that it references. */
export const TABLE_NAMES: readonly TableName[] = [
  'profiles',
  'disciplines',
  'gradings',
  'techniques',
  'notes',
  'media',
  'checkins',
];

/** A lost `media` row comes back with the upload of its file instead. */
export const RECOVERABLE_TABLE_NAMES = TABLE_NAMES.filter((table) => table !== 'media');

export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, getValue(table)]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

export interface PullPage {
  cursor: string;
  more: boolean;
  /** The cursor is not from this database's history, so the page starts from the beginning. */
  reset: boolean;
  rows: { [Table in TableName]: RowByTable[Table][] };
  deleted: Record<TableName, string[]>;
  /** The idempotency keys of the writes applied since the cursor. */
  applied: string[];
}

/** The error code of a write whose idempotency key was cancelled. */
export const CANCELLED_KEY_CODE = 'key_cancelled';

export const syncRoutes = {
  pull: defineRoute({
    id: 'GET /sync',
    schema: object({ cursor: defineOptionalText(200) }),
    reply: defineReply<PullPage>(),
  }),
  /** Unless the write with this idempotency key is already applied, it never will be. */
  cancelWrite: defineRoute({
    id: 'POST /sync/cancellations',
    schema: object({ key: idField.required() }),
    reply: defineReply(),
  }),
};
