import type { UploadState } from '@diario/core/sync/media/upload-state';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useAccount } from '../../data/contexts';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Touchable } from '../../ui/touchable';
import { useMediaState } from './use-technique-media';
import { useUploadActions } from './use-upload-actions';

const STATES_BY_PRIORITY: UploadState[] = ['failed', 'uploading', 'awaitingWifi', 'queued'];

/** Sums up a technique's unsent files in a list row. It may be a button, so it goes in `actions`. */
export function UploadBadge({ techniqueId }: { techniqueId: string }) {
  const { media } = useAccount();
  const listItemsIn = (state: UploadState) =>
    media.uploads.filterByState(media.listItems(techniqueId), state);
  const state = useMediaState(() =>
    STATES_BY_PRIORITY.find((state) => listItemsIn(state).length > 0),
  );
  const { retryUploads } = useUploadActions();

  switch (state) {
    case 'failed':
      return (
        <Touchable label="Reenviar" onPress={() => retryUploads(listItemsIn('failed'))}>
          <Badge label="Reenviar" tone="error" icon={RefreshCw} />
        </Touchable>
      );
    case 'uploading':
      return <Icon icon={CloudUpload} tone="accent" label="Enviando mídia" />;
    case 'awaitingWifi':
      return <Icon icon={Wifi} tone="muted" label="Vídeo aguardando Wi-Fi" />;
    case 'queued':
      return <Icon icon={CloudUpload} tone="muted" label="Mídia aguardando envio" />;
    default:
      return null;
  }
}
