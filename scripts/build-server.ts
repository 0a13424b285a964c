import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { build } from 'esbuild';
import { SERVER_BUNDLE_PATH, SERVER_DIRECTORY } from './paths';

const { dependencies } = JSON.parse(await readFile(join(SERVER_DIRECTORY, 'package.json'), 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/check-media.ts'].map((path) => join(SERVER_DIRECTORY, path)),
  outdir: dirname(SERVER_BUNDLE_PATH),
  bundle: true,
  // The workspaces are TypeScript source, so only they are bundled.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@diario/')),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
