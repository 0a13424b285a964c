import type { TechniqueNote } from '../api/notes';
import type { Technique } from '../api/techniques';
import { isSameName, matchesSearchTerms, normalizeForSearch, parseSearchTerms } from './search';

interface SearchTexts {
  name: string;
  /** The technique's own fields, then each of its notes. */
  all: string[];
}

export interface SearchEntry {
  technique: Technique;
  notes: TechniqueNote[];
  /** Filled on first use, since normalizing a large library takes longer than a frame. */
  texts?: SearchTexts;
}

export interface TechniqueFilters {
  discipline?: string;
  position?: string;
  tag?: string;
  isFavorite?: boolean;
}

// Rows are immutable, so after an edit only the changed row is normalized again.
const normalizedTextByRow = new WeakMap<Technique | TechniqueNote, string>();

function listSearchedFields(row: Technique | TechniqueNote): string[] {
  if ('techniqueId' in row) return [row.text];
  return [row.name, row.position ?? '', ...row.tags, row.description ?? ''];
}

function getNormalizedText(row: Technique | TechniqueNote): string {
  let text = normalizedTextByRow.get(row);
  if (text === undefined) {
    // A term never contains a line break, so it cannot match across two fields.
    text = listSearchedFields(row).map(normalizeForSearch).join('\n');
    normalizedTextByRow.set(row, text);
  }
  return text;
}

/** Call it ahead of a search to take the cost of normalization off the first keystroke. */
export function prepareSearchTexts(entry: SearchEntry): SearchTexts {
  return (entry.texts ??= {
    name: normalizeForSearch(entry.technique.name),
    all: [entry.technique, ...entry.notes].map(getNormalizedText),
  });
}

export function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }) {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** One entry for each technique, newest first. */
export function buildSearchEntries(
  techniques: Iterable<Technique>,
  notes: Iterable<TechniqueNote>,
): SearchEntry[] {
  const entriesById = new Map<string, SearchEntry>();
  for (const technique of [...techniques].sort(compareNewestFirst)) {
    entriesById.set(technique.id, { technique, notes: [] });
  }
  for (const note of notes) entriesById.get(note.techniqueId)?.notes.push(note);
  return [...entriesById.values()];
}

export function matchesFilters(technique: Technique, filters: TechniqueFilters): boolean {
  const { discipline, position, tag, isFavorite } = filters;
  return (
    (!isFavorite || technique.isFavorite) &&
    (!discipline || isSameName(technique.discipline, discipline)) &&
    (!position || isSameName(technique.position ?? '', position)) &&
    (!tag || technique.tags.some((candidate) => isSameName(candidate, tag)))
  );
}

/** The techniques that contain every word of `query`, an exact name first and then matches by name. */
export function searchTechniques(entries: readonly SearchEntry[], query: string): Technique[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return entries.map((entry) => entry.technique);

  const exactName = terms.join('');
  const exactMatches: Technique[] = [];
  const nameMatches: Technique[] = [];
  const otherMatches: Technique[] = [];
  for (const entry of entries) {
    const { name, all } = prepareSearchTexts(entry);
    if (name === exactName) {
      exactMatches.push(entry.technique);
    } else if (matchesSearchTerms(name, terms)) {
      nameMatches.push(entry.technique);
    } else if (terms.every((term) => all.some((text) => text.includes(term)))) {
      otherMatches.push(entry.technique);
    }
  }
  return exactMatches.concat(nameMatches, otherMatches);
}
