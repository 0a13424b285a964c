import { checkInRoutes, type CheckIn } from '@diario/core/api/check-ins';
import { buildCheckInTimes } from '@diario/core/rules/check-in-defaults';
import {
  assertBelowDailyLimit,
  assertWithinBackdateWindow,
} from '@diario/core/rules/check-in-limits';
import { toLocalDate } from '@diario/core/rules/dates';
import { pickChangedFields } from '../../data/changed-fields';
import { useAccount, useServices } from '../../data/contexts';
import { useSessions } from '../timetable/use-classes';
import type { CheckInValues } from './check-in-values';

/** Returns a function that queues a new check-in, or the fields that differ from `original`. */
export function useSaveCheckIn(original: CheckIn | undefined) {
  const { diary } = useAccount();
  const { clock, createId } = useServices();
  const { sessions } = useSessions();

  /** Throws when the date is outside the window or already has the most check-ins allowed. */
  function resolveTimes({ localDate, sessionId }: CheckInValues) {
    const now = clock.now();
    const checkIns = [...diary.view.getValue().tables.checkins.values()];
    assertWithinBackdateWindow(localDate, toLocalDate(now));
    assertBelowDailyLimit(checkIns.filter((checkIn) => checkIn.localDate === localDate).length);
    return buildCheckInTimes(
      localDate,
      sessions.find(({ id }) => id === sessionId)?.startTime,
      now,
    );
  }

  return async function saveCheckIn(values: CheckInValues): Promise<void> {
    if (!original) {
      await diary.saveWrite(checkInRoutes.create, {
        ...values,
        ...resolveTimes(values),
        id: createId(),
      });
      return;
    }
    const changes = pickChangedFields(original, values);
    // Saving a refused check-in sends it again, even with no change.
    const isRefused = diary.view.getValue().syncStates.get(original.id) === 'failed';
    if (Object.keys(changes).length === 0 && !isRefused) return;
    const times = changes.localDate ? resolveTimes(values) : {};
    await diary.saveWrite(checkInRoutes.update, { ...changes, ...times, id: original.id });
  };
}
