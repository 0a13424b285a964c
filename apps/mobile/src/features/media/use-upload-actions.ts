import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';

type Items = readonly { id: string }[];

async function applyToItems(items: Items, command: (id: string) => Promise<void>): Promise<void> {
  for (const { id } of items) await command(id);
}

/** The user's commands to the upload queue. A command that cannot be stored shows a toast. */
export function useUploadActions() {
  const { uploads } = useAccount().media;
  const reportOutcome = useOutcomeToast();

  return {
    retryUploads: (items: Items) =>
      reportOutcome(applyToItems(items, (id) => uploads.retryUpload(id))),
    allowMeteredUploads: (items: Items) =>
      reportOutcome(applyToItems(items, (id) => uploads.allowMeteredUpload(id))),
  };
}
