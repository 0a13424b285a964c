import { sql } from 'kysely';
import { resetRateLimits } from '../../http/rate-limits';
import type { CallerContext, WriteContext } from '../../http/router';
import { releaseAllOwnerships } from '../academies/ownership';
import { deleteUploads } from '../imports/uploads';
import { queueUserDirectoryDeletion } from '../media/cleanup';
import { deleteCode } from './codes';
import { getEmailLimit, LIMITED_ACTIONS } from './limits';

/** The gradings that the caller confirmed, grouped by student. */
function listConfirmedGradings({ db, caller }: CallerContext) {
  return db
    .selectFrom('gradings')
    .select(['userId', sql<string[]>`array_agg(id)`.as('gradingIds')])
    .where('recordedBy', '=', caller.userId)
    .where('confirmed', '=', sql.lit(true))
    .groupBy('userId')
    .execute();
}

export async function listGradedUserIds(context: CallerContext): Promise<string[]> {
  return (await listConfirmedGradings(context)).map((student) => student.userId);
}

/** Foreign keys cascade from `users` to the account's rows, and deleting media deletes its files. */
export async function deleteAccount(context: WriteContext): Promise<void> {
  const { db, caller, getDiary } = context;
  await releaseAllOwnerships(db, caller.userId);
  for (const { userId, gradingIds } of await listConfirmedGradings(context)) {
    await getDiary(userId).updateRows('gradings', gradingIds, { recordedBy: null });
  }

  await queueUserDirectoryDeletion(db, caller.userId);
  const { email } = await db
    .deleteFrom('users')
    .where('id', '=', caller.userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await deleteUploads(context);
  if (!email) return;
  await deleteCode(context, email);
  await resetRateLimits(
    context,
    LIMITED_ACTIONS.map((action) => getEmailLimit(context, action, email)),
  );
}
