import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { exportApp } from './export-app';
import { generateServiceWorker } from './service-worker';

const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compressTextFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|css|html|json)$/.test(name))) {
    const filePath = join(directory, fileName);
    const content = await readFile(filePath);
    await writeFile(`${filePath}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
    await writeFile(`${filePath}.gz`, gzipSync(content));
  }
}

export async function buildWebApp(appDirectory: string, outputDirectory: string): Promise<void> {
  exportApp(appDirectory, outputDirectory, ['--platform', 'web']);
  await generateServiceWorker(appDirectory, outputDirectory);
  await compressTextFiles(outputDirectory);
}
