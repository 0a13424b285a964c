import { formatNumber } from '@diario/core/rules/format';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import useSWR from 'swr';
import { useAccount, useAccountManager } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useIsOffline } from '../../data/use-is-offline';
import { useObservable } from '../../data/use-observable';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';

const OFFLINE_MESSAGE =
  'Conecte-se à internet para baixar seu diário. Depois disso, ele funciona sem conexão.';

function describeProgress(rowCount: number): string {
  if (rowCount === 0) return 'Baixando seu diário…';
  return `Baixando seu diário… ${formatNumber(rowCount)} registros`;
}

/** Shown until the first pull tells whether the account has a profile. */
export function FirstSyncScreen() {
  const accountManager = useAccountManager();
  const { synchronizer } = useAccount();
  const rowCount = useObservable(synchronizer.pulledRowCount);
  const isOffline = useIsOffline();
  // The sync scheduler retries by itself; this request only exposes the error.
  const { error, mutate: retrySync } = useSWR<unknown, unknown>(
    'first-sync',
    () => synchronizer.synchronize(),
    { shouldRetryOnError: false },
  );

  return (
    <Screen
      title="Seu diário"
      footer={<Button variant="plain" label="Sair" onPress={() => accountManager.signOut()} />}
    >
      {isOffline || error ? (
        <EmptyState
          icon={CloudOff}
          title={isOffline ? 'Sem conexão' : 'Não foi possível baixar seu diário'}
          message={isOffline ? OFFLINE_MESSAGE : getErrorMessage(error)}
          action={{ label: 'Tentar de novo', onPress: () => retrySync() }}
        />
      ) : (
        <LoadingState label={describeProgress(rowCount)} />
      )}
    </Screen>
  );
}
