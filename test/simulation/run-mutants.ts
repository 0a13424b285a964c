import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/paths';
import { MUTANTS, readMutatedSource } from './mutants';

const MAX_HISTORY_COUNT = 10_000;
// Here the bundle resolves the server's dependencies as the source does.
const BUNDLE_PATH = join(SERVER_DIRECTORY, `dist/mutant-${process.pid}.js`);

async function buildMutant(mutant) {
  const contents = await readMutatedSource(mutant);
  function setup({ onLoad, onResolve }) {
    onLoad({ filter: /\.ts$/ }, ({ path }) =>
      path === join(ROOT_DIRECTORY, mutant.path) ? { contents, loader: 'ts' } : undefined,
    );
    onResolve({ filter: /^[@a-z]/ }, ({ path }) =>
      path.startsWith('@diario/') ? undefined : { external: true },
    );
  }
  await build({
    entryPoints: [join(import.meta.dirname, 'main.ts')],
    outfile: BUNDLE_PATH,
    bundle: true,
    platform: 'node',
    format: 'esm',
    plugins: [{ name: 'mutate', setup }],
  });
}

/** Resolves with the first violation, or with undefined when every history passes. */
async function findViolation(mutant) {
  await buildMutant(mutant);
  const parameters = [BUNDLE_PATH, '--histories', String(MAX_HISTORY_COUNT)];
  const { status, stderr } = spawnSync(process.execPath, parameters, { encoding: 'utf8' });
  await rm(BUNDLE_PATH);
  const violation = /^Seed \d+ failed\. [^:\n]+/m.exec(stderr)?.[0];
  if (status !== 0 && !violation) throw new Error(`Mutant ${mutant.name} crashed:\n${stderr}`);
  return violation;
}

const names = process.argv.length > 2 ? process.argv.slice(2) : MUTANTS.map(({ name }) => name);
for (const name of names) {
  const mutant = MUTANTS.find((candidate) => candidate.name === name);
  if (!mutant) throw new Error(`Unknown mutant: ${name}`);
  const violation = await findViolation(mutant);
  console.log(`${name}: ${violation ?? `NOT DETECTED in ${MAX_HISTORY_COUNT} histories`}`);
  if (!violation) process.exitCode = 1;
}
