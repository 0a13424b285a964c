import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState } from '../ui/empty-state';
import { LoadingState } from '../ui/loading-state';
import { getErrorMessage } from './error-message';
import { useIsOffline } from './use-is-offline';
import type { Query } from './use-query';

/** The loading, offline or error state of a query that has no `data`. */
export function QueryFallback({ query }: { query: Pick<Query<unknown>, 'error' | 'refresh'> }) {
  const isOffline = useIsOffline();
  if (!isOffline && !query.error) return <LoadingState />;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      title="Não foi possível carregar"
      message={isOffline ? 'Conecte-se à internet e tente de novo.' : getErrorMessage(query.error)}
      action={{ label: 'Tentar de novo', variant: 'tinted', onPress: query.refresh }}
    />
  );
}
