import { formatCount } from '@diario/core/rules/format';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { formatFileSize, formatMediaName } from '@diario/core/rules/media-text';
import type { LocalMedia } from '@diario/core/sync/media/local-media';
import type { MediaItem } from '@diario/core/sync/media/media-items';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useAccount } from '../../data/contexts';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useMediaState } from './use-technique-media';
import { useUploadActions } from './use-upload-actions';

/** Says why files are not on the server yet, and offers what the user can do about it. */
export function UploadStatus({ items }: { items: readonly MediaItem[] }) {
  const { uploads } = useAccount().media;
  const { allowMeteredUploads } = useUploadActions();
  const listDeferredVideos = () => uploads.filterByState(items, 'awaitingWifi');
  const deferredCount = useMediaState(() => listDeferredVideos().length);
  const deferredBytes = useMediaState(() => sumSizeBytes(listDeferredVideos()));
  const queuedCount = useMediaState(() => uploads.filterByState(items, 'queued').length);

  return (
    <>
      {items.map(
        ({ id, local }, index) =>
          local && <AttemptStatus key={id} entry={local} name={formatMediaName(local, index)} />,
      )}
      {queuedCount > 0 && (
        <Text variant="caption" tone="muted">
          {`${formatCount(queuedCount, 'mídia')} neste aparelho, na fila de envio`}
        </Text>
      )}
      {deferredCount > 0 && (
        <Notice
          icon={Wifi}
          message={`${formatCount(deferredCount, 'vídeo')} aguardando Wi-Fi, para poupar seus dados móveis.`}
          action={{
            label: `Enviar agora (${formatFileSize(deferredBytes)})`,
            onPress: () => allowMeteredUploads(listDeferredVideos()),
          }}
        />
      )}
    </>
  );
}

interface AttemptStatusProps {
  entry: LocalMedia;
  /** Tells the file from the technique's others, such as "Vídeo 2". */
  name: string;
}

/** The progress or the failure of one file's upload. */
function AttemptStatus({ entry, name }: AttemptStatusProps) {
  const { uploads } = useAccount().media;
  const state = useMediaState(() => uploads.getState(entry));
  const percentage = useMediaState(() => uploads.progress.getValue().get(entry.id) ?? 0);
  const { retryUploads } = useUploadActions();

  switch (state) {
    case 'uploading':
      return (
        <Column gap="xs">
          <Text variant="caption" tone="muted">{`${name}: enviando, ${percentage}%`}</Text>
          <ProgressBar label={`Envio: ${name}`} value={percentage} max={100} />
        </Column>
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          title={`${name}: o envio falhou`}
          message={`${entry.failure?.message} O arquivo continua neste aparelho.`}
          action={{ label: 'Reenviar', icon: RefreshCw, onPress: () => retryUploads([entry]) }}
        />
      );
    default:
      return null;
  }
}
