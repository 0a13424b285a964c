// One chunk: Metro would move expo-audio into the startup bundles if two chunks shared it.
export { AudioPlayer } from './audio-player';
export { RecorderSheet } from './recorder-sheet';
export { VideoPlayer } from './video-player';
