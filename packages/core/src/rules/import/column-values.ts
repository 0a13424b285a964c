import type { SheetColumn } from '../../api/imports';
import { MAX_VALUE_LENGTH } from './cell-text';
import { MAX_FILTER_VALUE_COUNT } from './limits';
import { getCell, type SheetRow, type Table } from './table';

export const TAG_TITLE = /^(activities|atividades|tags)$/i;
const TAG_SEPARATOR = ' | ';
const MAX_TAG_COUNT = 200;

/** The cell or, in a column of tags such as "amigos | judô", each of its tags. */
export function listCellValues({ titles }: Table, row: SheetRow, columnIndex: number): string[] {
  const cell = getCell(row, columnIndex);
  const hasTags = cell.includes(TAG_SEPARATOR) && TAG_TITLE.test(titles[columnIndex] ?? '');
  return hasTags ? cell.split(TAG_SEPARATOR, MAX_TAG_COUNT) : [cell];
}

export function isTagColumn(table: Table, columnIndex: number): boolean {
  return (
    TAG_TITLE.test(table.titles[columnIndex] ?? '') &&
    table.rows.some((row) => getCell(row, columnIndex).includes(TAG_SEPARATOR))
  );
}

function countValues(table: Table, columnIndex: number): SheetColumn['values'] {
  const counts = new Map<string, number>();
  for (const row of table.rows) {
    for (const value of listCellValues(table, row, columnIndex)) {
      counts.set(value, (counts.get(value) ?? 0) + 1);
      if (counts.size > MAX_FILTER_VALUE_COUNT || value.length > MAX_VALUE_LENGTH) return null;
    }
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
