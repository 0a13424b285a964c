import type { DiaryTransaction } from '../sync/diary-transaction';
import { deleteSourcePost } from '../wall/source-posts';

/** Deletes the notes and media first, because the foreign keys' cascade leaves no tombstones. */
export async function deleteTechnique(transaction: DiaryTransaction, id: string): Promise<void> {
  const { db, diary } = transaction;
  for (const table of ['notes', 'media'] as const) {
    const rows = await db.selectFrom(table).select('id').where('techniqueId', '=', id).execute();
    const rowIds = rows.map((row) => row.id);
    if (rowIds.length > 0) await diary.deleteRows(table, rowIds);
  }
  await diary.deleteRow('techniques', id);
  await deleteSourcePost(transaction, 'technique', id);
}
