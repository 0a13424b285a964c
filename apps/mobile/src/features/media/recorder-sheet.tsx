import { MAX_AUDIO_DURATION_SEC } from '@diario/core/rules/media-limits';
import { formatClockDuration } from '@diario/core/rules/media-text';
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../data/contexts';
import type { PickedFile } from '../../platform/media-services';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useGuardedClose } from '../../ui/use-discard-guard';
import { useGuardedPress } from '../../ui/use-guarded-press';
import { PLAYBACK_MODE, RECORDING_MODE } from './audio-modes';

const SPEECH_BIT_RATE = 64_000;
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: SPEECH_BIT_RATE,
  web: { ...RecordingPresets.HIGH_QUALITY.web, bitsPerSecond: SPEECH_BIT_RATE },
};
const POLL_INTERVAL_MS = 250;
/** Early enough that the time taken to stop cannot put the file over the limit. */
const AUTO_STOP_SEC = MAX_AUDIO_DURATION_SEC - 1;

interface RecorderSheetProps {
  onRecorded: (file: PickedFile) => void;
  onClose: () => void;
}

/** Records from the moment it opens. The caller has already obtained the microphone permission. */
export function RecorderSheet({ onRecorded, onClose }: RecorderSheetProps) {
  const { prepareRecording } = useServices().media;
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const { durationMillis, isRecording } = useAudioRecorderState(recorder, POLL_INTERVAL_MS);
  const durationSec = durationMillis / 1000;
  // iOS pauses the recorder for a phone call, and does not always resume it.
  const isPaused = !isRecording && durationSec > 0;
  const [hasFailed, setHasFailed] = useState(false);
  const confirmClose = useGuardedClose(durationSec >= 1, onClose);
  // The screen's automatic lock would pause the recorder.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    async function startRecording() {
      await setAudioModeAsync(RECORDING_MODE);
      await recorder.prepareToRecordAsync();
      recorder.record();
    }
    const started = startRecording();
    started.catch(() => setHasFailed(true));
    return () => {
      // Frees the microphone. `stop` rejects when the recorder is already stopped or released.
      const stopped = started.then(() => recorder.stop());
      void Promise.allSettled([stopped, setAudioModeAsync(PLAYBACK_MODE)]);
    };
  }, [recorder]);

  const { handlePress: finishRecording } = useGuardedPress(async () => {
    await recorder.stop().catch(() => setHasFailed(true));
    const { uri } = recorder;
    if (!uri) return setHasFailed(true);
    onRecorded({ prepare: () => prepareRecording(uri, durationSec) });
    onClose();
  });

  // Reaching the limit under the open dialog would unmount two modals at once, which iOS mishandles.
  function requestClose() {
    if (recorder.isRecording) recorder.pause();
    confirmClose();
  }

  function resumeRecording() {
    if (!recorder.isRecording) recorder.record();
  }

  const isAtLimit = durationSec >= AUTO_STOP_SEC;
  const handleLimit = useEffectEvent(finishRecording);
  useEffect(() => {
    if (isAtLimit) void handleLimit();
  }, [isAtLimit]);

  return (
    <Sheet
      title={isPaused ? 'Gravação pausada' : 'Gravando áudio'}
      onClose={requestClose}
      footer={
        <Button
          label="Parar e anexar"
          icon={Square}
          disabled={durationSec < 1}
          onPress={finishRecording}
        />
      }
    >
      {hasFailed && (
        <Notice
          tone="error"
          message="Não foi possível gravar. Feche outros aplicativos que usam o microfone e tente de novo."
        />
      )}
      <Column gap="sm">
        <Text role="timer" variant="display" align="center">
          {formatClockDuration(durationSec)}
        </Text>
        <ProgressBar label="Tempo gravado" value={durationSec} max={MAX_AUDIO_DURATION_SEC} />
        <Text variant="caption" tone="muted" align="center">
          A gravação termina sozinha aos 5 minutos.
        </Text>
      </Column>
      {isPaused && (
        <Button variant="tinted" label="Continuar gravando" icon={Mic} onPress={resumeRecording} />
      )}
    </Sheet>
  );
}
