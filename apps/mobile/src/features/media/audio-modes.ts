import type { AudioMode } from 'expo-audio';

/** By default, other apps' music would keep playing over a voice note and into a recording. */
export const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};

export const RECORDING_MODE: Partial<AudioMode> = { ...PLAYBACK_MODE, allowsRecording: true };
