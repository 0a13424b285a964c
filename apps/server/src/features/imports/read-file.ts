import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { ImportOptions } from '@diario/core/api/imports';
import { validateSpreadsheetSize } from '@diario/core/rules/import/limits';
import { Semaphore } from 'async-mutex';
import type { CallerContext } from '../../http/router';
import { findManifestEntry, readManifest } from './manifest';
import type { ImportPlanner } from './plan';
import { planArchive } from './plan-archive';
import { createSpreadsheetPlanner } from './plan-spreadsheet';
import { createUnsupportedFileError } from './problems';
import { readArchive } from './read-archive';
import { readCsv } from './read-csv';
import { isWorkbook, readXlsx } from './read-xlsx';
import { readZip, ZIP_SIGNATURE, type ZipEntries } from './zip-reader';

/** A file at the limits takes a few hundred megabytes while it is parsed. */
const parserSemaphore = new Semaphore(2);

async function isZipFile(file: string): Promise<boolean> {
  const head = await buffer(createReadStream(file, { end: ZIP_SIGNATURE.length - 1 }));
  return head.equals(ZIP_SIGNATURE);
}

async function createZipPlanner(
  context: CallerContext,
  entries: ZipEntries,
  options: ImportOptions,
): Promise<ImportPlanner> {
  if (isWorkbook(entries))
    return createSpreadsheetPlanner(context, await readXlsx(entries), options);
  const manifest = findManifestEntry(entries);
  if (!manifest) throw createUnsupportedFileError();
  const archive = await readArchive(context, await readManifest(manifest.entry), (path) =>
    entries.get(manifest.rootDirectory + path),
  );
  return (planContext) => planArchive(planContext, archive);
}

async function createCsvPlanner(context: CallerContext, file: string, options: ImportOptions) {
  validateSpreadsheetSize((await stat(file)).size);
  return createSpreadsheetPlanner(context, await readCsv(await readFile(file)), options);
}

/** Takes the type of `file` from its bytes. An archive stays open until `runPlanner` settles. */
export async function readImportFile<Result>(
  context: CallerContext,
  file: string,
  options: ImportOptions,
  runPlanner: (planner: ImportPlanner) => Promise<Result>,
): Promise<Result> {
  const parseAndRun = async (createPlanner: () => Promise<ImportPlanner>) =>
    runPlanner(await parserSemaphore.runExclusive(createPlanner));

  return (await isZipFile(file))
    ? readZip(file, (entries) => parseAndRun(() => createZipPlanner(context, entries, options)))
    : parseAndRun(() => createCsvPlanner(context, file, options));
}
