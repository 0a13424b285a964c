import { sanitizeText } from '@diario/core/api/fields';
import { HEADER_SEARCH_ROW_COUNT } from '@diario/core/rules/import/find-table';
import { validateColumnCount, validateRowCount } from '@diario/core/rules/import/limits';
import type { SheetRow } from '@diario/core/rules/import/table';
import type { RowLocation } from './problems';

/** Excel's own limit. Empty rows count only against this one. */
const MAX_LINE_COUNT = 1_048_576;

/** Skips an empty row, and throws a 413 as soon as `rows` is too long or too wide. */
export function appendRow(rows: SheetRow[], location: RowLocation, rawCells: readonly string[]) {
  if (location.line > MAX_LINE_COUNT) validateRowCount(location.line);
  const cells = rawCells.map((cell) => cell && sanitizeText(cell).normalize());
  while (cells.at(-1) === '') cells.pop();
  if (cells.length === 0) return;
  validateColumnCount(cells.length);
  rows.push({ ...location, cells });
  validateRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
}
