import { buildRequest } from '@diario/core/api/http-client';
import type { Route } from '@diario/core/api/route';
import type { Download } from '../platform/services';
import { useAccount, useServices } from './contexts';

/** Returns a function that saves the reply of a GET route as a file. It rejects on failure. */
export function useSaveDownload() {
  const { serverUrl, saveDownload } = useServices();
  const { token } = useAccount();

  return <Input extends object>(
    route: Route<Input>,
    input: NoInfer<Input>,
    file: Omit<Download, 'url' | 'headers'>,
  ): Promise<void> =>
    saveDownload({
      ...file,
      url: serverUrl + buildRequest(route, input).path,
      headers: { authorization: `Bearer ${token.getValue()}` },
    });
}
