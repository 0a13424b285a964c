import { createRuleError } from '../../api/errors';
import type { ImportProblem } from '../../api/imports';
import { groupBy } from '../group-by';
import { quoteCell } from './cell-text';
import { normalizeTitle } from './column-titles';
import { isDateCell, isWeekday } from './date-cells';
import { validateRowCount } from './limits';
import type { SheetTable, Table } from './table';

const MIN_GRID_WEEKDAY_COUNT = 3;
/** An app's export may have a few timestamps in each row. */
const MIN_GRID_DATE_COUNT = 10;

function countRows(tables: readonly Table[]): number {
  return tables.reduce((sum, { rows }) => sum + rows.length, 0);
}

/** People keep one sheet per year, so the tables with the same header form one. */
function findLargestGroup(tables: readonly SheetTable[]): SheetTable[] {
  const groups = [...groupBy(tables, ({ titles }) => titles.map(normalizeTitle).join()).values()];
  return groups.sort((first, second) => countRows(second) - countRows(first))[0] ?? [];
}

function describeSkippedTable({ name, rows }: SheetTable, sheetTableCount = 1): ImportProblem {
  const message =
    sheetTableCount > 1
      ? 'A tabela que começa aqui tem outras colunas e ficou de fora. Se for de treinos, copie-a para outro arquivo e importe-o em seguida.'
      : `A aba ${quoteCell(name)} tem outras colunas e ficou de fora. Importe-a em seguida, escolhendo essa aba.`;
  return { line: rows[0]?.line ?? 1, section: rows[0]?.section, message };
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

  const table: Table = { titles: group[0].titles, rows: group.flatMap(({ rows }) => rows) };
  const selected = new Set(group);
  return {
    table,
    sheetNames: [...tablesBySheet.keys()],
    selectedSheetNames: [...new Set(group.map(({ name }) => name))],
    problems: candidates.flatMap((candidate) =>
      selected.has(candidate)
        ? candidate.problems
        : describeSkippedTable(candidate, tablesBySheet.get(candidate.name)?.length),
    ),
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
