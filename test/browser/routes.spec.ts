import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { MOBILE_DIRECTORY } from '../../scripts/paths';
import { expect, test } from './fixtures';
import { addRouteData, buildPathsByRouteFile } from './route-paths';

const ALL_ROUTES_TIMEOUT_MS = 300_000;
/** Their sheets open over Home, whose heading is rendered first. */
const SHEET_PATHS = ['/check-in', '/graduacao'];

async function openRoute(page, path) {
  await page.goto(path);
  if (SHEET_PATHS.includes(path)) await page.getByRole('dialog').waitFor();
  await page.getByRole('heading', { level: 1 }).last().waitFor();
  await expect(page.getByText('Carregando…')).toHaveCount(0);
}

async function listAxeViolations(page) {
  // Legacy mode skips the extra page that axe otherwise opens for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('every route file has a path in route-paths.ts', async () => {
  const fileNames = await readdir(join(MOBILE_DIRECTORY, 'src/app'), { recursive: true });
  const routeFiles = fileNames.filter((name) => name.endsWith('.tsx') && !name.includes('_layout'));

  expect(Object.keys(buildPathsByRouteFile({})).sort()).toEqual(routeFiles.sort());
});

test('every route passes axe and logs no error or warning', async ({ server, openApp }) => {
  test.setTimeout(ALL_ROUTES_TIMEOUT_MS);
  const user = await server.createUser();
  const paths = Object.values(buildPathsByRouteFile(await addRouteData(server, user)));
  const page = await openApp(user, { serviceWorkers: 'allow' });
  await page.getByRole('tab', { name: 'Painel' }).waitFor();
  const problems = [];
  const recordProblem = (text) => problems.push(`${new URL(page.url()).pathname} ${text}`);
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) recordProblem(message.text());
  });

  for (const path of paths) {
    await test.step(path, async () => {
      await openRoute(page, path);
      for (const violation of await listAxeViolations(page)) recordProblem(violation);
    });
  }

  expect(problems).toEqual([]);
});
