import type { CheckIn } from '@diario/core/api/check-ins';
import type { RowContext } from '@diario/core/api/diary-row';
import type { ImportedCheckIn, ImportReport } from '@diario/core/api/imports';
import { formatDate } from '@diario/core/rules/format';
import { groupBy } from '@diario/core/rules/group-by';
import { partitionDay } from '@diario/core/rules/import/duplicates';
import { MAX_CHECK_INS_PER_DAY } from '@diario/core/rules/limits';
import type { Replacement } from '../../db/tables/imports';
import type { CallerContext } from '../../http/router';
import type { DiaryRows } from '../exports/snapshot';
import { mapInBatches } from './batches';
import type { RowLocation } from './problems';
import type { ArchivedMedia } from './read-archive';

/** What an import would change, given the diary's rows at the time. */
export interface ImportPlan {
  report: ImportReport;
  rows: Partial<Omit<DiaryRows, 'media'>>;
  media: ArchivedMedia[];
  replacements: Replacement[];
  /** The id that each new row has in the archive. */
  sourceIdsByRowId: Map<string, string>;
}

/** A file is read once, and its planner then runs on the diary, under the lock unless in a dry run. */
export type ImportPlanner = (context: CallerContext) => Promise<ImportPlan>;

export type CheckInCandidate = CheckIn & { location: RowLocation };

export function buildRowContext({ caller, now }: CallerContext): RowContext {
  return { userId: caller.userId, savedAt: now.toISOString() };
}

function summarizeCheckIn(checkIn: ImportedCheckIn): ImportedCheckIn {
  const { localDate, discipline, durationMin, note } = checkIn;
  return { localDate, discipline, durationMin, note };
}

/**
 * Applies the duplicate rule and the daily limit, keeping the order of `candidates`.
 * A candidate with the id of a stored check-in is that check-in, whatever was edited since.
 */
export async function planCheckIns(
  candidates: readonly CheckInCandidate[],
  stored: readonly (ImportedCheckIn & { id: string })[],
) {
  const storedIds = new Set(stored.map(({ id }) => id));
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const storedByDate = groupBy(stored, (row) => row.localDate);
  const unmatched = candidates.filter(({ id }) => !storedIds.has(id));
  const days = await mapInBatches(
    groupBy(unmatched, (row) => row.localDate),
    ([localDate, dayCandidates]) => {
      const dayRows = storedByDate.get(localDate) ?? [];
      const unmatchedRows = dayRows.filter(({ id }) => !candidateIds.has(id));
      return partitionDay(dayCandidates, unmatchedRows, dayRows.length);
    },
  );

  const added = new Set(days.flatMap((day) => day.added));
  const overLimit = new Set(days.flatMap((day) => day.overLimit));
  const duplicates = candidates.filter((row) => !added.has(row) && !overLimit.has(row));
  const rows = candidates.filter((row) => added.has(row)).map(({ location, ...row }) => row);
  const report: ImportReport = {
    checkins: rows.map(summarizeCheckIn),
    duplicates: duplicates.length,
    duplicateCheckins: duplicates.map(summarizeCheckIn),
    problems: await mapInBatches(overLimit, ({ location, localDate }) => ({
      ...location,
      message: `O dia ${formatDate(localDate)} já tem ${MAX_CHECK_INS_PER_DAY} check-ins, que é o limite.`,
    })),
  };
  return { rows, report };
}
