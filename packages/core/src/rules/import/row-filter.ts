import { NO_COLUMN, type SheetColumn, type SheetSettings } from '../../api/imports';
import { MAX_VALUE_LENGTH } from './cell-text';
import { countKnownTitles, normalizeTitle } from './column-titles';
import { MAX_FILTER_VALUE_COUNT } from './limits';
import { getCell, type SheetRow, type Table } from './table';
import { countTicks, isAffirmativeCell, isRestCell } from './tick-cells';

type RowFilter = Pick<SheetSettings, 'filterColumn' | 'filterValues'>;

const ATTENDANCE_TITLE =
  /^(value|valor|status|(treinei|treinou)( hoje)?|fui|(fui|foi) (ao treino|a aula|treinar)|presenca|presente|feito|concluido|done|completed|attended|trained)$/;
/** Under these titles, people write either a tick or what they trained. */
const ACTIVITY_TITLE = /^(treino|aula|training|class|workout)$/;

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

/** The values of `column` that mark a day of training. Empty unless it tells those days apart. */
function listTrainedValues(column: SheetColumn): string[] {
  const title = normalizeTitle(column.title);
  const values = (column.values ?? []).map(({ value }) => value);

  const isAttendance = ATTENDANCE_TITLE.test(title);
  const isActivity =
    ACTIVITY_TITLE.test(title) || countKnownTitles([title], ['disciplineColumn']) > 0;
  if (!isAttendance && !isActivity) return [];

  const isBoolean = values.every((value) => countTicks(value) !== undefined);
  if (isBoolean && values.some(countTicks)) return values.filter(countTicks);
  if (isAttendance) return values.filter(isAffirmativeCell);
  const restValues = values.filter(isRestCell);
  return restValues.length > 0 ? values.filter((value) => !restValues.includes(value)) : [];
}

/** A sheet with a row for every day must not turn the days off into check-ins. */
export function proposeFilter(
  columns: readonly SheetColumn[],
  corrections: Partial<RowFilter>,
): RowFilter {
  const { filterColumn, filterValues = [] } = corrections;
  if (filterColumn !== undefined) return { filterColumn, filterValues };
  const valuesByColumn = columns.map(listTrainedValues);
  const index = valuesByColumn.findIndex((values) => values.length > 0);
  return { filterColumn: index, filterValues: valuesByColumn[index] ?? [] };
}

export function matchesFilter(row: SheetRow, { filterColumn, filterValues }: RowFilter): boolean {
  return filterColumn === NO_COLUMN || filterValues.includes(getCell(row, filterColumn));
}
