import type { Technique } from '@diario/core/api/techniques';
import { formatCount } from '@diario/core/rules/format';
import type { TechniqueFilters } from '@diario/core/rules/technique-search';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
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

  const listRef = useRef<FlashListRef<Technique>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  function clearSearch() {
    setQuery('');
    setFilters({});
  }

  return (
    <Column fill gap="sm">
      <SearchField label="Buscar técnicas e anotações" value={query} onChangeText={setQuery} />
      <List
        ref={listRef}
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
    </Column>
  );
}
