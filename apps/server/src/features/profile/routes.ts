import { buildProfile, profileRoutes } from '@diario/core/api/profile';
import type { InputOf } from '@diario/core/api/route';
import { allowOwnData } from '../../access/diary-access';
import type { Router, WriteContext } from '../../http/router';
import { normalizeAvatarField } from './avatar';

/** Creates a missing profile when `input` has its required fields, and otherwise throws a 404. */
async function saveProfile(input: InputOf<typeof profileRoutes.update>, { diary }: WriteContext) {
  const fields = await normalizeAvatarField(input);
  const { displayName, weeklyGoal } = fields;
  if (displayName && weeklyGoal && !(await diary.findRow('profiles', diary.userId))) {
    return diary.insertRow('profiles', buildProfile({ ...fields, displayName, weeklyGoal }, diary));
  }
  return diary.updateRow('profiles', diary.userId, fields);
}

export function registerProfileRoutes(router: Router): void {
  router.addWriteRoute(profileRoutes.save, allowOwnData, saveProfile);
  router.addWriteRoute(profileRoutes.update, allowOwnData, saveProfile);
}
