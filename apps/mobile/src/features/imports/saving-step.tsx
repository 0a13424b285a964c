import { importRoutes, type ImportReport } from '@diario/core/api/imports';
import { formatCount, formatNumber } from '@diario/core/rules/format';
import { useQuery } from '../../data/use-query';
import { LoadingState } from '../../ui/loading-state';
import { ProgressCard } from '../../ui/progress-card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const POLL_INTERVAL_MS = 2_000;

export function SavingStep({ importId, preview }: { importId: string; preview: ImportReport }) {
  const mediaCount = preview.archive?.mediaCount ?? 0;
  const { data } = useQuery(importRoutes.list, mediaCount > 0 ? {} : null, {
    refreshIntervalMs: POLL_INTERVAL_MS,
  });
  // The import is listed once its rows are saved, while its media files are still being added.
  const running = data?.items.find(({ id }) => id === importId);

  return (
    <Screen title="Importando" back>
      {running ? (
        <ProgressCard
          title="Restaurando as mídias…"
          detail={`${formatNumber(running.mediaCount)} de ${formatCount(mediaCount, 'arquivo')}`}
          fraction={running.mediaCount / mediaCount}
        />
      ) : (
        <LoadingState label="Salvando no diário…" />
      )}
      <Text variant="caption" tone="muted" align="center">
        Se você sair desta tela, a importação continua.
      </Text>
    </Screen>
  );
}
