import { membershipRoutes } from '@diario/core/api/memberships';
import {
  allowApprovals,
  allowAvatarViewers,
  allowMembershipChange,
  allowMembershipList,
} from '../../access/academy-access';
import { allowOwnData } from '../../access/diary-access';
import { runWrite, type Router } from '../../http/router';
import { consumeAccountLimit } from '../accounts/limits';
import { approveMemberships, changeMembership, requestMembership } from './changes';
import { listMembers, listOwnMemberships, listMembershipUserIds } from './queries';

export function registerMembershipRoutes(router: Router): void {
  router.addRoute(membershipRoutes.request, allowOwnData, async (input, context) => {
    if (input.inviteCode) await consumeAccountLimit(context, 'inviteLookup', context.caller.userId);
    return runWrite(context, (transaction) => requestMembership(transaction, input));
  });

  router.addRoute(
    membershipRoutes.list,
    allowMembershipList,
    async ({ academyId }, { db, caller, grant: staffAcademyIds }) =>
      academyId
        ? listMembers(db, academyId, staffAcademyIds.includes(academyId))
        : { items: await listOwnMemberships(db, caller.userId, staffAcademyIds), next: null },
  );

  // Locking a member's diary also advances its cursor, so their devices refetch at the next pull.
  router.addWriteRoute(
    membershipRoutes.update,
    allowMembershipChange,
    (changes, context) => changeMembership(context, context.grant, changes),
    { listOtherUserIds: ({ id }, { db }) => listMembershipUserIds(db, [id]) },
  );

  router.addWriteRoute(
    membershipRoutes.approveMany,
    allowApprovals,
    async (input, context) => ({ approvedCount: await approveMemberships(context, input) }),
    { listOtherUserIds: ({ ids }, { db }) => listMembershipUserIds(db, ids) },
  );

  router.addRoute(membershipRoutes.getAvatar, allowAvatarViewers, async ({ userId }, { db }) => {
    const avatar = await db
      .selectFrom('profiles')
      .select(['avatarUrl', 'avatarHash'])
      .where('id', '=', userId)
      .executeTakeFirst();
    return avatar ?? { avatarUrl: null, avatarHash: null };
  });
}
