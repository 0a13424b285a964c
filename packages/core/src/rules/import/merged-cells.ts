import { isDateCell, isDayCell } from './date-cells';
import { findKnownDiscipline } from './name-cells';
import { findTimeOfDay, isClassTime } from './time-cells';

export interface MergedRange {
  /** The range's first column, zero-based. */
  column: number;
  firstLine: number;
  lastLine: number;
}

/** Beside a merged date, a row may instead list another technique of the class above. */
function describesAnotherClass(cells: readonly string[], mergedCells: readonly string[]): boolean {
  const hasMergedDate = mergedCells.some((cell) => isDateCell(cell) || isDayCell(cell));
  return cells.some(
    (cell) =>
      isDateCell(cell) ||
      (!hasMergedDate && isDayCell(cell)) ||
      isClassTime(findTimeOfDay(cell)) ||
      findKnownDiscipline(cell),
  );
}

/**
 * Only the first row of a merged range holds its text. The returned function copies that text into
 * the other rows that describe a class, and must get the rows in order.
 */
export function createMergedCellFiller(ranges: readonly MergedRange[]) {
  const lastLinesByAddress = new Map(
    ranges.map(({ column, firstLine, lastLine }) => [`${firstLine}:${column}`, lastLine]),
  );
  const latestRangesByColumn = new Map<number, { text: string; lastLine: number }>();

  return (cells: readonly string[], line: number): readonly string[] => {
    const mergedCells = cells.map((text, column) => {
      const lastLine = text && lastLinesByAddress.get(`${line}:${column}`);
      if (lastLine) latestRangesByColumn.set(column, { text, lastLine });
      const range = latestRangesByColumn.get(column);
      return !text && range && line <= range.lastLine ? range.text : '';
    });
    const mergedTexts = mergedCells.filter(Boolean);
    const isFilled =
      mergedTexts.length > 0 && describesAnotherClass(cells.filter(Boolean), mergedTexts);
    return isFilled ? mergedCells.map((text, column) => cells[column] || text) : cells;
  };
}
