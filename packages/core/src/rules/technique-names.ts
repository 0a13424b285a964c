import type { Technique } from '../api/techniques';
import { filterByDiscipline } from './disciplines';
import { getArtPreset } from './positions';
import {
  deduplicateNames,
  isSameName,
  matchesSearchTerms,
  normalizeForSearch,
  parseSearchTerms,
} from './search';

const MAX_SUGGESTIONS = 6;

/** The most used first, each name once and in its most used spelling. */
function rankNames(names: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  const ranked = [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  return deduplicateNames(ranked.map(([name]) => name));
}

export function listUsedDisciplines(techniques: readonly Technique[]): string[] {
  return rankNames(techniques.map((technique) => technique.discipline));
}

export function listUsedPositions(techniques: readonly Technique[]): string[] {
  return rankNames(techniques.flatMap((technique) => technique.position ?? []));
}

export function listUsedTags(techniques: readonly Technique[]): string[] {
  return rankNames(techniques.flatMap((technique) => technique.tags));
}

/** The user's own positions in `discipline`, then the art's. */
export function listKnownPositions(techniques: readonly Technique[], discipline: string): string[] {
  return deduplicateNames([
    ...listUsedPositions(filterByDiscipline(techniques, discipline)),
    ...getArtPreset(discipline).positions,
  ]);
}

/** The first few of `names` that match `typedText`. */
export function suggestNames(names: readonly string[], typedText: string): string[] {
  const terms = parseSearchTerms(typedText);
  return names
    .filter((name) => matchesSearchTerms(normalizeForSearch(name), terms))
    .slice(0, MAX_SUGGESTIONS);
}

/** Appends `typedTags` to `tags`, each once and in the spelling that `knownTags` has for it. */
export function appendTags(
  tags: readonly string[],
  typedTags: readonly string[],
  knownTags: readonly string[],
): string[] {
  const addedTags = typedTags
    .map((tag) => tag.trim())
    .filter(Boolean)
    .map((tag) => knownTags.find((knownTag) => isSameName(knownTag, tag)) ?? tag);
  return deduplicateNames([...tags, ...addedTags]);
}
