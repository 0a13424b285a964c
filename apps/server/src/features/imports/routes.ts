import { rm } from 'node:fs/promises';
import { importRoutes, type ImportOptions, type ImportResult } from '@diario/core/api/imports';
import { allowOwnData } from '../../access/diary-access';
import { allowImportOwner } from '../../access/import-access';
import type { CallerContext, Router } from '../../http/router';
import { listImports, undoImport } from './past-imports';
import { readImportFile } from './read-file';
import { saveImport } from './save-import';
import { getUploadFile, keepUpload, receiveUpload } from './uploads';

function importFile(context: CallerContext, file: string, options: ImportOptions) {
  return readImportFile(context, file, options, async (planImport): Promise<ImportResult> => {
    if (!options.dryRun) return saveImport(context, planImport, options);
    context.reply.code(200);
    return { id: null, ...(await planImport(context)).report };
  });
}

export function registerImportRoutes(router: Router): void {
  router.addRoute(importRoutes.create, allowOwnData, async (options, context) => {
    const { uploadId, dryRun } = options;
    if (!uploadId) {
      return receiveUpload(context, async (file) => {
        const result = await importFile(context, file, options);
        return dryRun ? { ...result, uploadId: await keepUpload(context, file) } : result;
      });
    }

    const file = await getUploadFile(context, uploadId);
    const result = await importFile(context, file, options);
    if (dryRun) return { ...result, uploadId };
    await rm(file, { force: true });
    return result;
  });

  router.addRoute(importRoutes.list, allowOwnData, async (_input, context) => ({
    items: await listImports(context),
    next: null,
  }));

  router.addWriteRoute(importRoutes.undo, allowImportOwner, async (_input, context) => {
    if (context.grant) await undoImport(context, context.grant);
    return {};
  });
}
