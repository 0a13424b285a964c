import { definePolicy } from './define-policy';
import { requireStaff } from './roles';
import { getSession } from './timetable-access';

/** Grants the id of the class's academy. */
export const allowLessonCreation = definePolicy(
  async ({ sessionId }: { sessionId: string }, { db, caller }) => {
    const session = await getSession(db, { id: sessionId });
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
