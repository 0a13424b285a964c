import { sql } from 'kysely';
import { listMemberUserIds } from '../memberships/queries';
import { withdrawWallSources } from '../memberships/wall-sources';
import type { DiaryTransaction } from '../sync/diary-transaction';

/** Call with the academy and its members' diaries locked. Members keep their diaries. */
export async function closeAcademy(transaction: DiaryTransaction, academyId: string) {
  const { db } = transaction;
  const userIds = await listMemberUserIds(db, academyId);
  await sql`
    delete from users where id in (
      select "userId" from memberships where "academyId" = ${academyId} and "isRoster")`.execute(
    db,
  );
  await db.deleteFrom('academies').where('id', '=', academyId).execute();
  // Last, because a post deleted before its academy sends a notification to every server.
  await withdrawWallSources(transaction, academyId, userIds);
}
