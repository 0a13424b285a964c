import { isDateCell } from './date-cells';
import { findKnownDiscipline } from './name-cells';

export interface MergedRange {
  /** The range's first column, zero-based. */
  column: number;
  firstLine: number;
  lastLine: number;
}

/**
 * True for a row with its own date, or with its own discipline beside a single merged cell. Any
 * other row may only continue the class above, or share its duration.
 */
function isSeparateClass(cells: readonly string[], mergedCellCount: number): boolean {
  return cells.some(isDateCell) || (mergedCellCount === 1 && cells.some(findKnownDiscipline));
}

/**
 * Only the first row of a merged range holds its text. The returned function copies that text into
 * the other rows that are separate classes, and must get the rows in order.
 */
export function createMergedCellFiller(ranges: readonly MergedRange[]) {
  const lastLinesByAddress = new Map(
    ranges.map(({ column, firstLine, lastLine }) => [`${firstLine}:${column}`, lastLine]),
  );
  const latestRangesByColumn = new Map<number, { text: string; lastLine: number }>();

  return (cells: readonly string[], line: number): readonly string[] => {
    if (ranges.length === 0) return cells;
    const mergedCells = cells.map((text, column) => {
      const lastLine = text && lastLinesByAddress.get(`${line}:${column}`);
      if (lastLine) latestRangesByColumn.set(column, { text, lastLine });
      const range = latestRangesByColumn.get(column);
      return !text && range && line <= range.lastLine ? range.text : '';
    });
    const mergedCellCount = mergedCells.filter(Boolean).length;
    const isFilled = mergedCellCount > 0 && isSeparateClass(cells, mergedCellCount);
    return isFilled ? mergedCells.map((text, column) => cells[column] || text) : cells;
  };
}
