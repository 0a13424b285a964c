import { router } from 'expo-router';
import School from 'lucide-react-native/icons/school';
import { QueryFallback } from '../../data/query-fallback';
import type { Query } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PendingAcademies } from './pending-academies';
import { useMyAcademies } from './use-my-academies';

export const SEARCH_ACTION = {
  label: 'Buscar academia',
  onPress: () => router.push('/academias/buscar'),
};

export function CreateAcademyButton() {
  return (
    <Button variant="plain" label="Criar academia" onPress={() => router.push('/academias/nova')} />
  );
}

/** For a user with no active membership: their pending requests, or an invitation to join. */
export function NoAcademyState({ query }: { query: Query<unknown> }) {
  const isPending = useMyAcademies().pendingAcademies.length > 0;
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <>
      <PendingAcademies />
      <EmptyState
        icon={School}
        title={isPending ? 'Seu pedido foi enviado' : 'Entre na sua academia'}
        message={
          isPending
            ? 'O mural e os horários aparecem assim que um professor aprovar.'
            : 'Veja os horários e o que a turma está treinando. Seu diário continua só seu.'
        }
        action={{ ...SEARCH_ACTION, variant: isPending ? 'tinted' : 'primary' }}
      >
        <CreateAcademyButton />
      </EmptyState>
    </>
  );
}
