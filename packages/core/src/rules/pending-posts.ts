import { checkInRoutes, type CheckIn } from '../api/check-ins';
import { postRoutes } from '../api/posts';
import type { InputOf, RouteId } from '../api/route';
import { techniqueRoutes, type Technique } from '../api/techniques';
import { getTargetId, isWriteTo, type QueuedWrite } from '../sync/queued-write';
import type { DiaryTables } from '../sync/tables';

/** What a queued write will put on a wall. For a check-in or a technique, `id` is the source's. */
export type PendingPost =
  | InputOf<typeof postRoutes.create>
  | (CheckIn & { kind: 'checkin' })
  | (Technique & { kind: 'technique' });

const SOURCE_ROUTE_IDS: RouteId[] = [checkInRoutes, techniqueRoutes].flatMap((routes) => [
  routes.create.id,
  routes.update.id,
]);

function findPendingPost(write: QueuedWrite, tables: DiaryTables): PendingPost | undefined {
  const { routeId, input } = write;
  if (isWriteTo(postRoutes.create, write)) return write.input;
  const setsAudience = 'visibility' in input || 'academyId' in input;
  if (!SOURCE_ROUTE_IDS.includes(routeId) || !setsAudience) return undefined;

  // The row, unlike the input, includes the writes queued after this one.
  const sourceId = getTargetId({ input }) ?? '';
  const checkIn = tables.checkins.get(sourceId);
  if (checkIn?.visibility === 'academy') return { ...checkIn, kind: 'checkin' };
  const technique = tables.techniques.get(sourceId);
  return technique?.visibility === 'academy' ? { ...technique, kind: 'technique' } : undefined;
}

/** The posts that `writes` will add to the wall of `academyId`, newest first. */
export function listPendingPosts(
  academyId: string,
  writes: readonly QueuedWrite[],
  tables: DiaryTables,
): PendingPost[] {
  const postsById = new Map<string, PendingPost>();
  for (const write of writes) {
    const post = findPendingPost(write, tables);
    if (post?.academyId === academyId) postsById.set(post.id, post);
  }
  return [...postsById.values()].reverse();
}
