import type { Database } from '../../db/schema';

/** Whether `userId` is active in one of `academyIds`, and is not a roster entry. */
export async function isAccountMember(
  db: Database,
  userId: string,
  academyIds: readonly string[],
): Promise<boolean> {
  const memberships = await db
    .selectFrom('memberships')
    .select('academyId')
    .where((where) => where.and({ userId, status: 'active', isRoster: false }))
    .execute();
  return memberships.some(({ academyId }) => academyIds.includes(academyId));
}
