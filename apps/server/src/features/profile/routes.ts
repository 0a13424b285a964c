import { buildProfile, profileRoutes } from '@diario/core/api/profile';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { normalizeAvatarField } from './avatar';

export function registerProfileRoutes(router: Router): void {
  router.addWriteRoute(profileRoutes.save, allowOwnData, async (input, { diary }) => {
    const fields = await normalizeAvatarField(input);
    return (await diary.findRow('profiles', diary.userId))
      ? diary.updateRow('profiles', diary.userId, fields)
      : diary.insertRow('profiles', buildProfile(fields, diary));
  });

  router.addWriteRoute(profileRoutes.update, allowOwnData, async (input, { diary }) =>
    diary.updateRow('profiles', diary.userId, await normalizeAvatarField(input)),
  );
}
