import { lessonRoutes } from '@diario/core/api/lessons';
import { isStaffRole } from '@diario/core/api/memberships';
import { isLocalDate } from '@diario/core/rules/dates';
import { useLocalSearchParams } from 'expo-router';
import { useAccount, useServices } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { useSessions } from '../timetable/use-classes';

/** The class named by the route's parameters. `session` is undefined unless the user teaches it. */
export function useLessonClass() {
  const { sessionId, localDate } = useLocalSearchParams<{ sessionId: string; localDate: string }>();
  const { diary } = useAccount();
  const { createId } = useServices();
  const reportOutcome = useOutcomeToast();
  const { sessions, query } = useSessions();
  const session = sessions.find(({ id, academy }) => id === sessionId && isStaffRole(academy.role));

  function addLesson(techniqueId: string) {
    const input = { id: createId(), sessionId, localDate, techniqueId };
    return reportOutcome(diary.saveWrite(lessonRoutes.create, input));
  }

  return { session: isLocalDate(localDate) ? session : undefined, localDate, query, addLesson };
}
