import { MAX_MEDIA_PER_TECHNIQUE } from '@diario/core/rules/media-limits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { Suspense, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../data/contexts';
import type { PickedFile } from '../../platform/media-services';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AttachmentList } from './attachment-list';
import { RecorderSheet } from './lazy-clip-components';
import { PermissionNotice } from './permission-notice';
import type { MediaAttacher } from './use-attach-media';
import { useTechniqueMedia } from './use-technique-media';

interface MediaFieldProps {
  techniqueId: string;
  attacher: MediaAttacher;
}

/** Attaches and removes a technique's files. Each change is stored at once, apart from the form. */
export function MediaField({ techniqueId, attacher }: MediaFieldProps) {
  const styles = useStyles();
  const { captureMedia, recoverCapture, pickFromGallery, requestMicrophone } = useServices().media;
  const items = useTechniqueMedia(techniqueId);
  const { attachFrom, preparedFraction, errorMessages, permissionRefusal } = attacher;
  const [isRecording, setIsRecording] = useState(false);
  const remainingCount = MAX_MEDIA_PER_TECHNIQUE - items.length;
  const isPreparing = preparedFraction !== undefined;
  const attachFile = (file: PickedFile) => void attachFrom(() => Promise.resolve([file]));

  const handleRecovery = useEffectEvent(attachFile);
  useEffect(() => {
    const file = recoverCapture?.(techniqueId);
    if (file) handleRecovery(file);
  }, [recoverCapture, techniqueId]);

  async function openRecorder(): Promise<PickedFile[]> {
    await requestMicrophone();
    setIsRecording(true);
    return [];
  }

  const sources = [
    { label: 'Foto', icon: Camera, pickFiles: () => captureMedia('photo', techniqueId) },
    { label: 'Vídeo', icon: Video, pickFiles: () => captureMedia('video', techniqueId) },
    { label: 'Galeria', icon: Images, pickFiles: () => pickFromGallery(remainingCount) },
    { label: 'Áudio', icon: Mic, pickFiles: openRecorder },
  ];
  const hint =
    remainingCount > 0
      ? 'Vídeos de até 1 minuto e áudios de até 5.'
      : `Esta técnica já tem ${MAX_MEDIA_PER_TECHNIQUE} mídias. Remova uma para anexar outra.`;

  return (
    <Column gap="sm">
      <Field label="Mídias" hint={hint}>
        <Row wrap>
          {sources.map(({ label, icon, pickFiles }) => (
            <Touchable
              key={label}
              label={label}
              disabled={remainingCount <= 0 || isPreparing}
              onPress={() => attachFrom(pickFiles)}
              style={styles.source}
            >
              <Icon icon={icon} size={22} tone="accent" />
              <Text variant="captionStrong" tone="accent">
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Field>
      {permissionRefusal && <PermissionNotice {...permissionRefusal} />}
      {errorMessages.length > 0 && <Notice tone="error" message={errorMessages.join('\n\n')} />}
      {isPreparing && (
        <Column gap="xs">
          <Text variant="caption" tone="muted">
            Preparando…
          </Text>
          <ProgressBar label="Preparando as mídias" value={preparedFraction} />
        </Column>
      )}
      {items.length > 0 && <AttachmentList items={items} />}
      {isRecording && (
        <Suspense>
          <RecorderSheet onRecorded={attachFile} onClose={() => setIsRecording(false)} />
        </Suspense>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  source: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
}));
