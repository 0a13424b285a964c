import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROUTE_SEGMENTS_FILE_NAME } from '@diario/server/http/web-app';
import { exportApp } from './export-app';
import { generateServiceWorker, listFirstSegments } from './service-worker';

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

async function compressTextFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  const textFileNames = fileNames.filter((name) => /\.(js|css|html|json)$/.test(name));
  await Promise.all(textFileNames.map((name) => compressFile(join(directory, name))));
}

export async function buildWebApp(appDirectory: string, outputDirectory: string): Promise<void> {
  exportApp(appDirectory, outputDirectory, ['--platform', 'web']);
  await generateServiceWorker(appDirectory, outputDirectory);
  await compressTextFiles(outputDirectory);
  const routeSegments = await listFirstSegments(appDirectory);
  await writeFile(join(outputDirectory, ROUTE_SEGMENTS_FILE_NAME), JSON.stringify(routeSegments));
}
