import { buildNote, noteRoutes } from '@diario/core/api/notes';
import { buildTechnique, techniqueRoutes } from '@diario/core/api/techniques';
import { allowOwnData } from '../../access/diary-access';
import { allowTechniqueWrite } from '../../access/technique-access';
import type { Router } from '../../http/router';
import { createSourcePost, updateSourcePost } from '../wall/source-posts';
import { deleteTechnique } from './delete-technique';
import { resolveWallAcademyId } from './wall-link';

export function registerTechniqueRoutes(router: Router): void {
  router.addWriteRoute(techniqueRoutes.create, allowTechniqueWrite, async (input, context) => {
    const requested = buildTechnique(input, context.diary);
    const academyId = resolveWallAcademyId(requested);
    const technique = await context.diary.insertRow('techniques', { ...requested, academyId });
    await createSourcePost(context, 'technique', technique);
    return technique;
  });

  router.addWriteRoute(techniqueRoutes.update, allowTechniqueWrite, async (input, context) => {
    const { id, ...changes } = input;
    const stored = await context.diary.getRow('techniques', id);
    if ('visibility' in changes || 'academyId' in changes) {
      changes.academyId = resolveWallAcademyId({ ...stored, ...changes });
    }
    const technique = await context.diary.updateRow('techniques', id, changes);
    await updateSourcePost(context, 'technique', stored, technique);
    return technique;
  });

  router.addWriteRoute(techniqueRoutes.remove, allowOwnData, async ({ id }, context) => {
    await deleteTechnique(context, id);
    return {};
  });

  router.addWriteRoute(noteRoutes.create, allowOwnData, async (input, { diary }) => {
    await diary.getRow('techniques', input.techniqueId);
    return diary.insertRow('notes', buildNote(input, diary));
  });

  router.addWriteRoute(noteRoutes.update, allowOwnData, ({ id, ...changes }, { diary }) =>
    diary.updateRow('notes', id, changes),
  );

  router.addWriteRoute(noteRoutes.remove, allowOwnData, async ({ id }, { diary }) => {
    await diary.deleteRow('notes', id);
    return {};
  });
}
