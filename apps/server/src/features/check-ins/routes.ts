import { buildCheckIn, buildCheckInChanges, checkInRoutes } from '@diario/core/api/check-ins';
import { resolveOccurredAt } from '@diario/core/rules/check-in-limits';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { createSourcePost, deleteSourcePost, updateSourcePost } from '../wall/source-posts';
import { resolveAcademyLink } from './academy-link';
import { shiftOccurredAt, validateCheckInDate } from './date-rules';
import { readRelatedData } from './related-data';

const LINK_FIELDS = ['academyId', 'sessionId', 'visibility'] as const;

export function registerCheckInRoutes(router: Router): void {
  router.addWriteRoute(checkInRoutes.create, allowOwnData, async (input, context) => {
    const { db, diary, caller, now } = context;
    const { recordedAt } = input;
    const requested = buildCheckIn(input, diary);
    const relatedData = await readRelatedData(db, requested);
    const occurredAt = validateCheckInDate({ ...requested, recordedAt }, relatedData, now);
    const link = resolveAcademyLink(requested, relatedData, caller);
    const checkIn = await diary.insertRow('checkins', { ...requested, ...link, occurredAt });
    await createSourcePost(context, 'checkin', checkIn);
    return checkIn;
  });

  router.addWriteRoute(checkInRoutes.update, allowOwnData, async (input, context) => {
    const { db, diary, caller, now } = context;
    const { recordedAt } = input;
    const stored = await diary.getRow('checkins', input.id);
    const changes = buildCheckInChanges(input);
    // The stored `sessionId` would otherwise link the check-in to its academy again.
    if (changes.academyId === null) changes.sessionId ??= null;
    const requested = { ...stored, ...changes };
    const relatedData = await readRelatedData(db, requested);

    if (requested.localDate !== stored.localDate) {
      requested.occurredAt =
        input.occurredAt ??
        shiftOccurredAt(stored, requested.localDate, recordedAt ?? diary.savedAt);
      changes.occurredAt = validateCheckInDate({ ...requested, recordedAt }, relatedData, now);
    } else if (requested.occurredAt !== stored.occurredAt) {
      const times = { ...requested, recordedAt };
      changes.occurredAt = resolveOccurredAt(times, now, { maxAgeMs: Infinity });
    }
    if (LINK_FIELDS.some((field) => requested[field] !== stored[field])) {
      Object.assign(changes, resolveAcademyLink(requested, relatedData, caller));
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
