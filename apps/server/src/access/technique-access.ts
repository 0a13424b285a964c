import { createConflictError, createForbiddenError } from '@diario/core/api/errors';
import type { Technique } from '@diario/core/api/techniques';
import { sql } from 'kysely';
import type { Database } from '../db/schema';
import { definePolicy } from './define-policy';
import { isActiveMember } from './roles';

type WallRequest = Partial<Pick<Technique, 'visibility' | 'academyId'>>;

/** Allows a write to the caller's own technique, unless it names an academy that is not theirs. */
export const allowTechniqueWrite = definePolicy(
  async ({ visibility, academyId }: WallRequest, { db, caller }) => {
    if (visibility === 'private' || !academyId) return;
    if (!(await isActiveMember(db, caller.userId, academyId))) {
      throw createForbiddenError('Você só pode compartilhar no mural da sua academia.');
    }
  },
);

/**
 * Throws 409 when the copy route has made copies of an earlier technique with this `id`. Those
 * copies would receive the files uploaded to the new one.
 */
export async function assertIdHasNoCopies(db: Database, id: string): Promise<void> {
  const { rows } = await sql`
    select from techniques
    where "copiedFromId" = ${id} and ("sentMediaIds" is not null or "savedFromWallAt" is not null)
    limit 1`.execute(db);
  if (rows.length > 0) throw createConflictError();
}
