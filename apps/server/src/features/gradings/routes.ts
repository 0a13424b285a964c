import { buildGrading, gradingRoutes } from '@diario/core/api/gradings';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { recomputeCurrentBelts } from '../belts/current-belts';

export function registerGradingRoutes(router: Router): void {
  router.addWriteRoute(gradingRoutes.create, allowOwnData, async (input, { diary }) => {
    const grading = await diary.insertRow('gradings', buildGrading(input, diary));
    await recomputeCurrentBelts(diary);
    return grading;
  });

  router.addWriteRoute(
    gradingRoutes.update,
    allowOwnData,
    async ({ id, ...changes }, { diary }) => {
      const grading = await diary.updateRow('gradings', id, changes);
      await recomputeCurrentBelts(diary);
      return grading;
    },
  );

  router.addWriteRoute(gradingRoutes.remove, allowOwnData, async ({ id }, { diary }) => {
    await diary.deleteRow('gradings', id);
    await recomputeCurrentBelts(diary);
    return {};
  });
}
