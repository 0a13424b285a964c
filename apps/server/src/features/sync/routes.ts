import { syncRoutes } from '@diario/core/api/sync';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { signGrading } from '../recovery/grading-signature';
import { cancelWrite } from './diary-transaction';
import { pullChanges } from './pull';

export function registerSyncRoutes(router: Router): void {
  router.addRoute(syncRoutes.pull, allowOwnData, async ({ cursor }, context) => {
    const page = await pullChanges(context.db, context.caller, cursor ?? undefined);
    page.rows.gradings = page.rows.gradings.map((grading) => signGrading(context, grading));
    return page;
  });

  router.addRoute(syncRoutes.cancelWrite, allowOwnData, async ({ key }, { db, caller, now }) => {
    await cancelWrite(db, { userId: caller.userId, now, idempotencyKey: key });
    return {};
  });
}
