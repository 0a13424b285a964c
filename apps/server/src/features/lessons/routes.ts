import { lessonRoutes } from '@diario/core/api/lessons';
import { sql } from 'kysely';
import { allowLessonCreation, allowLessonDeletion } from '../../access/lesson-access';
import { allowOwnAcademies } from '../../access/roles';
import { queryJsonList } from '../../db/json-queries';
import { enforceRowLimit } from '../../db/row-limits';
import type { Router } from '../../http/router';
import type { DiaryTransaction } from '../sync/diary-transaction';
import { buildPostJson, isPostVisible } from '../wall/post-sql';
import { getWallDate } from '../wall/posts';
import { updateSourcePost } from '../wall/source-posts';

/** Returns the post's id. A post that exists moves to the top of the wall, with its comments. */
async function postTechnique(
  transaction: DiaryTransaction,
  techniqueId: string,
  academyId: string,
): Promise<string> {
  const { db, diary } = transaction;
  const stored = await diary.getRow('techniques', techniqueId);
  const shared = await diary.updateRow('techniques', techniqueId, {
    visibility: 'academy',
    academyId,
  });
  await updateSourcePost(transaction, 'technique', stored, shared);
  const localDate = await getWallDate(transaction, academyId);
  const post = await db
    .updateTable('posts')
    .set({ sequence: sql`default`, localDate, createdAt: diary.savedAt })
    .where((where) => where.and({ kind: 'technique', refId: techniqueId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return post.id;
}

export function registerLessonRoutes(router: Router): void {
  router.addRoute(lessonRoutes.list, allowOwnAcademies, ({ localDate }, context) => {
    const { db, caller, grant: academyIds } = context;
    return queryJsonList(
      db,
      sql`select to_json(item) from (
        select l.*, ${buildPostJson(caller.userId)} as post
        from lessons l join posts p on p.id = l."postId"
        where l."academyId" = any(${academyIds}) and l."localDate" = ${localDate}
          and ${isPostVisible(caller.userId)}
        order by p.sequence
      ) item`,
    );
  });

  router.addWriteRoute(lessonRoutes.create, allowLessonCreation, async (input, context) => {
    const { db, grant: academyId } = context;
    const { techniqueId, ...lesson } = input;
    const postId = await postTechnique(context, techniqueId, academyId);
    const stored = await db
      .insertInto('lessons')
      .values({ ...lesson, academyId, postId })
      .onConflict((conflict) =>
        // Unlike "do nothing", an update returns the stored row.
        conflict.columns(['postId', 'localDate', 'sessionId']).doUpdateSet({ academyId }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await enforceRowLimit(
      db,
      'lesson_limit',
      sql`select from lessons where "academyId" = ${academyId} and "localDate" = ${input.localDate}`,
    );
    return stored;
  });

  router.addWriteRoute(lessonRoutes.remove, allowLessonDeletion, async (_input, context) => {
    const { db, grant: lesson } = context;
    if (!lesson) return {};
    // A create locks the post and then the lesson. The deletion's trigger would reverse that order.
    await sql`select from posts where id = ${lesson.postId} for no key update`.execute(db);
    await db.deleteFrom('lessons').where('id', '=', lesson.id).execute();
    return {};
  });
}
