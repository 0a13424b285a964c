import { hasStatus } from '@diario/core/api/errors';
import { buildRequest, parseReply } from '@diario/core/api/http-client';
import { importRoutes, type ImportOptions, type ImportResult } from '@diario/core/api/imports';
import { runTransfer, type TransferOptions } from '@diario/core/sync/media/transfer';
import { useAccount, useServices } from '../../data/contexts';
import { useCancellableTask } from '../../data/use-cancellable-task';
import type { PickedDocument } from '../../platform/services';
import { useMyDisciplines } from '../belts/use-my-disciplines';

type ImportRequester = (options: ImportOptions, timeoutMs: number) => Promise<ImportResult>;

/** A file that the server has received, with the dry run that it made under `options`. */
export interface Upload {
  options: ImportOptions;
  preview: ImportResult;
  requestImport: ImportRequester;
}

export function useUpload(onUploaded: (upload: Upload) => void) {
  const { serverUrl, pickDocument } = useServices();
  const { client, token, synchronizer } = useAccount();
  const [firstDiscipline] = useMyDisciplines();
  const task = useCancellableTask<{ fileName: string; fraction: number }>();

  async function sendFile(
    document: PickedDocument,
    options: ImportOptions,
    transferOptions?: TransferOptions,
  ): Promise<ImportResult> {
    const { path } = buildRequest(importRoutes.create, options);
    const headers = { 'content-type': 'application/octet-stream' };
    const { status, body } = await runTransfer(
      { serverUrl, token },
      { path, headers, ...transferOptions },
      (request) => document.upload(request),
    );
    return parseReply(status, body) as ImportResult;
  }

  /** The requester sends `document` again when its upload has expired or is on another server. */
  function createRequester(document: PickedDocument, uploadId?: string): ImportRequester {
    return async (options, timeoutMs) => {
      try {
        return await client.call(importRoutes.create, { ...options, uploadId }, { timeoutMs });
      } catch (error) {
        if (!hasStatus(error, 410)) throw error;
        const result = await sendFile(document, options);
        uploadId = result.uploadId ?? uploadId;
        return result;
      }
    };
  }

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
      const preview = await sendFile(
        document,
        { ...options, dryRun: true },
        { signal, onProgress },
      );
      onUploaded({ options, preview, requestImport: createRequester(document, preview.uploadId) });
    });

  return { ...task, chooseFile };
}
