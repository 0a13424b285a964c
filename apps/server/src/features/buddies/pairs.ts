import { sql } from 'kysely';
import type { Parameter } from '../../db/precompile-json-query';

/** Matches the row of `buddies` for two users, whichever of them asked. */
export function isPair(firstUserId: string, secondUserId: string) {
  return sql<boolean>`("requesterId", "addresseeId")
    in ((${firstUserId}, ${secondUserId}), (${secondUserId}, ${firstUserId}))`;
}

/** Selects the ids of the users connected to `userId`. */
export function selectBuddyIds(userId: Parameter<string>) {
  return sql`
    select "addresseeId" from buddies where "requesterId" = ${userId} and status = 'accepted'
    union all
    select "requesterId" from buddies where "addresseeId" = ${userId} and status = 'accepted'`;
}
