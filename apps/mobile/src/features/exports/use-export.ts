import { ARCHIVE_MIME_TYPE, buildArchiveFileName, exportRoutes } from '@diario/core/api/exports';
import { useState } from 'react';
import { useAccount } from '../../data/contexts';
import { useCancellableTask } from '../../data/use-cancellable-task';
import { useSaveDownload } from '../../data/use-save-download';
import { useToday } from '../../data/use-today';

export function useExport() {
  const { client, synchronizer } = useAccount();
  const today = useToday();
  const saveDownload = useSaveDownload();
  const task = useCancellableTask<{ receivedBytes: number }>();
  const [hasSucceeded, setHasSucceeded] = useState(false);

  const startExport = () =>
    task.runTask(async (signal, setProgress) => {
      setHasSucceeded(false);
      setProgress({ receivedBytes: 0 });
      // The server builds the archive, so it needs the writes that wait in the queue.
      await synchronizer.synchronize();
      const { signature } = await client.call(exportRoutes.createSignature, {});
      if (signal.aborted) return;
      await saveDownload(
        exportRoutes.download,
        { signature },
        {
          fileName: buildArchiveFileName(today),
          mimeType: ARCHIVE_MIME_TYPE,
          isSigned: true,
          signal,
          onProgress: (receivedBytes) => setProgress({ receivedBytes }),
        },
      );
      setHasSucceeded(true);
    });

  return { ...task, hasSucceeded, startExport };
}
