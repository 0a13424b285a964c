import { OfflineError } from '@diario/core/api/errors';
import { importRoutes, type ImportOptions, type ImportResult } from '@diario/core/api/imports';
import { HOUR_MS } from '@diario/core/rules/clock';
import { useState } from 'react';
import { useAccount, useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useRequestSync } from '../../data/use-sync';

const LOST_REPLY_MESSAGE =
  'A conexão caiu antes da confirmação. Tente de novo: o que já foi importado não se repete.';

export function useSaveImport() {
  const { createId } = useServices();
  const { client } = useAccount();
  const requestSync = useRequestSync();
  const [runningId, setRunningId] = useState<string>();
  const [result, setResult] = useState<ImportResult>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveImport(options: ImportOptions): Promise<void> {
    const id = createId();
    setRunningId(id);
    try {
      setResult(await client.call(importRoutes.create, { ...options, id }, { timeoutMs: HOUR_MS }));
    } catch (error) {
      setErrorMessage(error instanceof OfflineError ? LOST_REPLY_MESSAGE : getErrorMessage(error));
    } finally {
      setRunningId(undefined);
      void requestSync();
    }
  }

  return { runningId, result, errorMessage, saveImport };
}
