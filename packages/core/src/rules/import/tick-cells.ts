import { isBlankCell, normalizeCell } from './cell-text';

const CHECK_MARK = /^[✓✔✅☑]\ufe0f?$/;
const AFFIRMATIVE_VALUE =
  /^(s|sim|y|yes|yes_manual|[x×]|ok|true|verdadeiro|p|presente|fui|feito|concluido|done|completed|🥋|🥊)$/;
const NEGATIVE_VALUE =
  /^(n|nao|no|false|falso|0([.,]0+)?|f|falta|ausente|skip|unknown|yes_auto|[✗✘❌☐]\ufe0f?)$/;
const REST_VALUE = /^(descanso|folga|faltei|nao (treinei|fui)|rest( day)?)$/;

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
  const text = normalizeCell(cell).replaceAll(' ', '');
  if (isAffirmativeCell(cell) || /^1([.,]0+)?$/.test(text)) return 1;
  if (NEGATIVE_VALUE.test(text) || isRestCell(cell)) return 0;
  if (/^x{2,5}$/.test(text)) return text.length;
  return /^([1-5]x|x[1-5])$/.test(text) ? Number(text.replace('x', '')) : undefined;
}
