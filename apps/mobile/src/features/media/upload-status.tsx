import { formatFileSize } from '@diario/core/rules/media-text';
import type { LocalMedia } from '@diario/core/sync/media/local-media';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useAccount } from '../../data/contexts';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useMediaState } from './use-technique-media';
import { useUploadActions } from './use-upload-actions';

interface UploadStatusProps {
  entry: LocalMedia;
  /** Tells the file from the technique's others, such as "Vídeo 2". */
  name: string;
}

/** Says why a file is not on the server yet, and offers what the user can do about it. */
export function UploadStatus({ entry, name }: UploadStatusProps) {
  const { uploads } = useAccount().media;
  const state = useMediaState(() => uploads.getState(entry));
  const percentage = useMediaState(() => uploads.progress.getValue().get(entry.id) ?? 0);
  const { retryUploads, allowMeteredUploads } = useUploadActions();

  switch (state) {
    case 'uploading':
      return (
        <Column gap="xs">
          <Text variant="caption" tone="muted">{`${name}: enviando, ${percentage}%`}</Text>
          <ProgressBar label={`Envio: ${name}`} value={percentage} max={100} />
        </Column>
      );
    case 'queued':
      return (
        <Text variant="caption" tone="muted">{`${name}: neste aparelho, na fila de envio`}</Text>
      );
    case 'awaitingWifi':
      return (
        <Notice
          icon={Wifi}
          message={`${name}: aguardando Wi-Fi, para poupar seus dados móveis.`}
          action={{
            label: `Enviar agora (${formatFileSize(entry.sizeBytes)})`,
            onPress: () => allowMeteredUploads([entry]),
          }}
        />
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
