import { createNotFoundError } from '@diario/core/api/errors';
import { definePolicy } from './define-policy';
import { requireStaff } from './roles';

/** Grants the id of the class's academy. */
export const allowLessonCreation = definePolicy(
  async ({ sessionId }: { sessionId: string }, { db, caller }) => {
    const session = await db
      .selectFrom('sessions')
      .select('academyId')
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Não encontramos essa aula.'));
    requireStaff(caller, session.academyId);
    return session.academyId;
  },
);

/** Grants the lesson, if it exists. */
export const allowLessonDeletion = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const lesson = await db.selectFrom('lessons').selectAll().where('id', '=', id).executeTakeFirst();
  if (lesson) requireStaff(caller, lesson.academyId);
  return lesson;
});
