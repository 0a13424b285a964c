import { posix } from 'node:path';
import type { MergedRange } from '@diario/core/rules/import/merged-cells';
import { createDamagedFileError } from './problems';

// What read-excel-file misreads or does not report is handled on the workbook's XML.

export const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
/** `r="12"` on a row and `r="B12"` on a cell. */
const ADDRESS_ATTRIBUTE = /(?<!\sxmlns:)\br\s*=\s*["']([A-Z]*)([^"']*)/g;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ERROR_CELL = /(<c [^<>]*)\bt="e"/g;
const UNCALCULATED_CELL =
  /<c (r="\w+")(?: s="\d+")?><f\b[^<>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const MERGED_RANGE = /<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** 1 for "A", 26 for "Z", 27 for "AA". */
function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  }
  return columnNumber;
}

/** read-excel-file fills the grid up to the last cell, so one distant cell could exhaust memory. */
export function countGridCells(xml: string): number {
  if (!xml.includes('sheetData')) return 0;
  let lastRow = 0;
  let lastCellRow = 0;
  let lastColumn = 0;
  for (const [, letters = '', digits] of xml.matchAll(ADDRESS_ATTRIBUTE)) {
    const row = Number(digits);
    if (Number.isNaN(row)) throw createDamagedFileError();
    const column = parseColumnNumber(letters);
    lastRow = Math.max(lastRow, row);
    lastColumn = Math.max(lastColumn, column);
    if (letters) lastCellRow = Math.max(lastCellRow, row);
  }
  return lastRow + lastCellRow * lastColumn;
}

/**
 * An error such as #REF! and a formula with no stored result would be read as blanks, so they
 * become text. LibreOffice's `date1904="true"` would be ignored, which moves each date four years.
 */
export function normalizeXml(xml: string): string {
  return xml
    .replace(ERROR_CELL, '$1t="str"')
    .replace(UNCALCULATED_CELL, '<c $1 t="str"><v>#FÓRMULA SEM RESULTADO</v></c>')
    .replace(/(<workbookPr [^<>]*\bdate1904=)"true"/, '$1"1"');
}

function listTags(xml = '', name: string): string[] {
  return xml.match(new RegExp(`<${name} [^<>]*>`, 'g')) ?? [];
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** The XML of each sheet, in the workbook's order. */
export function listSheetXml(xmlByPath: ReadonlyMap<string, string>): string[] {
  const pathsById = new Map(
    listTags(xmlByPath.get(RELATIONSHIPS_PATH), 'Relationship').map((tag) => [
      getAttribute(tag, 'Id'),
      posix.resolve('/xl', getAttribute(tag, 'Target')).slice(1),
    ]),
  );
  return listTags(xmlByPath.get(WORKBOOK_PATH), 'sheet').map(
    (tag) => xmlByPath.get(pathsById.get(getAttribute(tag, 'r:id')) ?? '') ?? '',
  );
}

export function listMergedRanges(sheetXml = ''): MergedRange[] {
  return [...sheetXml.matchAll(MERGED_RANGE)].map(([, letters = '', firstLine, lastLine]) => ({
    column: parseColumnNumber(letters) - 1,
    firstLine: Number(firstLine),
    lastLine: Number(lastLine),
  }));
}
