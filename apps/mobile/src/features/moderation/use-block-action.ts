import { blockRoutes } from '@diario/core/api/moderation';
import type { Person } from '@diario/core/api/profile';
import Ban from 'lucide-react-native/icons/ban';
import { useOnlineAction } from '../../data/use-online-action';
import type { MenuAction } from '../../ui/action-sheet';

export function useBlockAction(
  { userId, displayName }: Person,
  onBlocked?: () => void,
): MenuAction {
  const runAction = useOnlineAction();

  async function blockPerson() {
    const confirmation = {
      title: `Bloquear ${displayName}?`,
      message:
        'Você deixa de ver publicações, comentários e pedidos dessa pessoa, menos os avisos da academia. Ela não é avisada. Para desfazer, vá em Ajustes.',
      confirmLabel: 'Bloquear',
      destructive: true,
    };
    const options = { confirmation, successMessage: `Você bloqueou ${displayName}.` };
    if (await runAction(blockRoutes.create, { userId }, options)) onBlocked?.();
  }

  return { label: `Bloquear ${displayName}`, icon: Ban, destructive: true, onPress: blockPerson };
}
