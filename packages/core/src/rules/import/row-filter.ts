import { UserFacingError } from '../../api/errors';
import { NO_COLUMN, type ColumnMapping, type SheetSettings } from '../../api/imports';
import { isBlankCell, quoteCell } from './cell-text';
import { describeColumn, isTagColumn, listCellValues } from './column-values';
import { createRestDayDetector, findAttendanceRule, type AttendanceRule } from './days-off';
import type { SheetRow, Table } from './table';

type FilterSettings = Pick<SheetSettings, 'filterColumn' | 'filterValues'>;

export interface RowFilter {
  settings: FilterSettings;
  /** The values are tags, which may name the discipline. */
  hasTags: boolean;
  /** A value for each class that `row` has. Throws a `UserFacingError` for an unclear value. */
  listKeptValues: (row: SheetRow) => string[];
}

const UNFILTERED_RULE: AttendanceRule = { column: NO_COLUMN, countClasses: () => 1 };

function buildCorrectedRule(
  proposedRule: AttendanceRule,
  { filterColumn, filterValues = [] }: Partial<FilterSettings>,
): AttendanceRule {
  if (filterColumn === undefined) return proposedRule;
  if (filterColumn === NO_COLUMN) return UNFILTERED_RULE;
  const baseRule = filterColumn === proposedRule.column ? proposedRule : UNFILTERED_RULE;
  return {
    column: filterColumn,
    countClasses: (value) => (filterValues.includes(value) ? baseRule.countClasses(value) || 1 : 0),
  };
}

/** Filters by `corrections` where given, and otherwise by the column that marks the days off. */
export function createRowFilter(
  table: Table,
  mapping: ColumnMapping,
  tickColumns: readonly number[],
  corrections: Partial<FilterSettings>,
): RowFilter {
  const proposedRule = findAttendanceRule(table, mapping) ?? UNFILTERED_RULE;
  const rule = buildCorrectedRule(proposedRule, corrections);
  const { title, values } = describeColumn(table, rule.column);
  const isRestDay = createRestDayDetector(table, mapping);
  // The marks in tick columns settle what an unclear value leaves open.
  const countClasses = (value: string) =>
    rule.countClasses(value) ?? (tickColumns.length > 0 ? 1 : undefined);

  /** A filter on another column does not bring the days off back. Removing the filter does. */
  function isDayOff(row: SheetRow): boolean {
    if (corrections.filterColumn === NO_COLUMN || corrections.filterColumn === proposedRule.column)
      return false;
    const isDenied = listCellValues(table, row, proposedRule.column).every(
      (value) => !isBlankCell(value) && proposedRule.countClasses(value) === 0,
    );
    return isDenied || isRestDay(row);
  }

  function repeatValue(value: string): string[] {
    const classCount = countClasses(value);
    if (classCount !== undefined) return Array<string>(classCount).fill(value);
    throw new UserFacingError(
      `A marcação ${quoteCell(value)} em ${quoteCell(title)} não está clara. Escreva x para um treino e 2x para dois, ou marque esse valor em Filtro.`,
    );
  }

  return {
    // The user cannot choose among too many values, so such a column is not shown as the filter.
    settings:
      values && rule.column !== NO_COLUMN
        ? {
            filterColumn: rule.column,
            filterValues: values.map(({ value }) => value).filter(countClasses),
          }
        : { filterColumn: NO_COLUMN, filterValues: [] },
    hasTags: isTagColumn(table, rule.column),
    listKeptValues: (row) =>
      isDayOff(row) ? [] : listCellValues(table, row, rule.column).flatMap(repeatValue),
  };
}
