import {
  buildSearchEntries,
  matchesFilters,
  prepareSearchTexts,
  searchTechniques,
  type SearchEntry,
  type TechniqueFilters,
} from '@diario/core/rules/technique-search';
import { useEffect, useMemo } from 'react';
import { useTable } from '../../data/use-diary';

/** Small enough to be normalized within one frame. */
const BATCH_SIZE = 200;

/** Returns the function that cancels the remaining batches. */
function prepareInBatches(entries: readonly SearchEntry[]): () => void {
  let timer = setTimeout(() => prepareBatch(0));
  function prepareBatch(startIndex: number) {
    const endIndex = startIndex + BATCH_SIZE;
    entries.slice(startIndex, endIndex).forEach(prepareSearchTexts);
    if (endIndex < entries.length) timer = setTimeout(() => prepareBatch(endIndex));
  }
  return () => clearTimeout(timer);
}

/** The user's techniques that match. `filters` must keep its identity between keystrokes. */
export function useTechniqueSearch(query: string, filters?: TechniqueFilters) {
  const techniques = useTable('techniques');
  const notes = useTable('notes');
  const entries = useMemo(
    () => buildSearchEntries(techniques.values(), notes.values()),
    [techniques, notes],
  );
  useEffect(() => prepareInBatches(entries), [entries]);

  const filteredEntries = useMemo(
    () => (filters ? entries.filter((entry) => matchesFilters(entry.technique, filters)) : entries),
    [entries, filters],
  );
  const results = useMemo(() => searchTechniques(filteredEntries, query), [filteredEntries, query]);
  return {
    results,
    /** For the field's `onFocus`: finishes the remaining batches while the keyboard opens. */
    prepareSearch: () => entries.forEach(prepareSearchTexts),
  };
}
