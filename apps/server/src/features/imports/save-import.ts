import { Readable } from 'node:stream';
import {
  hasAdditions,
  type ImportOptions,
  type ImportProblem,
  type ImportResult,
} from '@diario/core/api/imports';
import { runWrite, type CallerContext, type WriteContext } from '../../http/router';
import { recomputeCurrentBelts } from '../belts/current-belts';
import { addMedia, addPoster } from '../media/add-media';
import type { ImportPlan, ImportPlanner } from './plan';
import { buildProblem } from './problems';
import type { ArchivedMedia } from './read-archive';
import type { ZipEntry } from './zip-reader';

const INSERTED_TABLES = ['disciplines', 'gradings', 'techniques', 'notes', 'checkins'] as const;

async function applyPlan({ diary }: WriteContext, { rows, replacements }: ImportPlan) {
  for (const profile of rows.profiles ?? []) await diary.insertRow('profiles', profile);
  for (const { table, id, changes } of replacements) await diary.updateRow(table, id, changes);
  for (const table of INSERTED_TABLES) {
    const tableRows = rows[table] ?? [];
    if (tableRows.length > 0) await diary.insertRows(table, tableRows);
  }
  await recomputeCurrentBelts(diary);
}

async function recordImport(
  { db, diary }: WriteContext,
  record: { id: string; fileName?: string | null },
  plan: ImportPlan,
): Promise<void> {
  const replacements = JSON.stringify(plan.replacements);
  await db
    .insertInto('imports')
    .values({ ...record, userId: diary.userId, replacements, createdAt: diary.savedAt })
    .execute();

  const rowsByTable = { ...plan.rows, media: plan.media };
  const values = [...INSERTED_TABLES, 'media' as const].map((table) => {
    const rowIds = (rowsByTable[table] ?? []).map(({ id }) => id);
    const sourceIds = rowIds.map((id) => plan.sourceIdsByRowId.get(id) ?? null);
    return { importId: record.id, table, rowIds, sourceIds };
  });
  await db.insertInto('imported_rows').values(values).execute();
}

/** Each file takes the path of an upload. One that is refused becomes a problem. */
async function restoreMedia(context: CallerContext, media: readonly ArchivedMedia[]) {
  const problems: ImportProblem[] = [];
  for (const { file, poster, location, ...key } of media) {
    const buildUpload = ({ readChunks, sizeBytes }: ZipEntry) => ({
      ...key,
      userId: context.caller.userId,
      body: Readable.from(readChunks()),
      sizeBytes,
    });
    try {
      await addMedia(context, buildUpload(file));
      if (poster) await addPoster(context, buildUpload(poster));
    } catch (error) {
      problems.push(buildProblem(location, error));
    }
  }
  return problems;
}

/**
 * Saves every row in one transaction. Media files follow one by one, because checking them can
 * take minutes; if that is interrupted, importing the archive again adds the rest.
 */
export async function saveImport(
  context: CallerContext,
  planImport: ImportPlanner,
  { id = crypto.randomUUID(), fileName }: ImportOptions,
): Promise<ImportResult> {
  const { report, media } = await runWrite(context, async (writeContext) => {
    const plan = await planImport(writeContext);
    if (hasAdditions(plan.report)) {
      await applyPlan(writeContext, plan);
      await recordImport(writeContext, { id, fileName }, plan);
    }
    return plan;
  });
  const mediaProblems = await restoreMedia(context, media);
  const mediaCount = media.length - mediaProblems.length;
  return {
    ...report,
    id: hasAdditions(report) ? id : null,
    problems: [...report.problems, ...mediaProblems],
    archive: report.archive && { ...report.archive, mediaCount },
  };
}
