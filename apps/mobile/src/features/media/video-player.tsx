import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PlaybackError } from './playback-error';

interface VideoPlayerProps {
  uri: string;
  playbackRate: number;
  isLooping: boolean;
}

/** A browser that lacks only the video codec reports no error, and plays the sound alone. */
function lacksPicture(view: VideoView | null): boolean {
  return (
    Platform.OS === 'web' && (view?.nativeRef.current as HTMLVideoElement | null)?.videoWidth === 0
  );
}

/** Mounted by a press on "play", so it starts as soon as it can. */
export function VideoPlayer({ uri, playbackRate, isLooping }: VideoPlayerProps) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const view = useRef<VideoView>(null);
  const hasStarted = useRef(false);
  const [isUndecodable, setIsUndecodable] = useState(false);

  useEffect(() => {
    player.playbackRate = playbackRate;
    player.loop = isLooping;
  }, [player, playbackRate, isLooping]);

  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    if (lacksPicture(view.current)) setIsUndecodable(true);
    else player.play();
  }, [player, status]);

  if (isUndecodable || status === 'error') return <PlaybackError uri={uri} />;
  return (
    <View style={styles.frame}>
      <VideoView
        ref={view}
        player={player}
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        // Android's default surface ignores the carousel's rounded clipping.
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
