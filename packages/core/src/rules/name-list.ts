import { UserFacingError } from '../api/errors';
import { isWithinLength } from '../api/fields';
import { MAX_LENGTH } from './limits';
import { deduplicateNames } from './search';

const MAX_NAME_COUNT = 500;

// Chat apps insert zero-width and direction characters around list markers.
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

/** From the first letter after any "1º" or "a)" to the last letter, digit or closing delimiter. */
const NAME_PATTERN = /(?![ºª]|\p{L}\))\p{L}(.*[\p{L}\d)"”])?/u;

/** A line such as "Turma infantil:". */
const HEADING_PATTERN = /:[\s*_]*$/;

/** One name a line. Only a single line is split at commas, so "Silva, Ana" in a list is one name. */
function splitItems(text: string): string[] {
  const lines = text.trim().split(/[\r\n\u2028\u2029]/);
  return lines.length > 1 ? lines : text.split(/[,;]/);
}

/** In a row pasted from a spreadsheet, the name is the first cell that has a letter. */
function extractName(item: string): string | undefined {
  const names = item.split('\t').map((cell) => NAME_PATTERN.exec(cell)?.[0]);
  return names.find(Boolean)?.replace(/\s+/g, ' ');
}

/** The distinct names in pasted text, without headings, numbering, bullets, emoji or blank lines. */
export function parseNameList(text: string): string[] {
  const items = splitItems(text.normalize('NFC').replace(INVISIBLE_CHARACTERS, ''));
  const nameItems = items.filter((item) => !HEADING_PATTERN.test(item));
  return deduplicateNames(nameItems.flatMap((item) => extractName(item) ?? []));
}

export function assertValidNameList(names: readonly string[]): void {
  if (names.length === 0) throw new UserFacingError('Digite ou marque pelo menos um nome.');
  if (names.length > MAX_NAME_COUNT) {
    throw new UserFacingError(`Adicione no máximo ${MAX_NAME_COUNT} nomes de cada vez.`);
  }
  const longName = names.find((name) => !isWithinLength(name, MAX_LENGTH.name));
  if (longName) {
    throw new UserFacingError(
      `“${longName.slice(0, 20)}…” passa de ${MAX_LENGTH.name} caracteres. Escreva um nome por linha.`,
    );
  }
}
