import type { Grading } from '@diario/core/api/gradings';
import { compareGradings } from '@diario/core/rules/belts';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';

export function findGrading(db: Database, id: string): Promise<Grading | undefined> {
  return db.selectFrom('gradings').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function isGradingDeleted(db: Database, id: string): Promise<boolean> {
  const { rows } = await sql`
    select from tombstones where id = ${id} and "table" = 'gradings'`.execute(db);
  return rows.length > 0;
}

/** The diary's counter tells how much its owner writes, so staff don't receive it. */
export function omitVersion({
  version,
  editTimes,
  ...grading
}: Grading & { version?: number }): Grading {
  return grading;
}

export async function listConfirmedGradings(
  db: Database,
  { academyId, userId }: { academyId: string; userId: string },
): Promise<Grading[]> {
  const gradings = await db
    .selectFrom('gradings')
    .selectAll()
    .where((where) => where.and({ academyId, userId, confirmed: true }))
    .execute();
  return gradings.map(omitVersion).sort(compareGradings).reverse();
}
