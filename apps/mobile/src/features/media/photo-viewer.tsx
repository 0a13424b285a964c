import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { Suspense } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/icon-button';
import { OverlayModal } from '../../ui/overlay-modal';
import { createThemedStyles, spacing } from '../../ui/theme';
import { ZoomablePhoto } from './lazy-zoomable-photo';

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
      <StatusBar style="light" />
      <View style={styles.backdrop}>
        <Suspense>
          <ZoomablePhoto uri={uri} label={name} />
        </Suspense>
      </View>
      <View style={[styles.closeButton, { top, right }]}>
        <IconButton label="Fechar" icon={X} variant="media" onPress={onClose} />
      </View>
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.media },
  closeButton: { position: 'absolute', margin: spacing.md },
}));
