import { createRuleError } from '../../api/errors';
import type { ImportProblem } from '../../api/imports';
import { groupBy } from '../group-by';
import { quoteCell } from './cell-text';
import { normalizeTitle } from './column-titles';
import { isDateCell, isWeekday } from './date-cells';
import { validateRowCount } from './limits';
import { findKnownDiscipline, getSheetSubject } from './name-cells';
import type { SheetTable, Table } from './table';

const MIN_GRID_WEEKDAY_COUNT = 3;
/** An app's export may have a few timestamps in each row. */
const MIN_GRID_DATE_COUNT = 10;
/** Fewer rows may recur in another sheet by chance. */
const MIN_COPY_ROW_COUNT = 3;

function countRows(tables: readonly Table[]): number {
  return tables.reduce((sum, { rows }) => sum + rows.length, 0);
}

/** People keep one sheet per year, so the tables with the same header form one. */
function findLargestGroup(tables: readonly SheetTable[]): SheetTable[] {
  const groups = [...groupBy(tables, ({ titles }) => titles.map(normalizeTitle).join()).values()];
  return groups.sort((first, second) => countRows(second) - countRows(first))[0] ?? [];
}

/** The tables whose rows are all in longer sheets, such as a backup or one year of "Geral". */
function findCopies(tables: readonly SheetTable[]): Set<SheetTable> {
  const copies = new Set<SheetTable>();
  const seenKeys = new Set<string>();
  for (const table of [...tables].sort((first, second) => second.rows.length - first.rows.length)) {
    const discipline = findKnownDiscipline(getSheetSubject(table.name));
    const keys = table.rows.map(({ cells }) => [discipline, ...cells].join('\0'));
    if (keys.length >= MIN_COPY_ROW_COUNT && keys.every((key) => seenKeys.has(key)))
      copies.add(table);
    for (const key of keys) seenKeys.add(key);
  }
  return copies;
}

function buildTableProblem({ rows }: SheetTable, message: string): ImportProblem {
  return { line: rows[0]?.line ?? 1, section: rows[0]?.section, message };
}

function describeOtherColumns({ name }: SheetTable, sheetTableCount: number): string {
  return sheetTableCount > 1
    ? 'A tabela que começa aqui tem outras colunas e ficou de fora. Se for de treinos, copie-a para outro arquivo e importe-o em seguida.'
    : `A aba ${quoteCell(name)} tem outras colunas e ficou de fora. Importe-a em seguida, escolhendo essa aba.`;
}

function validateOrientation({ titles, rows }: Table): void {
  const isGrid =
    titles.filter(isWeekday).length >= MIN_GRID_WEEKDAY_COUNT ||
    (rows[0]?.cells ?? []).filter(isDateCell).length >= MIN_GRID_DATE_COUNT;
  if (!isGrid) return;
  throw createRuleError(
    'no_rows',
    'Essa planilha tem uma coluna para cada dia. Use uma linha por treino e uma coluna de datas, como 25/01/2026.',
  );
}

/** Throws a 422 when there are no rows to read, and a 413 for too many. */
export function selectTable(tables: readonly SheetTable[], sheetName?: string) {
  const tablesBySheet = groupBy(tables, ({ name }) => name);
  const candidates = sheetName ? (tablesBySheet.get(sheetName) ?? []) : tables;
  const group = findLargestGroup(candidates);
  if (!group[0]) {
    throw createRuleError(
      'no_rows',
      'Não encontramos treinos nesse arquivo. Use uma linha por treino e uma coluna de datas, como 25/01/2026.',
    );
  }
  validateRowCount(countRows(group));
  validateOrientation(group[0]);
  const copies = findCopies(group);
  const selected = new Set(group.filter((table) => !copies.has(table)));

  function listProblems(table: SheetTable): ImportProblem[] {
    if (selected.has(table)) return table.problems;
    const message = copies.has(table)
      ? `A aba ${quoteCell(table.name)} só repete linhas de outra e ficou de fora.`
      : describeOtherColumns(table, tablesBySheet.get(table.name)?.length ?? 1);
    return [buildTableProblem(table, message)];
  }

  const table: Table = { titles: group[0].titles, rows: [...selected].flatMap(({ rows }) => rows) };
  return {
    table,
    sheetNames: [...tablesBySheet.keys()],
    selectedSheetNames: [...groupBy(selected, ({ name }) => name).keys()],
    problems: candidates.flatMap(listProblems),
  };
}

/** A second column with the date column's title starts another table beside the first. */
export function listSideTableProblems(table: Table, dateColumn: number): ImportProblem[] {
  return table.titles.flatMap((title, column) => {
    if (!title || title !== table.titles[dateColumn]) return [];
    const row = table.rows.find(
      ({ cells }) => cells[column] && cells[column] !== cells[dateColumn],
    );
    const message = `Há outra tabela ao lado, na coluna ${column + 1}, e ela ficou de fora. Se for de treinos, ponha uma embaixo da outra.`;
    return row ? { line: row.line, section: row.section, message } : [];
  });
}
