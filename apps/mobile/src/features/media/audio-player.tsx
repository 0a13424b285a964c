import { formatClockDuration } from '@diario/core/rules/media-text';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import { useEffect } from 'react';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PLAYBACK_MODE } from './audio-modes';
import { PlaybackError } from './playback-error';

const SKIP_SEC = 10;
const END_TOLERANCE_SEC = 0.1;

interface AudioPlayerProps {
  uri: string;
  /** From the media row, since a browser's recording has no duration in its header. */
  durationSec: number;
}

/** Mounted by a press on "play", so it starts at once. */
export function AudioPlayer({ uri, durationSec }: AudioPlayerProps) {
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);

  useEffect(() => {
    void setAudioModeAsync(PLAYBACK_MODE);
    player.play();
  }, [player]);

  async function resumePlayback(): Promise<void> {
    // On phones, a player that has finished stays at the end.
    if (duration > 0 && currentTime >= duration - END_TOLERANCE_SEC) await player.seekTo(0);
    player.play();
  }

  const skipBy = (offsetSec: number) =>
    player.seekTo(Math.max(0, Math.min(currentTime + offsetSec, durationSec)));

  if (error) return <PlaybackError uri={uri} />;
  return (
    <Column fill gap="lg" align="center" justify="center">
      <Text role="timer" variant="title" tone="onMedia">
        {`${formatClockDuration(Math.round(currentTime))} / ${formatClockDuration(durationSec)}`}
      </Text>
      <Row gap="xl">
        <IconButton
          label="Voltar 10 segundos"
          icon={Rewind}
          variant="media"
          onPress={() => skipBy(-SKIP_SEC)}
        />
        <IconButton
          label={playing ? 'Pausar' : 'Reproduzir'}
          icon={playing ? Pause : Play}
          variant="media"
          onPress={playing ? () => player.pause() : resumePlayback}
        />
        <IconButton
          label="Avançar 10 segundos"
          icon={FastForward}
          variant="media"
          onPress={() => skipBy(SKIP_SEC)}
        />
      </Row>
    </Column>
  );
}
