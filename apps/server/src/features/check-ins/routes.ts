import { buildCheckIn, buildCheckInChanges, checkInRoutes } from '@diario/core/api/check-ins';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { createSourcePost, deleteSourcePost, updateSourcePost } from '../wall/source-posts';
import { resolveAcademyLink } from './academy-link';
import { shiftOccurredAt, validateCheckInDate } from './date-rules';

const DATE_FIELDS = ['localDate', 'occurredAt'] as const;
const LINK_FIELDS = ['academyId', 'sessionId', 'visibility'] as const;

export function registerCheckInRoutes(router: Router): void {
  router.addWriteRoute(checkInRoutes.create, allowOwnData, async (input, context) => {
    const { db, diary } = context;
    const requested = buildCheckIn(input, diary);
    const occurredAt = await validateCheckInDate(context, requested, input.recordedAt);
    const link = await resolveAcademyLink(db, requested);
    const checkIn = await diary.insertRow('checkins', { ...requested, ...link, occurredAt });
    await createSourcePost(context, 'checkin', checkIn);
    return checkIn;
  });

  router.addWriteRoute(checkInRoutes.update, allowOwnData, async (input, context) => {
    const { db, diary } = context;
    const stored = await diary.getRow('checkins', input.id);
    const changes = buildCheckInChanges(input);
    const requested = { ...stored, ...changes };

    if (DATE_FIELDS.some((field) => requested[field] !== stored[field])) {
      requested.occurredAt =
        input.occurredAt ??
        shiftOccurredAt(stored, requested.localDate, input.recordedAt ?? diary.savedAt);
      changes.occurredAt = await validateCheckInDate(context, requested, input.recordedAt);
    }
    if (LINK_FIELDS.some((field) => requested[field] !== stored[field])) {
      Object.assign(changes, await resolveAcademyLink(db, requested));
    }

    const checkIn = await diary.updateRow('checkins', input.id, changes);
    await updateSourcePost(context, 'checkin', stored, checkIn);
    return checkIn;
  });

  router.addWriteRoute(checkInRoutes.remove, allowOwnData, async ({ id }, context) => {
    await context.diary.deleteRow('checkins', id);
    await deleteSourcePost(context, 'checkin', id);
    return {};
  });
}
