import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { QueryFallback } from '../../data/query-fallback';
import type { Query } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** Says why a list of students is empty: it has not loaded, nobody matches, or there is nobody. */
export function NoStudentsState({
  query,
  searchText,
}: {
  query: Query<unknown>;
  searchText: string;
}) {
  if (!query.data) return <QueryFallback query={query} />;
  if (searchText) return <EmptyState title="Ninguém com esse nome" message="Confira a grafia." />;
  return (
    <EmptyState
      icon={Users}
      title="Ainda não há alunos aqui"
      message="Convide a turma ou adicione pelo nome quem não tem conta."
      action={{
        label: 'Adicionar alunos',
        variant: 'tinted',
        onPress: () => router.push('/painel/sem-conta/adicionar'),
      }}
    >
      <Button variant="plain" label="Ver convite" onPress={() => router.push('/painel/convite')} />
    </EmptyState>
  );
}
