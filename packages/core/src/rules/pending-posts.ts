import { checkInRoutes, type CheckIn } from '../api/check-ins';
import { gradingRoutes } from '../api/gradings';
import { lessonRoutes } from '../api/lessons';
import { postRoutes, type Post } from '../api/posts';
import type { InputOf, RouteId } from '../api/route';
import { techniqueRoutes, type Technique } from '../api/techniques';
import type { Session } from '../api/timetable';
import { listGradingInputs } from '../sync/overlays/gradings';
import { getTargetId, isWriteTo, type QueuedWrite } from '../sync/queued-write';
import type { DiaryTables } from '../sync/tables';

/** `userId` is absent from the author's own grading. */
type PendingGrading = InputOf<typeof gradingRoutes.create>;

/** For a check-in or a technique, `id` is the source's; for gradings, the first one's. */
type PostContent =
  | InputOf<typeof postRoutes.create>
  | (CheckIn & { kind: 'checkin' })
  | (Technique & { kind: 'technique'; lesson?: Post['lesson'] })
  | { kind: 'grading'; id: string; academyId: string; gradings: PendingGrading[] };

/** What the queued write with `writeKey` will put on a wall. */
export type PendingPost = PostContent & { writeKey: string };

const SOURCE_ROUTE_IDS: RouteId[] = [checkInRoutes, techniqueRoutes].flatMap((routes) => [
  routes.create.id,
  routes.update.id,
]);

/** The id of the check-in or technique whose audience `write` sets. */
function findSourceId(write: QueuedWrite): string | undefined {
  const setsAudience = 'visibility' in write.input || 'academyId' in write.input;
  return setsAudience && SOURCE_ROUTE_IDS.includes(write.routeId) ? getTargetId(write) : undefined;
}

/** The row, unlike a write's input, includes the writes queued later. */
function findSourcePost(sourceId: string, tables: DiaryTables): PostContent | undefined {
  const checkIn = tables.checkins.get(sourceId);
  if (checkIn?.visibility === 'academy') return { ...checkIn, kind: 'checkin' };
  const technique = tables.techniques.get(sourceId);
  return technique?.visibility === 'academy' ? { ...technique, kind: 'technique' } : undefined;
}

/** Like the server, it keeps the technique on the wall when one of `writes` removes the lesson. */
function findLessonPost(
  { id: lessonId, techniqueId, sessionId, localDate }: InputOf<typeof lessonRoutes.create>,
  writes: readonly QueuedWrite[],
  tables: DiaryTables,
  sessions: readonly Session[],
): PostContent | undefined {
  const technique = tables.techniques.get(techniqueId);
  const session = sessions.find(({ id }) => id === sessionId);
  if (!technique || !session) return undefined;
  const { academyId, startTime } = session;
  const isRemoved = writes.some(
    (write) => isWriteTo(lessonRoutes.remove, write) && write.input.id === lessonId,
  );
  const lesson = isRemoved ? null : { localDate, startTime };
  return { ...technique, kind: 'technique', academyId, lesson };
}

/** Undefined when one of `writes` deletes the grading. */
function applyGradingEdits(created: PendingGrading, writes: readonly QueuedWrite[]) {
  let grading = created;
  for (const write of writes.filter((queued) => getTargetId(queued) === created.id)) {
    if (isWriteTo(gradingRoutes.update, write)) grading = { ...grading, ...write.input };
    if (isWriteTo(gradingRoutes.remove, write)) return undefined;
  }
  return grading;
}

function findGradingPost(
  write: QueuedWrite,
  writes: readonly QueuedWrite[],
): PostContent | undefined {
  const gradings = listGradingInputs(write)
    .filter(({ postToWall }) => postToWall)
    .flatMap((grading) => applyGradingEdits(grading, writes) ?? []);
  const { id, academyId } = gradings[0] ?? {};
  return id && academyId ? { kind: 'grading', id, academyId, gradings } : undefined;
}

/** The posts that `writes` will add to the wall of `academyId`, newest first. */
export function listPendingPosts(
  academyId: string,
  writes: readonly QueuedWrite[],
  tables: DiaryTables,
  sessions: readonly Session[],
): PendingPost[] {
  function findWrittenPost(write: QueuedWrite): PostContent | undefined {
    if (isWriteTo(postRoutes.create, write)) return write.input;
    if (isWriteTo(lessonRoutes.create, write))
      return findLessonPost(write.input, writes, tables, sessions);
    return findGradingPost(write, writes);
  }

  const postsById = new Map<string, PendingPost>();
  for (const write of writes) {
    const sourceId = findSourceId(write);
    if (sourceId) postsById.delete(sourceId);
    const post = sourceId ? findSourcePost(sourceId, tables) : findWrittenPost(write);
    if (post) postsById.set(post.id, { ...post, writeKey: write.key });
  }
  return [...postsById.values()].filter((post) => post.academyId === academyId).reverse();
}

/** Whether `post` already shows what `pending` adds to the wall. */
export function isPublishedAs(pending: PendingPost, post: Post): boolean {
  if (pending.kind === 'grading') {
    return pending.gradings.some(({ id }) => post.gradings?.some((grading) => grading.id === id));
  }
  const lessonDate = (pending.kind === 'technique' && pending.lesson?.localDate) || '';
  const hasLesson = (post.lesson?.localDate ?? '') >= lessonDate;
  return hasLesson && [post.id, post.refId].includes(pending.id);
}
