import type { CallOptions } from '@diario/core/api/data-client';
import { parseInput } from '@diario/core/api/parse-input';
import type { Route } from '@diario/core/api/route';
import { useAccount } from './contexts';
import { useRefreshPreloads, useRefreshQueries } from './use-query';
import { useRequestSync } from './use-sync';

/** For writes that need a connection. The queries on screen are current when it resolves. */
export function useOnlineWrite() {
  const { client } = useAccount();
  const refreshQueries = useRefreshQueries();
  const refreshPreloads = useRefreshPreloads();
  const requestSync = useRequestSync();

  return async <Input extends object, Reply>(
    route: Route<Input, Reply>,
    input: NoInfer<Input>,
    options?: CallOptions,
  ): Promise<Reply> => {
    const reply = await client.call(route, parseInput(route.schema, input), options);
    void requestSync();
    void refreshPreloads();
    await refreshQueries();
    return reply;
  };
}
