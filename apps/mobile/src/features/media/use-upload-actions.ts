import { useAccount } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useToast } from '../../ui/use-toast';

type Items = readonly { id: string }[];

/** The user's commands to the upload queue. A command that cannot be stored shows a toast. */
export function useUploadActions() {
  const { uploads } = useAccount().media;
  const showToast = useToast();

  async function applyToItems(items: Items, command: (id: string) => Promise<void>): Promise<void> {
    try {
      for (const { id } of items) await command(id);
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return {
    retryUploads: (items: Items) => applyToItems(items, (id) => uploads.retryUpload(id)),
    allowMeteredUploads: (items: Items) =>
      applyToItems(items, (id) => uploads.allowMeteredUpload(id)),
  };
}
