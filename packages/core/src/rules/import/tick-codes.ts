import { getCell, listColumnIndexes, type Table } from './table';

/** Habit trackers number these states. 1 is a day that a weekly goal excuses, and no class. */
const STATES_BY_CODE = new Map([
  ['-1', 'UNKNOWN'],
  ['0', 'NO'],
  ['1', 'YES_AUTO'],
  ['2', 'YES_MANUAL'],
  ['3', 'SKIP'],
]);

/** Replaces the codes with their names. A -1, which no count has, tells codes from counts. */
export function decodeTickCodes(table: Table): Table {
  const { titles, rows } = table;
  const columns = new Set(
    listColumnIndexes(table).filter((column) =>
      rows.every((row) => STATES_BY_CODE.has(getCell(row, column))),
    ),
  );
  const hasCode = (code: string) =>
    rows.some(({ cells }) => cells.some((cell, column) => cell === code && columns.has(column)));
  if (!hasCode('-1') || !hasCode('2')) return table;
  const decodeCell = (cell: string, column: number) =>
    columns.has(column) ? (STATES_BY_CODE.get(cell) ?? cell) : cell;
  return { titles, rows: rows.map((row) => ({ ...row, cells: row.cells.map(decodeCell) })) };
}
