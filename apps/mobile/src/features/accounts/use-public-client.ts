import type { DataClient } from '@diario/core/api/data-client';
import { useMemo } from 'react';
import { useServices } from '../../data/contexts';

/** For the routes that take no token. */
export function usePublicClient(): DataClient {
  const { createClient } = useServices();
  return useMemo(() => createClient(() => null), [createClient]);
}
