import { sql } from 'kysely';
import type { Database } from '../../db/schema';

/** Replaces the `userId` of a merged roster entry with its member's. Other items are unchanged. */
export async function redirectMergedEntries<Item extends { userId: string }>(
  db: Database,
  items: readonly Item[],
): Promise<Item[]> {
  const { rows } = await sql<{ entryId: string; userId: string }>`
    select "entryId", "userId" from roster_merges
    where "entryId" = any(${items.map((item) => item.userId)})`.execute(db);
  const userIdsByEntryId = new Map(rows.map((row) => [row.entryId, row.userId]));
  return items.map((item) => ({
    ...item,
    userId: userIdsByEntryId.get(item.userId) ?? item.userId,
  }));
}

export async function resolveStudentId(db: Database, userId: string): Promise<string> {
  const [student] = await redirectMergedEntries(db, [{ userId }]);
  return student?.userId ?? userId;
}
