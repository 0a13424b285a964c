import { healthRoute } from '@diario/core/api/health';
import { sql } from 'kysely';
import type { Router } from '../../http/router';

export function registerHealthRoutes(router: Router): void {
  router.addPublicRoute(healthRoute, async (_input, { db }) => {
    await sql`select 1`.execute(db);
    return { status: 'ok' } as const;
  });
}
