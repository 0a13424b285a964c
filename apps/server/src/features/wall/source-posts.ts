import type { Visibility } from '@diario/core/api/fields';
import type { LocalDate } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import type { DiaryTransaction } from '../sync/diary-transaction';
import { insertPost } from './posts';

type SourceKind = 'checkin' | 'technique';

/** A diary row that has a post for as long as it is visible to an academy. */
interface PostSource {
  id: string;
  visibility: Visibility;
  academyId: string | null;
  localDate?: LocalDate;
}

export async function createSourcePost(
  transaction: DiaryTransaction,
  kind: SourceKind,
  { id: refId, visibility, academyId, localDate }: PostSource,
): Promise<void> {
  if (visibility !== 'academy' || !academyId) return;
  await insertPost(transaction, { id: crypto.randomUUID(), academyId, kind, refId, localDate });
}

export async function deleteSourcePost(
  { db }: DiaryTransaction,
  kind: SourceKind,
  refId: string,
): Promise<void> {
  await db
    .deleteFrom('posts')
    .where((where) => where.and({ kind, refId }))
    .execute();
}

export async function updateSourcePost(
  transaction: DiaryTransaction,
  kind: SourceKind,
  before: PostSource,
  after: PostSource,
): Promise<void> {
  if (before.visibility !== after.visibility || before.academyId !== after.academyId) {
    await deleteSourcePost(transaction, kind, after.id);
    await createSourcePost(transaction, kind, after);
  } else if (after.visibility === 'academy') {
    // Runs even when the date is unchanged, because the update's trigger notifies the sockets.
    await transaction.db
      .updateTable('posts')
      .set({ localDate: after.localDate ?? sql.ref<LocalDate>('localDate') })
      .where((where) => where.and({ kind, refId: after.id }))
      .execute();
  }
}
