import { ApiError, createUnsupportedTypeError, UserFacingError } from '@diario/core/api/errors';
import type { ImportProblem } from '@diario/core/api/imports';
import { createUnreadableError } from '../../http/errors';
import { mapInBatches } from './batches';

export type RowLocation = Pick<ImportProblem, 'line' | 'section'>;

/** Turns the refusal of one row into a problem, and rethrows any other `error`. */
export function buildProblem({ line, section }: RowLocation, error: unknown): ImportProblem {
  const isServerFailure = error instanceof ApiError && error.status >= 500;
  if (!(error instanceof UserFacingError) || isServerFailure) throw error;
  const invalidField =
    error instanceof ApiError && error.code === 'invalid' && Object.entries(error.fields ?? {})[0];
  const message = invalidField ? `Campo “${invalidField[0]}”: ${invalidField[1]}` : error.message;
  return { line, section, message };
}

/** Resolves with the values of the rows that `readRow` accepts, and adds the others to `problems`. */
export async function readValidRows<Row extends RowLocation, Value>(
  rows: readonly Row[],
  problems: ImportProblem[],
  readRow: (row: Row) => Value,
): Promise<Value[]> {
  const results = await mapInBatches(rows, (row) => {
    try {
      return [readRow(row)];
    } catch (error) {
      problems.push(buildProblem(row, error));
      return [];
    }
  });
  return results.flat();
}

export function createUnsupportedFileError(): ApiError {
  return createUnsupportedTypeError(
    'Esse tipo de arquivo não pode ser importado. Salve a planilha como .xlsx ou .csv, sem senha, ou use o .zip exportado pelo Diário de Treino. Se o .zip veio de outro app, envie a planilha que está dentro dele.',
  );
}

export function createDamagedFileError(): ApiError {
  return createUnreadableError(
    'O arquivo está incompleto ou danificado. Salve ou exporte de novo.',
  );
}
