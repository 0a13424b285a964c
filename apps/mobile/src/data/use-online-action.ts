import type { CallOptions } from '@diario/core/api/data-client';
import type { Route } from '@diario/core/api/route';
import type { ConfirmOptions } from '../ui/overlay-context';
import { useConfirm } from '../ui/use-confirm';
import { useToast } from '../ui/use-toast';
import { getErrorMessage } from './error-message';
import { useOnlineWrite } from './use-online-write';

interface OnlineActionOptions extends CallOptions {
  confirmation?: ConfirmOptions;
  successMessage?: string;
}

/** An online write outside a form. It reports a failure in a toast, and resolves true on success. */
export function useOnlineAction() {
  const sendWrite = useOnlineWrite();
  const confirm = useConfirm();
  const showToast = useToast();

  return async function runAction<Input extends object>(
    route: Route<Input>,
    input: NoInfer<Input>,
    { confirmation, successMessage, ...callOptions }: OnlineActionOptions = {},
  ): Promise<boolean> {
    if (confirmation && !(await confirm(confirmation))) return false;
    try {
      await sendWrite(route, input, callOptions);
    } catch (error) {
      showToast(getErrorMessage(error));
      return false;
    }
    if (successMessage) showToast(successMessage);
    return true;
  };
}
