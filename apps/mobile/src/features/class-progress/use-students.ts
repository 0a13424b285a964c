import { classProgressRoutes, type ClassProgress } from '@diario/core/api/class-progress';
import { getStanding, type Standing } from '@diario/core/rules/class-progress';
import { sortByDisplayName } from '@diario/core/rules/people';
import { applyStudentWrite } from '@diario/core/sync/overlays/class-progress';
import type { QueuedWrite } from '@diario/core/sync/queued-write';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../../data/contexts';
import { useQuery } from '../../data/use-query';

/** The academy's active members with their progress. Staff only. */
export function useStudents(academyId: string, { isPaused = false } = {}) {
  const applyWrite = useCallback(
    (reply: ClassProgress, write: QueuedWrite, queuedWrites: readonly QueuedWrite[]) =>
      applyStudentWrite(reply, write, { academyId, queuedWrites }),
    [academyId],
  );
  return useQuery(classProgressRoutes.list, { academyId }, { applyWrite, isPaused });
}

/** Everyone but the user, by name, with their standing in `discipline`. */
export function useStandings(students: ClassProgress | undefined, discipline: string): Standing[] {
  const { userId } = useAccount();
  return useMemo(() => {
    if (!students) return [];
    return sortByDisplayName(students.items)
      .filter((student) => student.userId !== userId)
      .map((student) => getStanding(student, discipline, students.requirements));
  }, [students, discipline, userId]);
}
