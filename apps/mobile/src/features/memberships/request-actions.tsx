import { membershipRoutes, type Member } from '@diario/core/api/memberships';
import X from 'lucide-react-native/icons/x';
import { useOnlineAction } from '../../data/use-online-action';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { ApproveButton } from '../roster/approve-button';

export function RequestActions({ request }: { request: Member }) {
  const { id, displayName } = request;
  const runAction = useOnlineAction();

  function approveRequest() {
    const successMessage = `${displayName} entrou na academia.`;
    return runAction(membershipRoutes.update, { id, status: 'active' }, { successMessage });
  }

  function declineRequest() {
    const confirmation = {
      title: `Recusar o pedido de ${displayName}?`,
      message: 'A pessoa não recebe aviso e pode pedir de novo.',
      confirmLabel: 'Recusar',
      destructive: true,
    };
    return runAction(
      membershipRoutes.update,
      { id, status: 'removed', expectedStatus: 'pending' },
      { confirmation },
    );
  }

  return (
    <Row gap="none" style={{ marginRight: -spacing.sm }}>
      <IconButton label={`Recusar ${displayName}`} icon={X} tone="muted" onPress={declineRequest} />
      <ApproveButton request={request} onApprove={approveRequest} />
    </Row>
  );
}
