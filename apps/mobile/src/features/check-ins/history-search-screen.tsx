import { formatCount } from '@diario/core/rules/format';
import { getCheckInSearchText, groupByMonth, searchHistory } from '@diario/core/rules/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useBatchedPreparation } from '../../data/use-batched-preparation';
import { useTable } from '../../data/use-diary';
import { EmptyState } from '../../ui/empty-state';
import { SearchQueryContext } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { HistoryList } from './history-list';
import { useCheckInsWhileFocused } from './use-check-ins-while-focused';

/** Small enough to be normalized within one frame. */
const BATCH_SIZE = 1000;

export function HistorySearchScreen() {
  const [query, setQuery] = useState('');
  const checkIns = useCheckInsWhileFocused();
  const techniques = useTable('techniques');
  useBatchedPreparation(checkIns, getCheckInSearchText, BATCH_SIZE);
  const months = useMemo(() => groupByMonth(checkIns), [checkIns]);
  const matches = useMemo(
    () => searchHistory(months, techniques, query),
    [months, techniques, query],
  );
  const matchCount = matches.reduce((count, month) => count + month.checkIns.length, 0);

  return (
    <Screen title="Histórico" subtitle={formatCount(matchCount, 'treino')} back scroll={false}>
      <SearchField
        label="Buscar treinos e anotações"
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
      <SearchQueryContext value={query}>
        <HistoryList
          months={matches}
          empty={
            <EmptyState
              icon={SearchX}
              title="Nenhum treino encontrado"
              message="Busque por modalidade, técnica ou uma palavra da anotação."
            />
          }
        />
      </SearchQueryContext>
    </Screen>
  );
}
