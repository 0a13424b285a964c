import { rosterRoutes } from '@diario/core/api/roster';
import { allowStaff } from '../../access/roles';
import { allowRosterChange, allowRosterMerge } from '../../access/roster-access';
import { queryJsonRows } from '../../db/json-queries';
import type { Router } from '../../http/router';
import { approveMemberships } from '../memberships/changes';
import { getRosterEntry, insertRosterEntry, selectRosterEntries } from './entries';
import { mergeRosterEntry } from './merge';
import { saveStartingRank } from './starting-ranks';

const LOCK_ENTRY = { listOtherUserIds: ({ id }: { id: string }) => [id] };

export function registerRosterRoutes(router: Router): void {
  router.addRoute(rosterRoutes.list, allowStaff, ({ academyId }, { db }) =>
    queryJsonRows(db, selectRosterEntries(academyId)),
  );

  router.addWriteRoute(rosterRoutes.create, allowStaff, async (input, context) => {
    await insertRosterEntry(context, input);
    return getRosterEntry(context.db, input);
  });

  router.addWriteRoute(
    rosterRoutes.rename,
    allowRosterChange,
    async (input, { db, getDiary }) => {
      await getDiary(input.id).updateRow('profiles', input.id, { displayName: input.displayName });
      return getRosterEntry(db, input);
    },
    LOCK_ENTRY,
  );

  router.addWriteRoute(
    rosterRoutes.saveStartingRank,
    allowRosterChange,
    async (input, context) => {
      await saveStartingRank(context, input);
      return getRosterEntry(context.db, input);
    },
    LOCK_ENTRY,
  );

  router.addWriteRoute(
    rosterRoutes.merge,
    allowRosterMerge,
    async (input, context) => {
      const { grant: membership } = context;
      if (!membership) return {};
      await approveMemberships(context, { academyId: input.academyId, ids: [membership.id] });
      await mergeRosterEntry(context, input);
      return {};
    },
    { listOtherUserIds: ({ id, userId }) => [id, userId] },
  );
}
