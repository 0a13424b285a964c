import { buildCheckIn, type CheckIn } from '@diario/core/api/check-ins';
import { buildDiscipline } from '@diario/core/api/disciplines';
import { buildGrading } from '@diario/core/api/gradings';
import { buildNote } from '@diario/core/api/notes';
import { buildProfile } from '@diario/core/api/profile';
import { recoveryRoutes } from '@diario/core/api/recovery';
import type { Empty, Route } from '@diario/core/api/route';
import { buildTechnique, type Technique } from '@diario/core/api/techniques';
import { clampToNow } from '@diario/core/rules/dates';
import { allowOwnData } from '../../access/diary-access';
import { isActiveMember } from '../../access/roles';
import { runWrite, type Router, type WriteContext } from '../../http/router';
import { findDisciplineByName, recomputeCurrentBelts } from '../belts/current-belts';
import { resolveAcademyLink } from '../check-ins/academy-link';
import { validateCheckInDate } from '../check-ins/date-rules';
import { readRelatedData } from '../check-ins/related-data';
import { validateGradingDate } from '../gradings/routes';
import { normalizeAvatarField } from '../profile/avatar';
import { deleteTechnique } from '../techniques/delete-technique';
import { createSourcePost, deleteSourcePost, updateSourcePost } from '../wall/source-posts';
import { hasValidSignature } from './grading-signature';
import { mergeRow, type RowChange } from './merge-row';

async function recoverSourcePost(
  context: WriteContext,
  kind: 'checkin' | 'technique',
  change?: RowChange<CheckIn | Technique>,
): Promise<void> {
  if (change?.before) await updateSourcePost(context, kind, change.before, change.after);
  else if (change) await createSourcePost(context, kind, change.after);
}

export function registerRecoveryRoutes(router: Router): void {
  function addRecoveryRoute<Input extends object>(
    route: Route<Input, Empty>,
    recover: (input: NoInfer<Input>, context: WriteContext) => Promise<void>,
  ): void {
    router.addWriteRoute(route, allowOwnData, async (input, context) => {
      await recover(input, context);
      return {};
    });
  }

  // Re-encodes the photo before it takes the diary's lock.
  router.addRoute(recoveryRoutes.profiles, allowOwnData, async ({ id, ...input }, context) => {
    const fields = await normalizeAvatarField(input);
    await runWrite(context, ({ diary }) => {
      const createdAt = clampToNow(fields.createdAt, diary.savedAt);
      return mergeRow(diary, 'profiles', { ...buildProfile(fields, diary), createdAt });
    });
    return {};
  });

  addRecoveryRoute(recoveryRoutes.disciplines, async (input, { diary }) => {
    const duplicate = await findDisciplineByName(diary, input.discipline);
    if (duplicate && duplicate.id !== input.id) return;
    const createdAt = clampToNow(input.createdAt, diary.savedAt);
    await mergeRow(diary, 'disciplines', { ...buildDiscipline(input, diary), ...input, createdAt });
    await recomputeCurrentBelts(diary);
  });

  addRecoveryRoute(recoveryRoutes.gradings, async (input, context) => {
    const { diary } = context;
    const { academyId = null, recordedBy = null, editTimes, signature } = input;
    const unconfirmed = { ...buildGrading(input, diary), editTimes };
    const confirmed = { ...unconfirmed, confirmed: true, academyId, recordedBy };
    await validateGradingDate(context, input.date);
    if (hasValidSignature(context, confirmed, signature)) {
      await mergeRow(diary, 'gradings', confirmed);
    } else if (!(await diary.findRow('gradings', input.id))?.confirmed) {
      await mergeRow(diary, 'gradings', unconfirmed);
    }
    await recomputeCurrentBelts(diary);
  });

  addRecoveryRoute(recoveryRoutes.techniques, async (input, context) => {
    const { db, diary } = context;
    const copy = buildTechnique(input, diary);
    const change = await mergeRow(diary, 'techniques', copy, async ({ visibility, academyId }) => {
      const isShared =
        visibility === 'academy' &&
        academyId &&
        (await isActiveMember(db, diary.userId, academyId));
      return isShared ? {} : { visibility: 'private' as const, academyId: null };
    });
    await recoverSourcePost(context, 'technique', change);
  });

  addRecoveryRoute(recoveryRoutes.notes, async (input, { diary }) => {
    if (await diary.hasTombstone('techniques', input.techniqueId)) return;
    await diary.getRow('techniques', input.techniqueId);
    await mergeRow(diary, 'notes', buildNote(input, diary));
  });

  addRecoveryRoute(recoveryRoutes.checkins, async (input, context) => {
    const { db, diary, caller, now } = context;
    const change = await mergeRow(diary, 'checkins', buildCheckIn(input, diary), async (row) => {
      const relatedData = await readRelatedData(db, row);
      return {
        ...resolveAcademyLink(row, relatedData, caller),
        // Measured from the check-in itself, the date window accepts any age.
        occurredAt: validateCheckInDate({ ...row, recordedAt: row.occurredAt }, relatedData, now),
      };
    });
    await recoverSourcePost(context, 'checkin', change);
  });

  addRecoveryRoute(recoveryRoutes.tombstones, async ({ table, id }, context) => {
    const { diary } = context;
    if (!(await diary.findRow(table, id))) return diary.insertTombstone(table, id);
    if (table === 'techniques') return deleteTechnique(context, id);
    await diary.deleteRow(table, id);
    if (table === 'checkins') await deleteSourcePost(context, 'checkin', id);
    if (table === 'gradings') await recomputeCurrentBelts(diary);
  });
}
