import { sessionRoutes, type Session } from '@diario/core/api/timetable';
import { addDays, getWeekStart } from '@diario/core/rules/dates';
import { JIU_JITSU, MUAY_THAI, type GroupName, type SampleContext } from './context';

export const GROUP_CLASSES = {
  morning: {
    discipline: JIU_JITSU,
    level: 'Todos os níveis',
    weekdays: [2, 4],
    startTime: '07:00',
    durationMin: 60,
  },
  children: {
    discipline: JIU_JITSU,
    level: 'Infantil',
    weekdays: [2, 4],
    startTime: '17:30',
    durationMin: 45,
  },
  evening: {
    discipline: JIU_JITSU,
    level: 'Adulto',
    weekdays: [1, 3, 4],
    startTime: '19:00',
    durationMin: 90,
  },
  muayThai: {
    discipline: MUAY_THAI,
    level: null,
    weekdays: [2, 5],
    startTime: '20:00',
    durationMin: 60,
  },
} satisfies Record<GroupName, object>;

export const NO_GI_CLASS = {
  discipline: JIU_JITSU,
  level: 'Sem kimono',
  weekdays: [6],
  startTime: '10:00',
  durationMin: 90,
};

/** Cancels next Monday's class, and adds a seminar on the Saturday after it. */
async function addExceptions({ owner, academyId, timeline }: SampleContext, sessions: Session[]) {
  const nextMonday = addDays(getWeekStart(timeline.getDate(0)), 7);
  for (const { id } of sessions.filter((session) => session.weekday === 1)) {
    await owner.callRoute(sessionRoutes.cancelDate, { id, date: nextMonday });
  }
  await owner.createItem(sessionRoutes.create, {
    academyId,
    date: addDays(nextMonday, 5),
    startTime: '14:00',
    durationMin: 180,
    discipline: JIU_JITSU,
    level: 'Seminário de meia-guarda',
  });
}

export async function addTimetable(context: SampleContext): Promise<Session[]> {
  const { owner, academyId, timeline } = context;
  const sessions: Session[] = [];
  for (const weeklyClass of [...Object.values(GROUP_CLASSES), NO_GI_CLASS]) {
    const ids = weeklyClass.weekdays.map(() => crypto.randomUUID());
    const input = { ...weeklyClass, academyId, ids };
    sessions.push(...(await owner.callRoute(sessionRoutes.createMany, input)).items);
  }
  timeline.scheduleOnDay(1, () => addExceptions(context, sessions));
  return sessions;
}
