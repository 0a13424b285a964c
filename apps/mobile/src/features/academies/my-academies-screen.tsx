import { membershipRoutes } from '@diario/core/api/memberships';
import { useOnlineAction } from '../../data/use-online-action';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ROLE_LABELS } from '../memberships/role-labels';
import { openTimetable } from '../timetable/navigation';
import { AcademyCard } from './academy-card';
import { CreateAcademyButton, NoAcademyState, SEARCH_ACTION } from './no-academy-state';
import { PendingAcademies } from './pending-academies';
import { useMyAcademies, type MyAcademy } from './use-my-academies';

const TITLE = 'Minhas academias';

function MembershipCard({ academy }: { academy: MyAcademy }) {
  const runAction = useOnlineAction();
  const leaveAcademy = () =>
    runAction(
      membershipRoutes.update,
      { id: academy.membershipId, status: 'removed' },
      {
        confirmation: {
          title: `Sair de ${academy.name}?`,
          message:
            'Seus check-ins e técnicas saem do mural e continuam no seu diário. Para voltar, será preciso pedir de novo.',
          confirmLabel: 'Sair da academia',
          destructive: true,
        },
        successMessage: 'Você saiu da academia.',
      },
    );
  return (
    <AcademyCard academy={academy}>
      <Row wrap justify="space-between">
        <Badge label={ROLE_LABELS[academy.role]} />
        <Row gap="lg">
          <Button variant="plain" label="Horários" onPress={() => openTimetable(academy.id)} />
          <Button
            variant="plain"
            label="Sair"
            accessibilityLabel={`Sair de ${academy.name}`}
            onPress={leaveAcademy}
          />
        </Row>
      </Row>
    </AcademyCard>
  );
}

export function MyAcademiesScreen() {
  const { academies, query } = useMyAcademies();
  if (academies.length === 0) {
    return (
      <Screen title={TITLE} back>
        <NoAcademyState query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} back>
      {academies.map((academy) => (
        <MembershipCard key={academy.id} academy={academy} />
      ))}
      <PendingAcademies />
      <Button {...SEARCH_ACTION} variant="tinted" />
      <CreateAcademyButton />
    </Screen>
  );
}
