import { formatCount } from '@diario/core/rules/format';
import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { formatFileSize } from '@diario/core/rules/media-text';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import { Platform } from 'react-native';
import { useRows, useTable } from '../../data/use-diary';
import { useIsOffline } from '../../data/use-is-offline';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { ProgressCard } from '../../ui/progress-card';
import { RowGroup } from '../../ui/row-frame';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useUnsentCount } from '../sync-status/use-unsent-count';
import { useExport } from './use-export';

export function ExportScreen() {
  const checkInCount = useTable('checkins').size;
  const techniqueCount = useTable('techniques').size;
  const media = useRows('media');
  const mediaBytes = sumSizeBytes(media);
  const unsentCount = useUnsentCount();

  return (
    <Screen title="Exportar tudo" back footer={<ExportControls mediaBytes={mediaBytes} />}>
      <Column gap="xl">
        <Text tone="muted">
          O diário é seu. Leve tudo em um arquivo .zip, que abre em qualquer computador, sem o app.
        </Text>
        <RowGroup>
          <ListRow
            icon={FileSpreadsheet}
            title={formatCount(checkInCount, 'treino')}
            subtitle="Em uma planilha do Excel."
          />
          <ListRow
            icon={BookOpen}
            title={formatCount(techniqueCount, 'técnica')}
            subtitle="Com as anotações, em uma página que abre no navegador."
          />
          <ListRow
            icon={Images}
            title={formatCount(media.length, 'mídia')}
            subtitle="Fotos, vídeos e áudios."
            trailing={mediaBytes > 0 && formatFileSize(mediaBytes)}
          />
          <ListRow
            icon={FileArchive}
            title="Todos os dados da conta"
            subtitle="Para guardar, ou para restaurar o diário em outra conta."
          />
        </RowGroup>
        {unsentCount > 0 && (
          <Notice
            message={`Há ${formatCount(unsentCount, 'registro')} só neste aparelho. O arquivo leva apenas o que já foi enviado.`}
          />
        )}
      </Column>
    </Screen>
  );
}

function ExportControls({ mediaBytes }: { mediaBytes: number }) {
  const isOffline = useIsOffline();
  const { progress, errorMessage, hasSucceeded, startExport, cancelTask } = useExport();

  if (progress) {
    const { receivedBytes } = progress;
    // The archive is streamed, so its size is unknown. Media are nearly all of a large one.
    const estimatedBytes = Math.max(mediaBytes, receivedBytes, 1);
    const sizes = `${formatFileSize(receivedBytes)} de cerca de ${formatFileSize(estimatedBytes)}`;
    return (
      <>
        <ProgressCard
          title="Exportando…"
          detail={
            receivedBytes > 0 ? `${sizes}. Mantenha esta tela aberta.` : 'Preparando o arquivo'
          }
          fraction={receivedBytes / estimatedBytes}
        />
        <Button variant="plain" label="Cancelar" onPress={cancelTask} />
      </>
    );
  }
  return (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isOffline && <Notice message="Para exportar, conecte-se à internet." />}
      {hasSucceeded && Platform.OS === 'web' && (
        <Notice message="O download começou. Acompanhe o progresso nos downloads do navegador." />
      )}
      <Button label="Exportar" disabled={isOffline} onPress={startExport} />
    </>
  );
}
