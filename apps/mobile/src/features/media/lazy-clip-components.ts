import { lazy } from 'react';

/** Keeps expo-video and expo-audio out of the first bundle. */
const loadComponents = () => import('./clip-components');

export const AudioPlayer = lazy(async () => ({ default: (await loadComponents()).AudioPlayer }));
export const VideoPlayer = lazy(async () => ({ default: (await loadComponents()).VideoPlayer }));
export const RecorderSheet = lazy(async () => ({
  default: (await loadComponents()).RecorderSheet,
}));
