import { useServices } from '../../data/contexts';
import type { MediaPermission, PermissionError } from '../../platform/media-services';
import { Notice } from '../../ui/notice';

const TEXTS: Record<MediaPermission, { title: string; settingName: string }> = {
  camera: { title: 'Sem permissão para usar a câmera', settingName: 'Câmera' },
  microphone: { title: 'Sem permissão para usar o microfone', settingName: 'Microfone' },
  photos: { title: 'Sem permissão para abrir a galeria', settingName: 'Fotos' },
};

interface PermissionNoticeProps {
  error: PermissionError;
  onRetry: () => unknown;
}

export function PermissionNotice({ error, onRetry }: PermissionNoticeProps) {
  const { openSettings } = useServices().media;
  const { title, settingName } = TEXTS[error.permission];
  // A page cannot open the browser's settings, so it says where they are.
  const instructions = openSettings
    ? `Ative "${settingName}" nas configurações do aparelho.`
    : `Toque no ícone ao lado do endereço do site, abra as configurações e permita "${settingName}".`;
  const action = openSettings
    ? { label: 'Abrir configurações', onPress: openSettings }
    : { label: 'Tentar de novo', onPress: onRetry };
  return (
    <Notice
      tone="error"
      title={title}
      message={`${error.message} ${instructions}`}
      action={action}
    />
  );
}
