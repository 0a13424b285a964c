/** Removes case, accents, hyphens and spaces: "Mata-leão" becomes "mataleao". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s\u2010-\u2015-]/g, '')
    .toLowerCase();
}

/** Joins `fields` with NUL, which stored text never contains, so no term matches across two. */
export function buildSearchText(fields: readonly (string | null)[]): string {
  return normalizeForSearch(fields.join('\0'));
}

export function isSameName(first: string, second: string): boolean {
  return first === second || normalizeForSearch(first) === normalizeForSearch(second);
}

/** The normalized words of `query`. A text matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeForSearch).filter(Boolean);
}

export function matchesSearchTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** Keeps the first spelling of each name. */
export function deduplicateNames(names: Iterable<string>): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = normalizeForSearch(name);
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.some((candidate) => isSameName(candidate, name));
}
