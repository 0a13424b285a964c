import {
  buildSearchEntries,
  matchesFilters,
  prepareSearchTexts,
  searchTechniques,
  type TechniqueFilters,
} from '@diario/core/rules/technique-search';
import { useMemo } from 'react';
import { useBatchedPreparation } from '../../data/use-batched-preparation';
import { useTable } from '../../data/use-diary';

/** Small enough to be normalized within one frame. */
const BATCH_SIZE = 200;

/** The user's techniques that match. `filters` must keep its identity between keystrokes. */
export function useTechniqueSearch(query: string, filters?: TechniqueFilters) {
  const techniques = useTable('techniques');
  const notes = useTable('notes');
  const entries = useMemo(
    () => buildSearchEntries(techniques.values(), notes.values()),
    [techniques, notes],
  );
  useBatchedPreparation(entries, prepareSearchTexts, BATCH_SIZE);

  const filteredEntries = useMemo(
    () => (filters ? entries.filter((entry) => matchesFilters(entry.technique, filters)) : entries),
    [entries, filters],
  );
  return useMemo(() => searchTechniques(filteredEntries, query), [filteredEntries, query]);
}
