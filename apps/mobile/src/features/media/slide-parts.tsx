import type { MediaItem } from '@diario/core/sync/media/media-items';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../data/use-is-offline';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MediaPill } from './media-pill';
import { useFileUri } from './use-file-uri';
import { useThumbnailUri } from './use-thumbnail-uri';

const NOT_DOWNLOADED_MESSAGE = 'Esta mídia ainda não está neste aparelho. Conecte-se para abrir.';

export interface SlideProps {
  item: MediaItem;
  name: string;
  /** The slide is in view. Only then may it load its file. */
  isActive: boolean;
  /** Called when the user plays a video that is taller than it is wide. */
  onPlayPortrait: () => void;
}

export function SlidePoster({ item, onLoad }: { item: MediaItem } & Pick<ImageProps, 'onLoad'>) {
  const uri = useThumbnailUri(item);
  return uri ? <SlideImage uri={uri} label="" onLoad={onLoad} /> : null;
}

interface SlideImageProps extends Pick<ImageProps, 'onLoad' | 'allowDownscaling'> {
  uri: string;
  label: string;
}

/** Skips the disk cache, which would keep a copy of the image after sign-out. */
export function SlideImage({ uri, label, ...imageProps }: SlideImageProps) {
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function SlideMessage({ message, onRetry }: { message: string; onRetry?: () => void }) {
  return (
    <Column role="status" align="center" justify="center" style={useStyles().message}>
      <Text tone="onMedia" align="center" maxFontSizeMultiplier={1.4}>
        {message}
      </Text>
      {onRetry && (
        <Touchable label="Tentar de novo" onPress={onRetry}>
          <MediaPill label="Tentar de novo" selected />
        </Touchable>
      )}
    </Column>
  );
}

interface MediaFileProps {
  item: MediaItem;
  children: (uri: string) => ReactNode;
}

/** Renders `children` once the item's file is available, and its download or error until then. */
export function MediaFile({ item, children }: MediaFileProps) {
  const isOffline = useIsOffline();
  const { uri, downloadedFraction, errorMessage, retryDownload } = useFileUri(item);
  const handleReconnection = useEffectEvent(() => {
    // Video and audio are not retried, because they would autoplay long after the press.
    if (errorMessage && item.kind === 'photo') retryDownload();
  });
  useEffect(() => {
    if (!isOffline) handleReconnection();
  }, [isOffline]);

  if (uri) return children(uri);
  if (errorMessage) {
    return (
      <SlideMessage
        message={isOffline ? NOT_DOWNLOADED_MESSAGE : errorMessage}
        onRetry={retryDownload}
      />
    );
  }
  if (downloadedFraction === undefined)
    return item.local ? null : <SlideMessage message="Abrindo…" />;
  return <SlideMessage message={`Baixando… ${Math.floor(downloadedFraction * 100)}%`} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { position: 'absolute', inset: 0, padding: spacing.xl, backgroundColor: colors.scrim },
}));
