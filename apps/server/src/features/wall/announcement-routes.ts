import { announcementRoutes } from '@diario/core/api/announcements';
import { addDays, getWorldDateRange } from '@diario/core/rules/dates';
import { sql } from 'kysely';
import { allowOwnAcademies } from '../../access/roles';
import { queryJsonList } from '../../db/json-queries';
import type { Router } from '../../http/router';
import { POST_PAGE_SIZE } from './post-pages';
import { buildPostJson } from './post-sql';

/** Keeps an academy's whole history from greeting a new or returning member. */
const MAX_UNREAD_AGE_DAYS = 30;

export function registerAnnouncementRoutes(router: Router): void {
  router.addRoute(announcementRoutes.listUnread, allowOwnAcademies, (_input, context) => {
    const { db, caller, now, grant: academyIds } = context;
    const oldestDate = addDays(getWorldDateRange(now).from, -MAX_UNREAD_AGE_DAYS);
    // The subqueries hide the values from the planner, which would otherwise plan every execution.
    return queryJsonList(
      db,
      sql`select ${buildPostJson(caller.userId)} from posts p
        where p."academyId" = any(array(select unnest(${academyIds}::uuid[])))
          and p."localDate" >= (select ${oldestDate}::date)
          and p.kind = 'announcement' and p."authorId" <> ${caller.userId}
          and not exists (
            select from announcement_reads where "postId" = p.id and "userId" = ${caller.userId})
        order by p."localDate" desc, p.sequence desc limit ${sql.lit(POST_PAGE_SIZE)}`,
    );
  });

  // Succeeds for a deleted post too, so that a queued read is never shown as refused.
  router.addWriteRoute(announcementRoutes.markRead, allowOwnAcademies, async (input, context) => {
    const { db, caller, grant: academyIds } = context;
    await sql`
      insert into announcement_reads ("postId", "userId")
      select id, ${caller.userId} from posts
      where id = ${input.postId} and kind = 'announcement' and "academyId" = any(${academyIds})
      on conflict do nothing`.execute(db);
    return {};
  });
}
