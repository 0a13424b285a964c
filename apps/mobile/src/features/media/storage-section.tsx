import { sumSizeBytes } from '@diario/core/rules/media-limits';
import { formatFileSize } from '@diario/core/rules/media-text';
import useSWR from 'swr';
import { useAccount } from '../../data/contexts';
import { useObservable } from '../../data/use-observable';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { useConfirm } from '../../ui/use-confirm';
import { useDownloadAll } from './use-download-all';
import { useMediaState } from './use-technique-media';

export function StorageSection() {
  const { media } = useAccount();
  const confirm = useConfirm();
  const reportOutcome = useOutcomeToast();
  const entries = useObservable(media.index.entries);
  const allowsMeteredUploads = useObservable(media.index.allowsMeteredUploads);
  const remoteBytes = useMediaState(() => sumSizeBytes(media.downloads.listRemoteMedia()));
  const freeableBytes = useMediaState(() =>
    sumSizeBytes([...entries.values()].filter(media.isOnServer)),
  );
  const { data: usedBytes } = useSWR(
    ['media-used-bytes', entries.size],
    () => media.measureUsedBytes(),
    {
      keepPreviousData: true,
      dedupingInterval: 0,
    },
  );
  const { percentage, startDownload, stopDownload } = useDownloadAll();

  async function freeSpace(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Liberar ${formatFileSize(freeableBytes)}?`,
      message:
        'As mídias continuam na sua conta, e você vai precisar de conexão para abri-las de novo.',
      confirmLabel: 'Liberar',
    });
    if (isConfirmed) await reportOutcome(media.freeUploadedFiles());
  }

  return (
    <Section title="Fotos, vídeos e áudios">
      <RowGroup>
        <SwitchRow
          label="Enviar vídeos pelos dados móveis"
          subtitle="Desligado, os vídeos esperam pelo Wi-Fi."
          checked={allowsMeteredUploads}
          onChange={(isAllowed) =>
            void reportOutcome(media.index.setAllowsMeteredUploads(isAllowed))
          }
        />
        <ListRow
          title="Espaço usado"
          subtitle="Neste aparelho"
          trailing={usedBytes === undefined ? '' : formatFileSize(usedBytes)}
        />
        {percentage === undefined ? (
          <ListRow
            title="Baixar tudo"
            subtitle="Para ver sem conexão"
            tone="accent"
            trailing={formatFileSize(remoteBytes)}
            disabled={remoteBytes === 0}
            onPress={startDownload}
          />
        ) : (
          <ListRow
            title="Parar de baixar"
            subtitle="Mantenha esta tela aberta."
            tone="accent"
            trailing={`${percentage}%`}
            onPress={stopDownload}
          />
        )}
        <ListRow
          title="Liberar espaço"
          subtitle="Tira daqui só o que já foi enviado"
          tone="accent"
          trailing={formatFileSize(freeableBytes)}
          disabled={freeableBytes === 0 || percentage !== undefined}
          onPress={freeSpace}
        />
      </RowGroup>
    </Section>
  );
}
