import { academyRoutes } from '@diario/core/api/academies';
import { hasInviteCodeFormat } from '@diario/core/rules/invite-codes';
import {
  allowAcademyChange,
  allowAcademyClosure,
  canCloseAcademy,
} from '../../access/academy-access';
import { allowOwnData } from '../../access/diary-access';
import { allowSignedIn } from '../../access/roles';
import type { Router } from '../../http/router';
import { consumeAccountLimit } from '../accounts/limits';
import { transferOwnership } from '../memberships/changes';
import { listMemberUserIds } from '../memberships/queries';
import { closeAcademy } from './closure';
import {
  createAcademy,
  generateInviteCode,
  getAcademySummary,
  searchAcademies,
  updateAcademy,
} from './queries';

export function registerAcademyRoutes(router: Router): void {
  router.addWriteRoute(academyRoutes.create, allowOwnData, (input, context) =>
    createAcademy(context, input),
  );

  router.addRoute(academyRoutes.search, allowSignedIn, async ({ q = '', after = '0' }, context) => {
    const { db, caller } = context;
    if (hasInviteCodeFormat(q)) await consumeAccountLimit(context, 'inviteLookup', caller.userId);
    return searchAcademies(db, q, Number(after));
  });

  router.addRoute(academyRoutes.getByInviteCode, allowSignedIn, async ({ inviteCode }, context) => {
    await consumeAccountLimit(context, 'inviteLookup', context.caller.userId);
    return getAcademySummary(context.db, { inviteCode });
  });

  router.addWriteRoute(academyRoutes.update, allowAcademyChange, ({ id, ...changes }, { db }) =>
    updateAcademy(db, id, changes),
  );

  router.addWriteRoute(academyRoutes.renewInviteCode, allowAcademyChange, ({ id }, { db }) =>
    updateAcademy(db, id, { inviteCode: generateInviteCode() }),
  );

  router.addWriteRoute(
    academyRoutes.transfer,
    allowAcademyChange,
    async ({ id, userId }, context) => {
      await transferOwnership(context, id, userId);
      return {};
    },
    { listOtherUserIds: ({ userId }) => [userId] },
  );

  router.addWriteRoute(
    academyRoutes.close,
    allowAcademyClosure,
    async ({ id }, context) => {
      if (context.grant.academyExists) await closeAcademy(context, id);
      return {};
    },
    {
      // A request that the policy will refuse must not lock every member's diary first.
      listOtherUserIds: ({ id }, { db, caller }) =>
        canCloseAcademy(caller, id) ? listMemberUserIds(db, id) : [],
    },
  );
}
