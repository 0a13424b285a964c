import type { CallOptions } from '@diario/core/api/data-client';
import type { Route } from '@diario/core/api/route';
import type { ConfirmOptions } from '../ui/overlay-context';
import { useConfirm } from '../ui/use-confirm';
import { useOnlineWrite } from './use-online-write';
import { useOutcomeToast } from './use-outcome-toast';

interface OnlineActionOptions extends CallOptions {
  confirmation?: ConfirmOptions;
  successMessage?: string;
}

/** An online write outside a form. It reports a failure in a toast, and resolves true on success. */
export function useOnlineAction() {
  const sendWrite = useOnlineWrite();
  const confirm = useConfirm();
  const reportOutcome = useOutcomeToast();

  return async function runAction<Input extends object>(
    route: Route<Input>,
    input: NoInfer<Input>,
    { confirmation, successMessage, ...callOptions }: OnlineActionOptions = {},
  ): Promise<boolean> {
    if (confirmation && !(await confirm(confirmation))) return false;
    return reportOutcome(sendWrite(route, input, callOptions), successMessage);
  };
}
