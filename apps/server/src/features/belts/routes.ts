import {
  buildDiscipline,
  buildDisciplineChanges,
  disciplineRoutes,
} from '@diario/core/api/disciplines';
import { createConflictError } from '@diario/core/api/errors';
import { allowOwnData } from '../../access/diary-access';
import type { Router } from '../../http/router';
import { findDisciplineByName, recomputeCurrentBelts } from './current-belts';

export function registerBeltRoutes(router: Router): void {
  router.addWriteRoute(disciplineRoutes.create, allowOwnData, async (input, { diary }) => {
    const duplicate = await findDisciplineByName(diary, input.discipline);
    if (duplicate) return duplicate;
    await diary.insertRow('disciplines', buildDiscipline(input, diary));
    await recomputeCurrentBelts(diary);
    return diary.getRow('disciplines', input.id);
  });

  router.addWriteRoute(disciplineRoutes.update, allowOwnData, async (input, { diary }) => {
    const duplicate = input.discipline && (await findDisciplineByName(diary, input.discipline));
    if (duplicate && duplicate.id !== input.id) {
      throw createConflictError('duplicate_discipline', 'Essa modalidade já está no seu perfil.');
    }
    await diary.updateRow('disciplines', input.id, buildDisciplineChanges(input, diary));
    await recomputeCurrentBelts(diary);
    return diary.getRow('disciplines', input.id);
  });

  router.addWriteRoute(disciplineRoutes.remove, allowOwnData, async ({ id }, { diary }) => {
    await diary.deleteRow('disciplines', id);
    return {};
  });
}
