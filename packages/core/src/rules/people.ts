import { compareNames } from './collation';
import { isSameName } from './search';

export function sortByDisplayName<Item extends { displayName: string }>(
  people: readonly Item[],
): Item[] {
  return [...people].sort((first, second) => compareNames(first.displayName, second.displayName));
}

export function hasSameFirstName(first: string, second: string): boolean {
  const getFirstName = (fullName: string) => fullName.split(' ')[0] ?? '';
  return isSameName(getFirstName(first), getFirstName(second));
}
