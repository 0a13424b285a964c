import { classProgressRoutes, type OwnProgress } from '@diario/core/api/class-progress';
import { findRequirement } from '@diario/core/rules/class-progress';
import { sql } from 'kysely';
import { allowOwnAcademies, allowStaff } from '../../access/roles';
import { buildJsonArray, queryJson } from '../../db/json-queries';
import { enforceRowLimit } from '../../db/row-limits';
import type { Database } from '../../db/schema';
import type { CallerContext, Router } from '../../http/router';
import { getAcademyCalendar } from '../attendance/academy-calendar';
import { listDisciplineSpellings } from '../memberships/queries';
import { selectProgress, selectStudents } from './progress-sql';

function listRequirements(db: Database, academyId: string) {
  return db
    .selectFrom('belt_requirements')
    .select(['discipline', 'belt', 'classCount', 'monthCount'])
    .where('academyId', '=', academyId)
    .execute();
}

async function listOwnProgress(context: CallerContext, academyId: string): Promise<OwnProgress[]> {
  const { db, caller } = context;
  const calendar = await getAcademyCalendar(context, academyId);
  const progress = selectProgress(calendar, await listDisciplineSpellings(db, academyId));
  const { rows } = await sql<OwnProgress>`
    select member."academyId", academy.name as "academyName", progress.*
    from memberships member join academies academy on academy.id = member."academyId",
    lateral (${progress}) progress
    where member."academyId" = ${academyId} and member."userId" = ${caller.userId}`.execute(db);
  return rows;
}

export function registerClassProgressRoutes(router: Router): void {
  router.addRoute(classProgressRoutes.list, allowStaff, async ({ academyId }, context) => {
    const { db } = context;
    const calendar = await getAcademyCalendar(context, academyId);
    const progress = selectProgress(calendar, await listDisciplineSpellings(db, academyId));
    const requirements = await listRequirements(db, academyId);
    return queryJson(
      db,
      sql`json_build_object('items', ${buildJsonArray(selectStudents(calendar, progress))},
        'requirements', ${JSON.stringify(requirements)}::json, 'next', null)`,
    );
  });

  router.addRoute(classProgressRoutes.listOwn, allowOwnAcademies, async (_input, context) => {
    const items: OwnProgress[] = [];
    for (const academyId of context.grant) {
      items.push(...(await listOwnProgress(context, academyId)));
    }
    return { items, next: null };
  });

  router.addWriteRoute(classProgressRoutes.saveRequirement, allowStaff, async (input, { db }) => {
    const requirements = await listRequirements(db, input.academyId);
    const { discipline, belt } =
      findRequirement(requirements, input.discipline, input.belt) ?? input;
    const key = { academyId: input.academyId, discipline, belt };
    const counts = { classCount: input.classCount || null, monthCount: input.monthCount || null };
    if (counts.classCount || counts.monthCount) {
      await db
        .insertInto('belt_requirements')
        .values({ ...key, ...counts })
        .onConflict((conflict) =>
          conflict.columns(['academyId', 'discipline', 'belt']).doUpdateSet(counts),
        )
        .execute();
      await enforceRowLimit(
        db,
        'requirement_limit',
        sql`select from belt_requirements where "academyId" = ${input.academyId}`,
      );
    } else {
      await db
        .deleteFrom('belt_requirements')
        .where((where) => where.and(key))
        .execute();
    }
    return {};
  });
}
