import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/icon-button';
import { OverlayModal } from '../../ui/overlay-modal';
import { createThemedStyles, spacing } from '../../ui/theme';
import { SlideImage } from './slide-parts';

interface PhotoViewerProps {
  uri: string;
  name: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, name, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  return (
    <OverlayModal label={name} visible onClose={onClose}>
      <ScrollView
        maximumZoomScale={4}
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        <SlideImage uri={uri} label={name} />
      </ScrollView>
      <View style={[styles.closeButton, { top, right }]}>
        <IconButton label="Fechar" icon={X} variant="media" onPress={onClose} />
      </View>
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.media },
  content: { flexGrow: 1 },
  closeButton: { position: 'absolute', margin: spacing.md },
}));
