import { accountRoutes, type AuthConfig } from '@diario/core/api/accounts';
import useSWR from 'swr';
import { usePublicClient } from './use-public-client';

export function useAuthConfig() {
  const client = usePublicClient();
  const route = accountRoutes.getConfig;
  return useSWR<AuthConfig, Error>(route.id, () => client.call(route, {}));
}
