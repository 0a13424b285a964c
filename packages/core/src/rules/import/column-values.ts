import type { SheetColumn } from '../../api/imports';
import { MAX_VALUE_LENGTH } from './cell-text';
import { MAX_FILTER_VALUE_COUNT } from './limits';
import { getCell, type Table } from './table';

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
