import type { SheetSettings } from '../../api/imports';
import { includesName } from '../search';
import type { DatedRow } from './date-cells';
import { findKnownDiscipline, getSheetSubject, splitDisciplineList } from './name-cells';
import type { RowFilter } from './row-filter';
import { getCell } from './table';
import { getTitleDiscipline, listMarkedColumns } from './tick-columns';

/** The source of one check-in. A row of the sheet may give several. */
export interface ClassRow extends DatedRow {
  /** As the sheet spells it. Empty where the row names none. */
  disciplineText: string;
  /** The column that marks this class, in a sheet of tick columns. */
  tickColumn?: number;
  /** Of the whole row. */
  classCount: number;
}

export interface ClassFormat {
  titles: readonly string[];
  settings: SheetSettings;
  filter: RowFilter;
  ignoredTickColumns: readonly number[];
  ownDisciplines: readonly string[];
}

type RowClass = Pick<ClassRow, 'disciplineText' | 'tickColumn'>;

function listMarkedClasses(
  row: DatedRow,
  { titles, settings, ignoredTickColumns }: ClassFormat,
): RowClass[] {
  const classes = listMarkedColumns(row, settings.tickColumns).map((tickColumn) => ({
    tickColumn,
    disciplineText: getTitleDiscipline(titles[tickColumn]),
  }));
  // A duration that belongs to no other activity is a class, which takes the default discipline.
  const hasUnmarkedClass =
    classes.length === 0 &&
    /[1-9]/.test(getCell(row, settings.durationColumn)) &&
    listMarkedColumns(row, ignoredTickColumns).length === 0;
  return hasUnmarkedClass ? [{ disciplineText: '' }] : classes;
}

function listDisciplineTexts(
  row: DatedRow,
  keptValue: string,
  { settings, filter, ownDisciplines }: ClassFormat,
): string[] {
  const isDiscipline = (name: string) =>
    name && (findKnownDiscipline(name) ?? includesName(ownDisciplines, name));
  const cell = getCell(row, settings.disciplineColumn);
  if (!cell)
    return [
      [filter.hasTags ? keptValue : '', getSheetSubject(row.section)].find(isDiscipline) ?? '',
    ];
  const names = splitDisciplineList(cell);
  return names && !includesName(ownDisciplines, cell) ? names : [cell];
}

/** Empty for a day off. Throws a `UserFacingError` when it is unclear whether `row` is one. */
export function listClassRows(row: DatedRow, format: ClassFormat): ClassRow[] {
  const keptValues = format.filter.listKeptValues(row);
  if (keptValues.length === 0) return [];
  const classes =
    format.settings.tickColumns.length > 0
      ? listMarkedClasses(row, format)
      : keptValues
          .flatMap((value) => listDisciplineTexts(row, value, format))
          .map((disciplineText) => ({ disciplineText }));
  return classes.map((rowClass) => ({ ...row, ...rowClass, classCount: classes.length }));
}
