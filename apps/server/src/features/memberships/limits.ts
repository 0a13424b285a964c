import { sql } from 'kysely';
import { enforceRowLimit } from '../../db/row-limits';
import type { Database } from '../../db/schema';

export function enforceAcademyLimit(db: Database, userId: string): Promise<void> {
  return enforceRowLimit(
    db,
    'academy_limit',
    sql`select from memberships where "userId" = ${userId} and status <> 'removed'`,
  );
}

/** Archived roster entries count, since staff still get them in the list of members. */
export function enforceMemberLimit(db: Database, academyId: string): Promise<void> {
  return enforceRowLimit(
    db,
    'member_limit',
    sql`select from memberships
      where "academyId" = ${academyId} and (status <> 'removed' or "isRoster")`,
  );
}
