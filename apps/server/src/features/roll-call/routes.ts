import { markRoutes } from '@diario/core/api/marks';
import { addDays, assertNotInFuture, getWorldDateRange } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import { allowOwnAcademies, allowStaff } from '../../access/roles';
import { allowMarkCreation, allowMarkDeletion } from '../../access/roll-call-access';
import type { Router } from '../../http/router';
import { getAcademyCalendar } from '../attendance/academy-calendar';

const OWN_MARK_WINDOW_DAYS = 30;

const MARK_COLUMNS = ['marks.id', 'marks.academyId', 'sessionId', 'localDate', 'userId'] as const;

// The lock orders a mark against a merge of the same roster entry. It also advances the student's
// sync cursor, which makes their device refetch its marks.
const LOCK_STUDENT = { listOtherUserIds: ({ userId }: { userId: string }) => [userId] };

export function registerRollCallRoutes(router: Router): void {
  router.addRoute(markRoutes.list, allowStaff, async ({ academyId, localDate }, { db }) => {
    const items = await db
      .selectFrom('marks')
      .select(MARK_COLUMNS)
      .where((where) => where.and({ academyId, localDate }))
      .execute();
    return { items, next: null };
  });

  router.addRoute(markRoutes.listOwn, allowOwnAcademies, async (_input, context) => {
    const { db, caller, now, grant: academyIds } = context;
    const items = await db
      .selectFrom('marks')
      .innerJoin('sessions', 'sessions.id', 'marks.sessionId')
      .select([...MARK_COLUMNS, 'marks.discipline', 'startTime', 'durationMin', 'level'])
      .where('userId', '=', caller.userId)
      .where('marks.academyId', '=', sql<string>`any(${academyIds})`)
      .where('localDate', '>=', addDays(getWorldDateRange(now).from, -OWN_MARK_WINDOW_DAYS))
      .orderBy('localDate', 'desc')
      .orderBy('startTime', 'desc')
      .execute();
    return { items, next: null };
  });

  router.addWriteRoute(
    markRoutes.create,
    allowMarkCreation,
    async (input, context) => {
      const { db, grant } = context;
      const { today } = await getAcademyCalendar(context, input.academyId);
      assertNotInFuture(input.localDate, today, 'localDate');
      // The update changes nothing: it makes the statement return the existing mark.
      return db
        .insertInto('marks')
        .values({ ...input, ...grant })
        .onConflict((conflict) =>
          conflict
            .columns(['sessionId', 'localDate', 'userId'])
            .doUpdateSet({ academyId: input.academyId }),
        )
        .returning(MARK_COLUMNS)
        .executeTakeFirstOrThrow();
    },
    LOCK_STUDENT,
  );

  router.addWriteRoute(
    markRoutes.remove,
    allowMarkDeletion,
    async (input, { db, grant }) => {
      await db
        .deleteFrom('marks')
        .where((where) => where.and({ ...input, ...grant }))
        .execute();
      return {};
    },
    LOCK_STUDENT,
  );
}
