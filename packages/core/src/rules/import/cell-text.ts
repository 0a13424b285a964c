/** Longer text is no title, date, duration or filter value, so it is never matched as one. */
export const MAX_VALUE_LENGTH = 80;

const MAX_QUOTED_LENGTH = 40;

/** Lower case, without accents and with single spaces. Empty past `MAX_VALUE_LENGTH`. */
export function normalizeCell(cell: string): string {
  if (!cell || cell.length > MAX_VALUE_LENGTH) return '';
  return cell
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b-\u200f]|^'/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** Watches and people also write dashes or "N/A" for a missing value. */
export function isBlankCell(cell: string): boolean {
  return /^([-–—]{0,3}|#?n\/[ad]|null)$/i.test(cell);
}

/** False for a blank duration, and for the "0:00" that a formula gives in its place. */
export function hasNonzeroDigit(cell: string): boolean {
  return /[1-9]/.test(cell);
}

const FORMATTED_NUMBER = /^(?:'|="?)?(?:r?\$\s*)?\+?(\d+)(?:[.,](\d*))?(?:e([+-]?\d+))?\s?(%?)"?$/i;

/**
 * Reads "1,50", "1,20E+02", "100%", "R$ 1,00" and `="1"`. Undefined for other text, and for a
 * number such as "4,60E+04", whose notation has dropped integer digits.
 */
export function findNumber(cell: string): number | undefined {
  const match = cell.length <= MAX_VALUE_LENGTH && FORMATTED_NUMBER.exec(cell);
  if (!match) return;
  const [, integerDigits, fractionDigits = '', exponent = 0, percentSign] = match;
  if (fractionDigits.length < Number(exponent)) return;
  return Number(`${integerDigits}.${fractionDigits}e${exponent}`) / (percentSign ? 100 : 1);
}

/** Rewrites a formatted number, such as "5,0" or the year "2.026", in plain notation. */
export function stripNumberFormat(cell: string): string {
  const ungrouped = cell.replace(/^(\d\d?)[.,\s](\d{3})$/, '$1$2');
  // Bare digits keep their leading zeros, as in the year "09".
  return /^\d+$/.test(ungrouped) ? ungrouped : String(findNumber(cell) ?? cell);
}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}
