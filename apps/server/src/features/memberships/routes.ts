import { isStaffRole, membershipRoutes } from '@diario/core/api/memberships';
import {
  allowApprovals,
  allowAvatarViewers,
  allowMembershipChange,
  allowOwnOrMembers,
} from '../../access/academy-access';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { approveMemberships, changeMembership, requestMembership } from './changes';
import { listMembers, listOwnMemberships, listUserIds } from './queries';

export function registerMembershipRoutes(router: Router): void {
  router.addWriteRoute(membershipRoutes.request, allowOwnData, (input, context) =>
    requestMembership(context, input),
  );

  router.addRoute(
    membershipRoutes.list,
    allowOwnOrMembers,
    async ({ academyId }, { db, caller, grant: role }) =>
      academyId
        ? listMembers(db, academyId, isStaffRole(role))
        : { items: await listOwnMemberships(db, caller.userId), next: null },
  );

  // Locking a member's diary also advances its cursor, so their devices refetch at the next pull.
  router.addWriteRoute(
    membershipRoutes.update,
    allowMembershipChange,
    (changes, context) => changeMembership(context, context.grant, changes),
    { listOtherUserIds: ({ id }, { db }) => listUserIds(db, [id]) },
  );

  router.addWriteRoute(
    membershipRoutes.approveMany,
    allowApprovals,
    async (input, context) => ({ approvedCount: await approveMemberships(context, input) }),
    { listOtherUserIds: ({ ids }, { db }) => listUserIds(db, ids) },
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
