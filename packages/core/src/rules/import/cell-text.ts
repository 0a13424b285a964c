/** Longer text is no title, date, duration or filter value, so it is never matched as one. */
export const MAX_VALUE_LENGTH = 80;

const MAX_QUOTED_LENGTH = 40;

/** Lower case, without accents and with single spaces. Empty past `MAX_VALUE_LENGTH`. */
export function normalizeCell(cell: string): string {
  if (cell.length > MAX_VALUE_LENGTH) return '';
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

/** Rewrites a whole number that a spreadsheet formatted, as "5.0" or "2.026", as bare digits. */
export function stripNumberFormat(cell: string): string {
  return cell.replace(/^(\d)[.,\s](\d{3})$/, '$1$2').replace(/^(\d+)[.,]0+$/, '$1');
}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}
