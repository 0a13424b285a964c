import { buildProfile, profileRoutes } from '@diario/core/api/profile';
import type { InputOf } from '@diario/core/api/route';
import { allowOwnData } from '../../access/diary-access';
import { runWrite, type CallerContext, type Router } from '../../http/router';
import type { LockedDiary } from '../sync/locked-diary';
import { normalizeAvatarField } from './avatar';

type ProfileFields = InputOf<typeof profileRoutes.update>;

/** Creates a missing profile when `fields` has the required ones, and otherwise throws a 404. */
async function storeProfile(diary: LockedDiary, fields: ProfileFields) {
  const { displayName, weeklyGoal } = fields;
  if (displayName && weeklyGoal && !(await diary.findRow('profiles', diary.userId))) {
    return diary.insertRow('profiles', buildProfile({ ...fields, displayName, weeklyGoal }, diary));
  }
  return diary.updateRow('profiles', diary.userId, fields);
}

/** Re-encodes the photo before it takes the diary's lock. */
async function saveProfile(input: ProfileFields, context: CallerContext) {
  const fields = await normalizeAvatarField(input);
  return runWrite(context, ({ diary }) => storeProfile(diary, fields));
}

export function registerProfileRoutes(router: Router): void {
  router.addRoute(profileRoutes.save, allowOwnData, saveProfile);
  router.addRoute(profileRoutes.update, allowOwnData, saveProfile);
}
