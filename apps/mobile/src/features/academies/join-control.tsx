import { membershipRoutes } from '@diario/core/api/memberships';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useServices } from '../../data/contexts';
import { useFocusedInterval } from '../../data/use-focused-interval';
import { useOnlineAction } from '../../data/use-online-action';
import { Badge } from '../../ui/badge';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useMyAcademies } from './use-my-academies';
import { useSelectedAcademy } from './use-selected-academy';

const APPROVAL_POLL_INTERVAL_MS = 4_000;

function PendingStatus({ membershipId }: { membershipId: string }) {
  const runAction = useOnlineAction();
  useMyAcademies(useFocusedInterval(APPROVAL_POLL_INTERVAL_MS));
  const cancelRequest = () =>
    runAction(
      membershipRoutes.update,
      { id: membershipId, status: 'removed' },
      { successMessage: 'Pedido cancelado.' },
    );
  return (
    <Row wrap justify="space-between" role="status">
      <Badge label="Aguardando aprovação" icon={Clock} />
      <Button
        variant="plain"
        label="Cancelar"
        accessibilityLabel="Cancelar pedido"
        onPress={cancelRequest}
      />
    </Row>
  );
}

interface JoinControlProps extends Pick<ButtonProps, 'variant'> {
  academyId: string;
}

/** The button that asks to join, replaced by the request's state once it is sent. */
export function JoinControl({ academyId, variant = 'tinted' }: JoinControlProps) {
  const { createId } = useServices();
  const runAction = useOnlineAction();
  const { academies, pendingAcademies } = useMyAcademies();
  const { selectAcademy } = useSelectedAcademy();
  const pendingAcademy = pendingAcademies.find(({ id }) => id === academyId);

  function openWall() {
    selectAcademy(academyId);
    router.dismissTo('/mural');
  }

  if (pendingAcademy) return <PendingStatus membershipId={pendingAcademy.membershipId} />;
  if (academies.some(({ id }) => id === academyId)) {
    return (
      <Row wrap justify="space-between" role="status">
        <Badge label="Você faz parte" tone="done" icon={Check} />
        <Button variant="plain" label="Abrir o mural" onPress={openWall} />
      </Row>
    );
  }
  return (
    <Button
      label="Pedir para entrar"
      variant={variant}
      compact={variant !== 'primary'}
      onPress={() => runAction(membershipRoutes.request, { id: createId(), academyId })}
    />
  );
}
