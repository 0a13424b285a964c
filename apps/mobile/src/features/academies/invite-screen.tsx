import { academyRoutes } from '@diario/core/api/academies';
import { hasStatus } from '@diario/core/api/errors';
import { clearInitialURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { QueryFallback } from '../../data/query-fallback';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AcademyCard } from './academy-card';
import { JoinControl } from './join-control';
import { SEARCH_ACTION } from './no-academy-state';

function InviteContent({ inviteCode }: { inviteCode: string }) {
  const query = useQuery(academyRoutes.getByInviteCode, { inviteCode });
  if (hasStatus(query.error, 404, 422)) {
    return (
      <EmptyState
        icon={Unlink}
        title="Este convite não vale mais"
        message="Peça outro ao professor ou busque a academia pelo nome."
        action={SEARCH_ACTION}
      />
    );
  }
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      <AcademyCard academy={query.data}>
        <JoinControl academyId={query.data.id} variant="primary" />
      </AcademyCard>
      <Text tone="muted">
        A turma vê seu nome, sua foto e suas faixas, e os professores veem sua presença. O resto do
        diário só aparece se você compartilhar.
      </Text>
    </>
  );
}

/** Where an invite link leads. The request takes a tap, since it reveals the user to staff. */
export function InviteScreen() {
  const { code } = useLocalSearchParams<{ code: string }>();
  // Otherwise the next account to sign in on this phone would get the same invite.
  useEffect(() => clearInitialURL(), [code]);
  return (
    <Screen
      title="Convite"
      back
      footer={
        <Button
          variant="plain"
          label="Ir para o meu diário"
          onPress={() => router.dismissTo('/')}
        />
      }
    >
      <InviteContent inviteCode={code} />
    </Screen>
  );
}
