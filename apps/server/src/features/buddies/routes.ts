import { buddyRoutes } from '@diario/core/api/buddies';
import { sql } from 'kysely';
import { allowAddressee, allowFellowMembers, allowPairMembers } from '../../access/buddy-access';
import { allowOwnData } from '../../access/diary-access';
import { formatTimestamp, queryJsonList } from '../../db/json-queries';
import type { Router } from '../../http/router';
import { buildPersonJson } from '../profile/person-sql';
import { registerCopyRoutes } from './copy-routes';
import { answerRequest, createRequest } from './requests';

/** A declined request is pending for its requester and absent for its addressee. */
function selectBuddyItems(userId: string) {
  return sql`
    select to_json(item) from (
      select b.id, b."requesterId", b."addresseeId", ${formatTimestamp('b.createdAt')} as "createdAt",
        case b.status when 'declined' then 'pending' else b.status end as status,
        case b."requesterId" when ${userId} then ${buildPersonJson('b.addresseeId')}
          else ${buildPersonJson('b.requesterId')} end as person
      from buddies b
      where b."requesterId" = ${userId} or (b."addresseeId" = ${userId} and b.status <> 'declined')
    ) item
    order by item."createdAt", item.id`;
}

export function registerBuddyRoutes(router: Router): void {
  router.addRoute(buddyRoutes.list, allowOwnData, (_input, { db, caller }) =>
    queryJsonList(db, selectBuddyItems(caller.userId)),
  );

  router.addWriteRoute(buddyRoutes.create, allowFellowMembers, createRequest, {
    listOtherUserIds: ({ addresseeId }) => [addresseeId],
  });

  router.addWriteRoute(buddyRoutes.update, allowAddressee, ({ status }, context) =>
    answerRequest(context, context.grant, status),
  );

  router.addWriteRoute(buddyRoutes.remove, allowPairMembers, async (_input, context) => {
    const { db, grant: buddy } = context;
    if (buddy) await db.deleteFrom('buddies').where('id', '=', buddy.id).execute();
    return {};
  });

  registerCopyRoutes(router);
}
