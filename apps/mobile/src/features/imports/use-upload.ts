import { buildRequest, parseReply } from '@diario/core/api/http-client';
import { importRoutes, type ImportOptions, type ImportResult } from '@diario/core/api/imports';
import { runTransfer } from '@diario/core/sync/media/transfer';
import { useAccount, useServices } from '../../data/contexts';
import { useCancellableTask } from '../../data/use-cancellable-task';
import { useMyDisciplines } from '../belts/use-my-disciplines';

/** A file that the server holds, with the dry run that it made under `options`. */
export interface Upload {
  options: ImportOptions;
  preview: ImportResult;
}

export function useUpload(onUploaded: (upload: Upload) => void) {
  const { serverUrl, pickDocument } = useServices();
  const { token, synchronizer } = useAccount();
  const [firstDiscipline] = useMyDisciplines();
  const task = useCancellableTask<{ fileName: string; fraction: number }>();

  const chooseFile = () =>
    task.runTask(async (signal, setProgress) => {
      const document = await pickDocument();
      if (!document) return;
      const onProgress = (fraction: number) => setProgress({ fileName: document.name, fraction });
      onProgress(0);
      // Check-ins that wait in the queue must count as duplicates.
      await synchronizer.synchronize();

      const options = {
        fileName: document.name,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        discipline: firstDiscipline?.discipline,
      };
      const { path } = buildRequest(importRoutes.create, { ...options, dryRun: true });
      const headers = { 'content-type': 'application/octet-stream' };
      const { status, body } = await runTransfer(
        { serverUrl, token },
        { path, headers, signal, onProgress },
        (request) => document.upload(request),
      );
      const preview = parseReply(status, body) as ImportResult;
      onUploaded({ options: { ...options, uploadId: preview.uploadId }, preview });
    });

  return { ...task, chooseFile };
}
