import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  PHONE_BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_BUNDLE_PATH,
  WEB_BUILD_DIRECTORY,
} from '../../scripts/paths';

const TOOLING_PATH =
  /^(dev|test|bench|scripts)\/|node_modules\/(@diario\/dev|smtp-server|oauth2-mock-server)\//;

const BUNDLES = [
  {
    name: 'server',
    directory: dirname(SERVER_BUNDLE_PATH),
    entry: 'apps/server/src/main.ts',
    foreignPrefix: 'apps/mobile/',
  },
  {
    name: 'web',
    directory: join(WEB_BUILD_DIRECTORY, '_expo/static/js/web'),
    entry: 'apps/mobile/index.web.ts',
    foreignPrefix: 'apps/mobile/src/platform/phone/',
  },
  ...['ios', 'android'].map((name) => ({
    name,
    directory: join(PHONE_BUILD_DIRECTORY, '_expo/static/js', name),
    entry: 'apps/mobile/index.ts',
    foreignPrefix: 'apps/mobile/src/platform/web/',
  })),
];

/** Paths from the project root. Metro writes them so, and esbuild relative to the source map. */
function listSourcePaths(directory) {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
    .map((source) => join(source.startsWith('/') ? ROOT_DIRECTORY : directory, source))
    .map((path) => relative(ROOT_DIRECTORY, path));
}

describe.each(BUNDLES)('the $name bundle', ({ directory, entry, foreignPrefix }) => {
  const sourcePaths = listSourcePaths(directory);

  test('is built from the production entry', () => {
    expect(sourcePaths).toContain(entry);
  });

  test('holds no development or test code', () => {
    expect(sourcePaths.filter((path) => TOOLING_PATH.test(path))).toEqual([]);
  });

  test("holds no other platform's code", () => {
    expect(sourcePaths.filter((path) => path.startsWith(foreignPrefix))).toEqual([]);
  });
});
