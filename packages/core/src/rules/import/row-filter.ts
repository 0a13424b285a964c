import { NO_COLUMN, type SheetColumn, type SheetSettings } from '../../api/imports';
import { MAX_VALUE_LENGTH, normalizeCell } from './cell-text';
import { normalizeTitle } from './column-titles';
import { MAX_FILTER_VALUE_COUNT } from './limits';
import { getCell, type SheetRow, type Table } from './table';

type RowFilter = Pick<SheetSettings, 'filterColumn' | 'filterValues'>;

const ATTENDANCE_TITLE =
  /^(value|valor|status|treinei|treinou|fui|presenca|presente|feito|concluido|done|completed|attended|trained)$/;
const AFFIRMATIVE_VALUE =
  /^(s|sim|y|yes|yes_manual|x|ok|true|verdadeiro|p|presente|fui|feito|concluido|done|completed|[✓✔✅]\ufe0f?)$/;

function countValues({ rows }: Table, columnIndex: number): SheetColumn['values'] {
  const counts = new Map<string, number>();
  for (const row of rows) {
    const value = getCell(row, columnIndex);
    counts.set(value, (counts.get(value) ?? 0) + 1);
    if (counts.size > MAX_FILTER_VALUE_COUNT || value.length > MAX_VALUE_LENGTH) return null;
  }
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
}

export function describeColumn(table: Table, columnIndex: number): SheetColumn {
  const exampleRow = table.rows.find((row) => getCell(row, columnIndex));
  return {
    title: table.titles[columnIndex]?.slice(0, MAX_VALUE_LENGTH) || `Coluna ${columnIndex + 1}`,
    example: exampleRow ? getCell(exampleRow, columnIndex).slice(0, MAX_VALUE_LENGTH) : '',
    values: countValues(table, columnIndex),
  };
}

function listAffirmativeValues(column: SheetColumn | undefined): string[] {
  return (column?.values ?? [])
    .map(({ value }) => value)
    .filter((value) => AFFIRMATIVE_VALUE.test(normalizeCell(value)));
}

function isAttendanceColumn(column: SheetColumn): boolean {
  return (
    ATTENDANCE_TITLE.test(normalizeTitle(column.title)) && listAffirmativeValues(column).length > 0
  );
}

/** A sheet with a row for every day must not turn the days off into check-ins. */
export function proposeFilter(
  columns: readonly SheetColumn[],
  corrections: Partial<RowFilter>,
): RowFilter {
  const { filterColumn, filterValues = [] } = corrections;
  if (filterColumn !== undefined) return { filterColumn, filterValues };
  const index = columns.findIndex(isAttendanceColumn);
  return { filterColumn: index, filterValues: listAffirmativeValues(columns[index]) };
}

export function matchesFilter(row: SheetRow, { filterColumn, filterValues }: RowFilter): boolean {
  return filterColumn === NO_COLUMN || filterValues.includes(getCell(row, filterColumn));
}
