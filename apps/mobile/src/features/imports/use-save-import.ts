import { OfflineError } from '@diario/core/api/errors';
import type { ImportOptions, ImportResult } from '@diario/core/api/imports';
import { HOUR_MS } from '@diario/core/rules/clock';
import { useState } from 'react';
import { useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useRequestSync } from '../../data/use-sync';
import type { Upload } from './use-upload';

const LOST_REPLY_MESSAGE =
  'A conexão caiu antes da confirmação. Tente de novo: o que já foi importado não se repete.';

export function useSaveImport(upload: Upload) {
  const { createId } = useServices();
  const requestSync = useRequestSync();
  const [runningId, setRunningId] = useState<string>();
  const [result, setResult] = useState<ImportResult>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveImport(options: ImportOptions): Promise<void> {
    const id = createId();
    setRunningId(id);
    try {
      setResult(await upload.requestImport({ ...options, id }, HOUR_MS));
    } catch (error) {
      setErrorMessage(error instanceof OfflineError ? LOST_REPLY_MESSAGE : getErrorMessage(error));
    } finally {
      setRunningId(undefined);
      void requestSync();
    }
  }

  return { runningId, result, errorMessage, saveImport };
}
