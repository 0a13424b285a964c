import { formatNumber } from '@diario/core/rules/format';
import { formatClockDuration, formatMediaDetails } from '@diario/core/rules/media-text';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AudioPlayer, VideoPlayer } from './lazy-clip-components';
import { MediaPill } from './media-pill';
import { MediaFile, SlidePoster, type SlideProps } from './slide-parts';

const MIN_PLAYBACK_RATE = 0.25;

/** A video or an audio file. Nothing is downloaded or played until the user asks. */
export function ClipSlide({ item, name, isActive, onPlayPortrait }: SlideProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [playbackRate, setPlaybackRate] = useState(1);
  const [isLooping, setIsLooping] = useState(false);
  const [isPortrait, setIsPortrait] = useState(false);
  if (isOpen && !isActive) setIsOpen(false);

  function openPlayer() {
    setIsOpen(true);
    if (isPortrait) onPlayPortrait();
  }

  const isVideo = item.kind === 'video';
  const rateLabel = `${formatNumber(playbackRate)}×`;
  const renderPlayer = (uri: string) => (
    <Suspense>
      {isVideo ? (
        <VideoPlayer uri={uri} playbackRate={playbackRate} isLooping={isLooping} />
      ) : (
        <AudioPlayer uri={uri} durationSec={item.durationSec ?? 0} />
      )}
    </Suspense>
  );

  return (
    <Column fill justify="flex-end">
      {isOpen ? (
        <MediaFile item={item}>{renderPlayer}</MediaFile>
      ) : (
        <Touchable label={`Reproduzir ${name}`} onPress={openPlayer} style={styles.cover}>
          <SlidePoster
            item={item}
            onLoad={({ source }) => setIsPortrait(source.height > source.width)}
          />
          <View style={styles.playButton}>
            <Icon icon={Play} size={26} tone="onMedia" />
          </View>
          <View style={styles.details}>
            <MediaPill
              icon={isVideo ? undefined : Mic}
              // The size matters only while playing would use the connection.
              label={
                item.local ? formatClockDuration(item.durationSec ?? 0) : formatMediaDetails(item)
              }
            />
          </View>
        </Touchable>
      )}
      {isVideo && isActive && (
        <Row style={styles.controls}>
          <Touchable
            label={`Velocidade ${rateLabel}`}
            onPress={() => setPlaybackRate(playbackRate > MIN_PLAYBACK_RATE ? playbackRate / 2 : 1)}
          >
            <MediaPill label={rateLabel} selected={playbackRate < 1} />
          </Touchable>
          <Touchable
            label="Repetir"
            role="switch"
            aria-checked={isLooping}
            onPress={() => setIsLooping(!isLooping)}
          >
            <MediaPill label="Repetir" icon={Repeat} selected={isLooping} />
          </Touchable>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, alignItems: 'center' },
  playButton: { padding: spacing.lg, borderRadius: radii.full, backgroundColor: colors.scrim },
  details: { position: 'absolute', top: spacing.md, left: spacing.sm },
  controls: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
