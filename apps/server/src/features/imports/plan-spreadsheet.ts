import { buildCheckIn } from '@diario/core/api/check-ins';
import type { ImportOptions, ImportProblem } from '@diario/core/api/imports';
import { DEFAULT_TIME_ZONE } from '@diario/core/rules/dates';
import { createDisciplineResolver } from '@diario/core/rules/import/name-cells';
import { readRowValues } from '@diario/core/rules/import/row-reader';
import type { Sheet } from '@diario/core/rules/import/table';
import type { CallerContext } from '../../http/router';
import { mapInBatches } from './batches';
import { createTimeResolver } from './check-in-times';
import { buildRowContext, planCheckIns, type CheckInCandidate, type ImportPlanner } from './plan';
import { readValidRows } from './problems';
import { analyzeSheets } from './sheet-layout';

async function listOwnDisciplines({ db, caller }: CallerContext): Promise<string[]> {
  const rows = await db
    .selectFrom('disciplines')
    .select('discipline')
    .where('userId', '=', caller.userId)
    .execute();
  return rows.map((row) => row.discipline);
}

async function planWithOwnSpellings(
  { db, caller }: CallerContext,
  candidates: readonly CheckInCandidate[],
  ownDisciplines: readonly string[],
) {
  const stored = await db
    .selectFrom('checkins')
    .select(['id', 'localDate', 'discipline', 'durationMin', 'note'])
    .where('userId', '=', caller.userId)
    .execute();
  const resolveDiscipline = createDisciplineResolver([
    ...stored.map((row) => row.discipline),
    ...ownDisciplines,
  ]);
  const respelled = await mapInBatches(candidates, (candidate) => ({
    ...candidate,
    discipline: resolveDiscipline(candidate.discipline),
  }));
  return planCheckIns(respelled, stored);
}

/** Each mark of a row repeats a problem of the whole row, such as its date. */
function sortUniqueProblems(problems: readonly ImportProblem[]): ImportProblem[] {
  const problemsByKey = new Map(problems.map((problem) => [JSON.stringify(problem), problem]));
  return [...problemsByKey.values()].sort(
    (first, second) =>
      (first.section ?? '').localeCompare(second.section ?? '') || first.line - second.line,
  );
}

export async function createSpreadsheetPlanner(
  context: CallerContext,
  sheets: readonly Sheet[],
  options: ImportOptions,
): Promise<ImportPlanner> {
  const ownDisciplines = await listOwnDisciplines(context);
  const { rows, format, layout, problems } = await analyzeSheets(sheets, options, ownDisciplines);
  const timeZone = options.timeZone ?? DEFAULT_TIME_ZONE;
  const resolveTimes = createTimeResolver(timeZone, format.settings.isUtc, context.now);
  const rowContext = buildRowContext(context);

  const candidates = await readValidRows(rows, problems, (row): CheckInCandidate => {
    const { startTime, ...values } = readRowValues(row, format);
    const input = {
      ...values,
      ...resolveTimes(values.localDate, startTime),
      id: crypto.randomUUID(),
    };
    return {
      ...buildCheckIn(input, rowContext),
      location: { line: row.line, section: row.section },
    };
  });

  return async (planContext) => {
    const { rows: checkins, report } = await planWithOwnSpellings(
      planContext,
      candidates,
      ownDisciplines,
    );
    return {
      report: {
        ...report,
        problems: sortUniqueProblems([...problems, ...report.problems]),
        layout,
      },
      rows: { checkins },
      media: [],
      replacements: [],
      sourceIdsByRowId: new Map(),
    };
  };
}
