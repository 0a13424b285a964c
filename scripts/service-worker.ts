import { readdir } from 'node:fs/promises';
import { join, parse, sep } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;

/** The first URL segment of each route file, such as "mural" for `(tabs)/mural.tsx`. */
export async function listFirstSegments(appDirectory: string): Promise<string[]> {
  const routePaths = await readdir(join(appDirectory, 'src/app'), { recursive: true });
  const segments = routePaths
    .map((routePath) => routePath.split(sep).find((segment) => !segment.startsWith('(')) ?? '')
    .map((segment) => parse(segment).name)
    .filter((name) => /^[a-z]/.test(name) && name !== 'index');
  return [...new Set(segments)];
}

export async function generateServiceWorker(
  appDirectory: string,
  webDirectory: string,
): Promise<void> {
  const firstSegments = await listFirstSegments(appDirectory);
  // Only the app's own paths get the shell, so that an API path always reaches the server.
  const appPathPattern = new RegExp(`^/(${firstSegments.join('|')})?([/?]|$)`);
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.{map,br,gz}', 'metadata.json'],
    swDest: join(webDirectory, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [appPathPattern],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns of a file that it skips, and the app would then not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
