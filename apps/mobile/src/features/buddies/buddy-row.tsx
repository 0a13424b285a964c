import { buddyRoutes, type BuddyItem } from '@diario/core/api/buddies';
import Check from 'lucide-react-native/icons/check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { useAccount } from '../../data/contexts';
import { useOnlineAction } from '../../data/use-online-action';
import { MenuButton } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import type { RowPosition } from '../../ui/row-frame';
import { spacing } from '../../ui/theme';
import { PersonAvatar } from '../memberships/person-avatar';
import { useBlockAction } from '../moderation/use-block-action';

function useRemovalAction({ id, person, status }: BuddyItem, isReceivedRequest: boolean) {
  const runAction = useOnlineAction();
  const cancelRequest = () => runAction(buddyRoutes.remove, { id });
  const declineRequest = () => runAction(buddyRoutes.update, { id, status: 'declined' });

  function removeBuddy() {
    const confirmation = {
      title: `Remover ${person.displayName}?`,
      message: 'Vocês deixam de ser parceiros. As técnicas que já trocaram ficam com cada um.',
      confirmLabel: 'Remover',
      destructive: true,
    };
    return runAction(buddyRoutes.remove, { id }, { confirmation });
  }

  if (status === 'accepted') {
    return { label: 'Remover parceiro', icon: UserMinus, onPress: removeBuddy };
  }
  if (!isReceivedRequest) return { label: 'Cancelar pedido', icon: X, onPress: cancelRequest };
  const description = 'A pessoa não recebe aviso.';
  return { label: 'Recusar pedido', description, icon: X, onPress: declineRequest };
}

export function BuddyRow({ buddy, ...position }: { buddy: BuddyItem } & RowPosition) {
  const { id, person, status, addresseeId } = buddy;
  const isReceivedRequest = useAccount().userId === addresseeId && status === 'pending';
  const runAction = useOnlineAction();
  const menuActions = [useRemovalAction(buddy, isReceivedRequest), useBlockAction(person)];
  const acceptRequest = () =>
    runAction(
      buddyRoutes.update,
      { id, status: 'accepted' },
      { successMessage: 'Agora vocês são parceiros.' },
    );

  return (
    <ListRow
      {...position}
      title={person.displayName}
      picture={<PersonAvatar person={person} />}
      actions={
        <Row key={id} gap="none" style={{ marginRight: -spacing.sm }}>
          {isReceivedRequest && (
            <IconButton
              label={`Aceitar ${person.displayName}`}
              icon={Check}
              variant="tinted"
              onPress={acceptRequest}
            />
          )}
          <MenuButton
            label={`Opções de ${person.displayName}`}
            title={person.displayName}
            actions={menuActions}
          />
        </Row>
      }
    />
  );
}
