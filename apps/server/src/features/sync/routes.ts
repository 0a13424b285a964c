import { syncRoutes } from '@diario/core/api/sync';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { pullChanges } from './pull';

export function registerSyncRoutes(router: Router): void {
  router.addRoute(syncRoutes.pull, allowOwnData, ({ cursor }, { db, caller }) =>
    pullChanges(db, caller, cursor ?? undefined),
  );
}
