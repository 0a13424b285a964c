import { compareNames } from './collation';
import { isSameName, parseSearchTerms } from './search';

export function sortByDisplayName<Item extends { displayName: string }>(
  people: readonly Item[],
): Item[] {
  return [...people].sort((first, second) => compareNames(first.displayName, second.displayName));
}

export function hasSameFirstName(first: string, second: string): boolean {
  const getFirstName = (fullName: string) => fullName.split(' ')[0] ?? '';
  return isSameName(getFirstName(first), getFirstName(second));
}

/** True when one name has every word of the other, like "Ana Paula Costa" and "ana costa". */
export function isNameVariant(first: string, second: string): boolean {
  const hasAllWords = (name: string, otherName: string) =>
    parseSearchTerms(otherName).every((word) => parseSearchTerms(name).includes(word));
  return hasAllWords(first, second) || hasAllWords(second, first);
}
