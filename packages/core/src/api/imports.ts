import { array, object, string } from 'yup';
import type { Timestamp } from '../rules/dates';
import {
  MAX_COLUMN_COUNT,
  MAX_FILTER_VALUE_COUNT,
  MAX_TICK_COLUMN_COUNT,
} from '../rules/import/limits';
import type { CheckIn } from './check-ins';
import {
  booleanField,
  defineEnum,
  defineInteger,
  defineOptionalText,
  disciplineField,
  emptySchema,
  idField,
  idSchema,
  timeZoneField,
} from './fields';
import { defineReply, defineRoute, type InputOf, type Page } from './route';

export const COLUMN_FIELDS = [
  'dateColumn',
  'monthColumn',
  'yearColumn',
  'disciplineColumn',
  'durationColumn',
  'startTimeColumn',
  'endTimeColumn',
  'attireColumn',
  'noteColumn',
  'extraNoteColumn',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The column index that means "none". */
export const NO_COLUMN = -1;

/** Zero-based column indexes. Beside a month or a year column, `dateColumn` has the rest of the date. */
export type ColumnMapping = Record<ColumnField, number>;

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DurationUnit = 'minutes' | 'hours' | 'seconds';

/** How a sheet is read. The server proposes each setting that the request leaves out. */
export interface SheetSettings extends ColumnMapping {
  dateOrder: DateOrder;
  /** The unit of durations that are bare numbers. */
  durationUnit: DurationUnit;
  /** Whether times without an offset are in UTC instead of `timeZone`. */
  isUtc: boolean;
  /** Columns that have a discipline as their title. Each mark in them is a check-in. */
  tickColumns: number[];
  /** Whether a row's duration is divided among its marks, instead of applying to each. */
  isDurationTotal: boolean;
  filterColumn: number;
  /** Only rows with one of these values in `filterColumn` are read. */
  filterValues: string[];
}

export interface SheetColumn {
  title: string;
  example: string;
  /** Most frequent first. Null when the column has too many distinct values to filter by. */
  values: { value: string; count: number }[] | null;
}

export interface SheetLayout {
  /** The workbook's sheets that hold dates, and those of them that were read. */
  sheetNames: string[];
  selectedSheetNames: string[];
  columns: SheetColumn[];
  settings: SheetSettings;
  /** A date that reads differently in each order, when no cell of the column proves one. */
  ambiguousDate?: string;
  hasTimes: boolean;
  /** Some row has several marks and one duration. */
  hasSharedDurations: boolean;
  /** Columns of marks that are not read, in a sheet with no `disciplineColumn`. */
  ignoredTickColumns: number[];
  excludedRowCount: number;
}

/** What an archive adds besides check-ins. */
export interface ArchiveAdditions {
  disciplineCount: number;
  gradingCount: number;
  techniqueCount: number;
  noteCount: number;
  mediaCount: number;
  restoresProfile: boolean;
}

export interface ImportProblem {
  /** The row number that a spreadsheet program shows, or the position in an archive's list. */
  line: number;
  /** The sheet, where several were read, or the archive's list. */
  section?: string;
  message: string;
}

export type ImportedCheckIn = Pick<CheckIn, 'localDate' | 'discipline' | 'durationMin' | 'note'>;

export interface ImportReport {
  checkins: ImportedCheckIn[];
  duplicates: number;
  duplicateCheckins: ImportedCheckIn[];
  problems: ImportProblem[];
  /** Set for a spreadsheet. */
  layout?: SheetLayout;
  /** Set for an exported archive. */
  archive?: ArchiveAdditions;
}

export interface ImportResult extends ImportReport {
  /** Null after a dry run, and when there was nothing to add. */
  id: string | null;
  /** Set after a dry run. A later request may send it in place of the file. */
  uploadId?: string;
}

/** The counts are of the import's rows that are in the diary now. */
export interface PastImport {
  id: string;
  fileName: string | null;
  createdAt: Timestamp;
  checkInCount: number;
  techniqueCount: number;
  mediaCount: number;
}

const columnField = defineInteger(NO_COLUMN, MAX_COLUMN_COUNT - 1);

/** A query parameter that appears once arrives as a string. */
function wrapSingleValue(value: unknown): unknown {
  return typeof value === 'string' ? [value] : value;
}

const importSchema = object({
  id: idField,
  uploadId: idField,
  fileName: defineOptionalText(255),
  dryRun: booleanField,
  timeZone: timeZoneField,
  discipline: disciplineField,
  sheetName: string(),
  dateColumn: columnField.min(0),
  monthColumn: columnField,
  yearColumn: columnField,
  disciplineColumn: columnField,
  durationColumn: columnField,
  startTimeColumn: columnField,
  endTimeColumn: columnField,
  attireColumn: columnField,
  noteColumn: columnField,
  extraNoteColumn: columnField,
  dateOrder: defineEnum<DateOrder>(['dayFirst', 'monthFirst']),
  durationUnit: defineEnum<DurationUnit>(['minutes', 'hours', 'seconds']),
  isUtc: booleanField,
  tickColumns: array(columnField.required()).transform(wrapSingleValue).max(MAX_TICK_COLUMN_COUNT),
  isDurationTotal: booleanField,
  filterColumn: columnField,
  filterValues: array(string().defined()).transform(wrapSingleValue).max(MAX_FILTER_VALUE_COUNT),
});

export const importRoutes = {
  create: defineRoute({
    id: 'POST /imports',
    schema: importSchema,
    reply: defineReply<ImportResult>(201),
    hasFileBody: true,
  }),
  list: defineRoute({
    id: 'GET /imports',
    schema: emptySchema,
    reply: defineReply<Page<PastImport>>(),
  }),
  undo: defineRoute({ id: 'DELETE /imports/:id', schema: idSchema, reply: defineReply() }),
};

export type ImportOptions = InputOf<typeof importRoutes.create>;

export function hasAdditions({ checkins, archive }: ImportReport): boolean {
  return checkins.length > 0 || Object.values(archive ?? {}).some(Boolean);
}
