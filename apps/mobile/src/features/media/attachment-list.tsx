import { formatMediaDetails, formatMediaName } from '@diario/core/rules/media-text';
import type { MediaItem } from '@diario/core/sync/media/media-items';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { getRowPosition } from '../../ui/row-frame';
import { useConfirm } from '../../ui/use-confirm';
import { MediaThumbnail } from './media-thumbnail';

export function AttachmentList({ items }: { items: readonly MediaItem[] }) {
  const { media } = useAccount();
  const confirm = useConfirm();
  const reportOutcome = useOutcomeToast();

  async function removeItem(item: MediaItem): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remover esta mídia?',
      message: 'Ela sai da técnica agora, em todos os seus aparelhos.',
      confirmLabel: 'Remover',
      destructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(media.removeMedia(item));
  }

  return (
    <View>
      {items.map((item, index) => (
        <ListRow
          key={item.id}
          {...getRowPosition(index, items.length)}
          leading={<MediaThumbnail item={item} />}
          title={formatMediaName(item, index)}
          subtitle={formatMediaDetails(item)}
          actions={
            <IconButton
              label={`Remover ${formatMediaName(item, index)}`}
              icon={Trash}
              tone="muted"
              onPress={() => removeItem(item)}
            />
          }
        />
      ))}
    </View>
  );
}
