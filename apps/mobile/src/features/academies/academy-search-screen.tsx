import { academyRoutes } from '@diario/core/api/academies';
import { findLinkedInviteCode } from '@diario/core/rules/invite-codes';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { QueryFallback } from '../../data/query-fallback';
import { useQuery } from '../../data/use-query';
import { EmptyState } from '../../ui/empty-state';
import { List, SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { AcademyCard } from './academy-card';
import { JoinControl } from './join-control';
import { CreateAcademyButton } from './no-academy-state';

export function AcademySearchScreen() {
  const [searchText, setSearchText] = useState('');
  const searchTerm = findLinkedInviteCode(searchText) ?? searchText.trim();
  const query = useQuery(academyRoutes.search, searchTerm ? { q: searchTerm } : null, {
    isTransient: true,
  });
  const results = query.error ? undefined : query.data?.items;

  const emptyState =
    searchTerm && !results ? (
      <QueryFallback query={query} />
    ) : (
      <EmptyState
        icon={Search}
        title={searchTerm ? 'Nenhuma academia encontrada' : 'Onde você treina?'}
        message={
          searchTerm
            ? 'Confira o nome ou peça o código de convite ao professor.'
            : 'Digite o nome, a cidade ou o código que o professor passou.'
        }
      >
        <CreateAcademyButton />
      </EmptyState>
    );

  return (
    <Screen title="Buscar academia" back scroll={false}>
      <SearchField
        label="Nome ou código de convite"
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
      />
      <SearchQueryContext value={searchText}>
        <List
          gap="md"
          data={searchTerm ? (results ?? []) : []}
          keyExtractor={(academy) => academy.id}
          renderItem={({ item }) => (
            <AcademyCard academy={item}>
              <JoinControl academyId={item.id} />
            </AcademyCard>
          )}
          empty={emptyState}
        />
      </SearchQueryContext>
    </Screen>
  );
}
