import {
  createDeletedError,
  createForbiddenError,
  createNotFoundError,
} from '@diario/core/api/errors';
import { sql } from 'kysely';
import type { Database } from '../db/schema';
import { definePolicy } from './define-policy';

export const allowTechniqueOwner = definePolicy(
  async ({ techniqueId }: { techniqueId: string }, { db, caller }) => {
    const { rows } = await sql<{ ownerId: string | null; isDeleted: boolean }>`
      select (select "ownerId" from techniques where id = ${techniqueId}),
        exists (select from tombstones where "userId" = ${caller.userId} and id = ${techniqueId})
          as "isDeleted"`.execute(db);
    const [technique] = rows;
    if (!technique?.ownerId)
      throw technique?.isDeleted ? createDeletedError() : createNotFoundError();
    if (technique.ownerId !== caller.userId) {
      throw createForbiddenError('Só quem registrou a técnica pode anexar mídias a ela.');
    }
  },
);

/**
 * A file is visible to its owner, and to the active members of an academy whose wall shows its
 * technique. Anyone else gets the same 404 as for a path that does not exist.
 */
export async function requireMediaViewer(db: Database, userId: string, path: string) {
  const { rows } = await sql`
    select from media
    where ("storagePath" = ${path} or "thumbnailPath" = ${path})
      and ("userId" = ${userId} or exists (
        select from posts join memberships using ("academyId")
        where posts."refId" = media."techniqueId" and posts.kind = 'technique'
          and memberships."userId" = ${userId} and memberships.status = 'active'))`.execute(db);
  if (rows.length === 0) throw createNotFoundError('Essa mídia não está mais disponível.');
}

export const allowMediaViewers = definePolicy(({ path }: { path: string }, { db, caller }) =>
  requireMediaViewer(db, caller.userId, path),
);
