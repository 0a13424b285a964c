import type { Visibility } from '@diario/core/api/fields';
import type { DiaryTransaction } from '../sync/diary-transaction';

type SourceKind = 'checkin' | 'technique';

/** A diary row that has a post for as long as it is visible to an academy. */
interface PostSource {
  id: string;
  visibility: Visibility;
  academyId: string | null;
}

export async function createSourcePost(
  { db, diary }: DiaryTransaction,
  kind: SourceKind,
  { id, visibility, academyId }: PostSource,
): Promise<void> {
  if (visibility !== 'academy' || !academyId) return;
  await db
    .insertInto('posts')
    .values({
      id: crypto.randomUUID(),
      academyId,
      authorId: diary.userId,
      kind,
      refId: id,
      createdAt: diary.savedAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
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
  }
}
