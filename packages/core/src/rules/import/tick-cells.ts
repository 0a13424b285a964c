import { findNumber, isBlankCell, normalizeCell } from './cell-text';

const CHECK_MARK = /^[✓✔✅☑]\ufe0f?$/;
const AFFIRMATIVE_VALUE =
  /^(s|sim|y|yes|yes_manual|[x×]|ok|true|=true\(\)|v|verdadeiro|p|presente|fui|treinei|feit[oa]|concluid[oa]|realizad[oa]|done|completed|🥋|🥊)$/;
/** "R$ -" is a zero in the accounting format. */
const NEGATIVE_VALUE =
  /^(n|no|false|=false\(\)|falso|f|skip|unknown|yes_auto|r?\$-|[✗✘❌☐]\ufe0f?)$/;
/** These mean a day off even among other text, where "N" or "0" may not. */
const REST_VALUE =
  /^(descanso|folga|feriado|ferias|falt(a|ei|ou)|ausente|cancelad[oa]|sem (treino|aula)|nao( treinei| fui)?|rest( day)?)$/;

export function isCheckMark(cell: string): boolean {
  return CHECK_MARK.test(cell);
}

export function isAffirmativeCell(cell: string): boolean {
  return isCheckMark(cell) || AFFIRMATIVE_VALUE.test(normalizeCell(cell));
}

export function isRestCell(cell: string): boolean {
  return REST_VALUE.test(normalizeCell(cell));
}

/** The classes that `cell` marks: 0 for "Não", 1 for "x", 2 for "xx" or "2x". Otherwise undefined. */
export function countTicks(cell: string): number | undefined {
  if (isBlankCell(cell)) return 0;
  const words = normalizeCell(cell);
  const text = words.replaceAll(' ', '');
  const value = findNumber(text);
  if (value === 1 || isCheckMark(cell) || AFFIRMATIVE_VALUE.test(text)) return 1;
  if (value === 0 || NEGATIVE_VALUE.test(text) || REST_VALUE.test(words)) return 0;
  if (/^x{2,5}$/.test(text)) return text.length;
  return /^([1-5]x|x[1-5])$/.test(text) ? Number(text.replace('x', '')) : undefined;
}

/** True for a single letter or symbol that `countTicks` cannot read. */
export function isUnknownMark(cell: string): boolean {
  return /^\D\ufe0f?$/u.test(cell) && countTicks(cell) === undefined;
}
