import type { TechniqueNote } from '../api/notes';
import type { Technique } from '../api/techniques';
import { groupBy } from './group-by';
import { memoizeByIdentity } from './memoize';
import {
  buildSearchText,
  isSameName,
  matchesSearchTerms,
  normalizeForSearch,
  parseSearchTerms,
} from './search';

interface SearchTexts {
  name: string;
  /** The technique's own fields and its notes. */
  all: string;
}

/** Normalizes a technique on first use, since a large library would take longer than a frame. */
type SearchTextReader = (technique: Technique) => SearchTexts;

export interface TechniqueFilters {
  discipline?: string;
  position?: string;
  tag?: string;
  isFavorite?: boolean;
}

const textsByTechnique = new WeakMap<Technique, SearchTexts & { notes: TechniqueNote[] }>();

/** Rows are immutable, so after an edit only the changed technique is normalized again. */
function getSearchTexts(technique: Technique, notes: TechniqueNote[]): SearchTexts {
  const cachedTexts = textsByTechnique.get(technique);
  const hasSameNotes =
    cachedTexts?.notes.length === notes.length &&
    cachedTexts.notes.every((note, index) => note === notes[index]);
  if (hasSameNotes) return cachedTexts;

  const { name, position, tags, description } = technique;
  const fields = [name, position, ...tags, description, ...notes.map(({ text }) => text)];
  const texts = { name: normalizeForSearch(name), all: buildSearchText(fields), notes };
  textsByTechnique.set(technique, texts);
  return texts;
}

/** `notes` is not read until the first call of the returned function. */
export function createSearchTextReader(notes: Iterable<TechniqueNote>): SearchTextReader {
  let notesByTechniqueId: Map<string, TechniqueNote[]> | undefined;
  return memoizeByIdentity((technique) => {
    notesByTechniqueId ??= groupBy(notes, ({ techniqueId }) => techniqueId);
    return getSearchTexts(technique, notesByTechniqueId.get(technique.id) ?? []);
  });
}

type DatedRow = Pick<Technique, 'id' | 'createdAt'>;

/** The id breaks a tie, so that every device shows the same order. */
export function compareNewestFirst(first: DatedRow, second: DatedRow): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1;
  return first.createdAt < second.createdAt ? 1 : -1;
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
export function searchTechniques(
  techniques: readonly Technique[],
  readSearchTexts: SearchTextReader,
  query: string,
): readonly Technique[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return techniques;

  const exactName = terms.join('');
  const exactMatches: Technique[] = [];
  const nameMatches: Technique[] = [];
  const otherMatches: Technique[] = [];
  // On the first key, before the code is optimized, `for...of` takes nearly twice as long.
  techniques.forEach((technique) => {
    const { name, all } = readSearchTexts(technique);
    if (name === exactName) {
      exactMatches.push(technique);
    } else if (matchesSearchTerms(name, terms)) {
      nameMatches.push(technique);
    } else if (matchesSearchTerms(all, terms)) {
      otherMatches.push(technique);
    }
  });
  return exactMatches.concat(nameMatches, otherMatches);
}
