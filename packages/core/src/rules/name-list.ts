import { deduplicateNames } from './search';

export const MAX_PASTED_NAME_COUNT = 500;

// Chat apps insert zero-width and direction characters around list markers.
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

/** From the first letter to the last letter, digit or closing parenthesis of a line. */
const NAME_PATTERN = /\p{L}(.*[\p{L}\d)])?/u;

/** One name a line. Only a single line is split at commas, so "Silva, Ana" in a list is one name. */
function splitItems(text: string): string[] {
  const lines = text.trim().split(/[\r\n\u2028\u2029]/);
  return lines.length > 1 ? lines : text.split(/[,;]/);
}

/** The distinct names in pasted text, without numbering, bullets, emoji or blank lines. */
export function parseNameList(text: string): string[] {
  const items = splitItems(text.normalize('NFC').replace(INVISIBLE_CHARACTERS, ''));
  const names = items.flatMap((item) => NAME_PATTERN.exec(item)?.[0].replace(/\s+/g, ' ') ?? []);
  return deduplicateNames(names);
}
