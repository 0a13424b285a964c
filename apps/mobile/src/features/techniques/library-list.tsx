import type { Technique } from '@diario/core/api/techniques';
import { formatCount } from '@diario/core/rules/format';
import type { TechniqueFilters } from '@diario/core/rules/technique-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List, SearchQueryContext } from '../../ui/list';
import { getRowPosition } from '../../ui/row-frame';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { LibraryFilters } from './library-filters';
import { openTechnique } from './navigation';
import { TechniqueRow } from './technique-row';
import { useTechniqueSearch } from './use-technique-search';

export function LibraryList({ techniques }: { techniques: readonly Technique[] }) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<TechniqueFilters>({});
  const results = useTechniqueSearch(query, filters);

  function clearSearch() {
    setQuery('');
    setFilters({});
  }

  return (
    <Column fill gap="sm">
      <SearchField label="Buscar técnicas e anotações" value={query} onChangeText={setQuery} />
      <SearchQueryContext value={JSON.stringify([query, filters])}>
        <List
          data={results}
          keyExtractor={(technique) => technique.id}
          renderItem={({ item, index }) => (
            <TechniqueRow
              {...getRowPosition(index, results.length)}
              technique={item}
              onOpen={openTechnique}
            />
          )}
          header={
            <Column gap="sm">
              <LibraryFilters techniques={techniques} filters={filters} onChange={setFilters} />
              <Text variant="caption" tone="muted" aria-live="polite">
                {formatCount(results.length, 'técnica')}
              </Text>
            </Column>
          }
          empty={
            <EmptyState
              icon={SearchX}
              title="Nenhuma técnica encontrada"
              message="Tente outra palavra ou tire algum filtro."
              action={{ label: 'Mostrar todas', variant: 'tinted', onPress: clearSearch }}
            />
          }
        />
      </SearchQueryContext>
    </Column>
  );
}
