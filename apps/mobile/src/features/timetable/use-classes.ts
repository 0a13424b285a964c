import { sessionRoutes, type Session } from '@diario/core/api/timetable';
import type { LocalDate } from '@diario/core/rules/dates';
import { listClassesOn, type ScheduledClass } from '@diario/core/rules/timetable';
import { useMemo } from 'react';
import { useQuery } from '../../data/use-query';
import { useMyAcademies, type MyAcademy } from '../academies/use-my-academies';

export type AcademySession = Session & { academy: MyAcademy };

export type AcademyClass = AcademySession & ScheduledClass;

/** The timetables of all the user's academies, from one query that is kept for offline use. */
export function useSessions(refreshIntervalMs?: number) {
  const { academies } = useMyAcademies();
  const query = useQuery(sessionRoutes.list, academies.length > 0 ? {} : null, {
    refreshIntervalMs,
    ignoresSync: true,
  });
  const items = query.data?.items;
  const sessions = useMemo<AcademySession[]>(
    () =>
      (items ?? []).flatMap((session) => {
        const academy = academies.find(({ id }) => id === session.academyId);
        return academy ? { ...session, academy } : [];
      }),
    [items, academies],
  );
  return { sessions, query };
}

/** The classes on `date`, by start time, except cancelled ones. */
export function listActiveClassesOn(sessions: AcademySession[], date: LocalDate): AcademyClass[] {
  return listClassesOn(sessions, date).filter(({ isCancelled }) => !isCancelled);
}

/** The active classes of all the user's academies on `date`. */
export function useClassesOn(date: LocalDate): AcademyClass[] {
  const { sessions } = useSessions();
  return useMemo(() => listActiveClassesOn(sessions, date), [sessions, date]);
}

export function useAcademyClassesOn(academyId: string, date: LocalDate): AcademyClass[] {
  return useClassesOn(date).filter((academyClass) => academyClass.academyId === academyId);
}
