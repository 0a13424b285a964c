import { createRuleError } from '@diario/core/api/errors';
import { sessionRoutes, type Session } from '@diario/core/api/timetable';
import {
  countDaysBetween,
  getWeekday,
  getWorldDateRange,
  type LocalDate,
} from '@diario/core/rules/dates';
import { isScheduledOn } from '@diario/core/rules/timetable';
import { allowStaff } from '../../access/roles';
import { allowSessionChange, allowSessionList } from '../../access/timetable-access';
import type { Router } from '../../http/router';
import { insertSession, listSessions, updateSession } from './queries';

const MAX_CANCELLATION_DISTANCE_DAYS = 366;

function resolveWeekday({ date, weekday }: Partial<Session>): number {
  if (date) return getWeekday(date);
  if (!weekday) throw createRuleError('invalid', 'Escolha o dia da semana ou a data.', 'weekday');
  return weekday;
}

function validateCancellation(session: Session, date: LocalDate, now: Date): void {
  if (!isScheduledOn(session, date)) {
    throw createRuleError('not_scheduled', 'Essa aula não acontece nessa data.', 'date');
  }
  const distanceInDays = Math.abs(countDaysBetween(getWorldDateRange(now).from, date));
  if (distanceInDays > MAX_CANCELLATION_DISTANCE_DAYS) {
    throw createRuleError('out_of_range', 'Escolha uma data a até um ano de hoje.', 'date');
  }
}

export function registerTimetableRoutes(router: Router): void {
  router.addRoute(sessionRoutes.list, allowSessionList, async (_input, context) => ({
    items: await listSessions(context, context.grant),
    next: null,
  }));

  router.addWriteRoute(sessionRoutes.create, allowStaff, ({ academyId, ...fields }, context) =>
    insertSession(context, academyId, { ...fields, weekday: resolveWeekday(fields) }),
  );

  router.addWriteRoute(sessionRoutes.createMany, allowStaff, async (input, context) => {
    const { academyId, ids, weekdays, ...details } = input;
    const uniqueIds = [...new Set(ids)];
    const items = [];
    for (const [index, weekday] of weekdays.entries()) {
      const id = uniqueIds[index];
      if (!id) throw createRuleError('invalid', 'Envie um identificador para cada dia.', 'ids');
      items.push(await insertSession(context, academyId, { ...details, id, weekday }));
    }
    return { items, next: null };
  });

  router.addWriteRoute(
    sessionRoutes.update,
    allowSessionChange,
    ({ id, ...changes }, { db, grant: stored }) => {
      const edited = { ...stored, ...changes };
      const schedule = { date: edited.date, weekday: resolveWeekday(edited) };
      const cancelledDates = stored.cancelledDates.filter((date) => isScheduledOn(schedule, date));
      return updateSession(db, id, { ...changes, ...schedule, cancelledDates });
    },
  );

  router.addWriteRoute(sessionRoutes.remove, allowSessionChange, async ({ id }, context) => {
    const deletedAt = context.grant.deletedAt ?? context.now.toISOString();
    await context.db.updateTable('sessions').set({ deletedAt }).where('id', '=', id).execute();
    return {};
  });

  router.addWriteRoute(
    sessionRoutes.cancelDate,
    allowSessionChange,
    ({ id, date }, { db, now, grant: stored }) => {
      validateCancellation(stored, date, now);
      const cancelledDates = [...new Set([...stored.cancelledDates, date])].sort();
      return updateSession(db, id, { cancelledDates });
    },
  );

  router.addWriteRoute(
    sessionRoutes.restoreDate,
    allowSessionChange,
    ({ id, date }, { db, grant: stored }) => {
      const cancelledDates = stored.cancelledDates.filter((other) => other !== date);
      return updateSession(db, id, { cancelledDates });
    },
  );
}
