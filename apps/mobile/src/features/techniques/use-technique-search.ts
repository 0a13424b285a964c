import {
  compareNewestFirst,
  createSearchTextReader,
  matchesFilters,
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
  const sorted = useMemo(() => [...techniques.values()].sort(compareNewestFirst), [techniques]);
  const readSearchTexts = useMemo(() => createSearchTextReader(notes.values()), [notes]);
  useBatchedPreparation(sorted, readSearchTexts, BATCH_SIZE);

  const filtered = useMemo(
    () => (filters ? sorted.filter((technique) => matchesFilters(technique, filters)) : sorted),
    [sorted, filters],
  );
  return useMemo(
    () => searchTechniques(filtered, readSearchTexts, query),
    [filtered, readSearchTexts, query],
  );
}
