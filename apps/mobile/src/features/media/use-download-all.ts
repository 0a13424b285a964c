import { formatCount } from '@diario/core/rules/format';
import type { DownloadResult } from '@diario/core/sync/media/media-downloads';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useToast } from '../../ui/use-toast';

function formatResult({ failedCount, missingCount }: DownloadResult): string {
  if (failedCount > 0) {
    return `Não foi possível baixar ${formatCount(failedCount, 'mídia')}. Confira a conexão e tente de novo.`;
  }
  if (missingCount > 0) {
    return `${formatCount(missingCount, 'mídia não está', 'mídias não estão')} no servidor. Para reenviar, abra o aplicativo no aparelho de origem.`;
  }
  return 'Todas as mídias estão neste aparelho.';
}

/** Unmounting stops the download, so that it never spends data out of sight. Finished files stay. */
export function useDownloadAll() {
  const { downloads } = useAccount().media;
  const showToast = useToast();
  const controller = useRef<AbortController>(undefined);
  const [percentage, setPercentage] = useState<number>();
  useEffect(() => () => controller.current?.abort(), []);

  async function startDownload(): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setPercentage(0);
    try {
      const onProgress = (fraction: number) => setPercentage(Math.floor(fraction * 100));
      const result = await downloads.downloadAllMedia({ signal, onProgress });
      if (!signal.aborted) showToast(formatResult(result));
    } catch (error) {
      showToast(getErrorMessage(error));
    } finally {
      setPercentage(undefined);
    }
  }

  return { percentage, startDownload, stopDownload: () => controller.current?.abort() };
}
