import type { MediaItem } from '@diario/core/sync/media/media-items';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { createThemedStyles, radii } from '../../ui/theme';
import { useThumbnailUri } from './use-thumbnail-uri';

const THUMBNAIL_SIZE = 52;

export function IconThumbnail({ icon }: { icon: IconComponent }) {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} tone="accent" />
    </View>
  );
}

function ImageThumbnail({ item }: { item: MediaItem }) {
  const styles = useStyles();
  const uri = useThumbnailUri(item);
  return (
    <View aria-hidden style={[styles.tile, styles.imageTile]}>
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={item.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.kind === 'photo' && !uri && <Icon icon={ImageIcon} tone="onMedia" />}
      {item.kind === 'video' && (
        <View style={styles.playMark}>
          <Icon icon={Play} size={14} tone="onMedia" />
        </View>
      )}
    </View>
  );
}

/** Never loads the full file. */
export function MediaThumbnail({ item }: { item: MediaItem }) {
  return item.kind === 'audio' ? <IconThumbnail icon={Mic} /> : <ImageThumbnail item={item} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  imageTile: { backgroundColor: colors.media },
  playMark: { padding: 6, borderRadius: radii.full, backgroundColor: colors.scrim },
}));
