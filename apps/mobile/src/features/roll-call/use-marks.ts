import { markRoutes, type Mark } from '@diario/core/api/marks';
import type { Person } from '@diario/core/api/profile';
import type { Page } from '@diario/core/api/route';
import type { ScheduledClass } from '@diario/core/rules/timetable';
import { applyMarkWrite } from '@diario/core/sync/overlays/marks';
import type { QueuedWrite } from '@diario/core/sync/queued-write';
import { useCallback, useMemo } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { useQuery } from '../../data/use-query';

/** Short enough for two instructors to see each other's marks during one roll call. */
const POLL_INTERVAL_MS = 4_000;

const NO_MARKS: Page<Mark> = { items: [], next: null };

export type NamedStudent = Pick<Person, 'userId' | 'displayName'>;

/** Who is present in a class. Marks can be queued even when none were ever fetched. */
export function useMarks({ id: sessionId, academyId, localDate }: ScheduledClass) {
  const { diary } = useAccount();
  const { createId } = useServices();
  const applyWrite = useCallback(
    (page: Page<Mark>, write: QueuedWrite) => applyMarkWrite(page, write, localDate),
    [localDate],
  );
  const refreshIntervalMs = useFocusedInterval(POLL_INTERVAL_MS);
  const { data = NO_MARKS } = useQuery(
    markRoutes.list,
    { academyId, localDate },
    { applyWrite, refreshIntervalMs, ignoresSync: true, initialReply: NO_MARKS },
  );

  const presentUserIds = useMemo(() => {
    const marks = data.items.filter((mark) => mark.sessionId === sessionId);
    return new Set(marks.map((mark) => mark.userId));
  }, [data, sessionId]);

  const savePresence = useCallback(
    ({ userId, displayName: subject }: NamedStudent, isPresent: boolean) => {
      const key = { sessionId, localDate, userId };
      return isPresent
        ? diary.saveWrite(markRoutes.create, { ...key, academyId, id: createId() }, { subject })
        : diary.saveWrite(markRoutes.remove, key, { subject });
    },
    [diary, createId, academyId, sessionId, localDate],
  );
  return { presentUserIds, savePresence };
}
