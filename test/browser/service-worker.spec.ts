import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MOBILE_DIRECTORY, WEB_BUILD_DIRECTORY } from '../../scripts/paths';
import { generateServiceWorker } from '../../scripts/service-worker';
import { expect, test as base } from './fixtures';

const test = base.extend({
  /** Serves an uncompressed copy of the build, which a test may replace. */
  async serverOptions({ serverOptions }, use) {
    const webDirectory = await mkdtemp(join(tmpdir(), 'diario-web-'));
    const filter = (path) => !/\.(br|gz|map)$/.test(path);
    await cp(WEB_BUILD_DIRECTORY, webDirectory, { recursive: true, filter });
    await use({ ...serverOptions, webDirectory });
    await rm(webDirectory, { recursive: true });
  },

  /** Signed in, synced and controlled by the service worker. */
  async page({ server, openApp }, use) {
    const page = await openApp(await server.createUser(), { serviceWorkers: 'allow' });
    await page.getByRole('tab', { name: 'Treino' }).waitFor();
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
    await use(page);
  },
});

/** Deploys a release whose page has `#second-release`, and waits until the browser has it. */
async function downloadSecondRelease(page, webDirectory) {
  const indexPath = join(webDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('<body>', '<body id="second-release">'));
  await generateServiceWorker(MOBILE_DIRECTORY, webDirectory);

  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  const checkForUpdate = () =>
    registration.evaluate(async (current) => (await current.update()).waiting?.state);
  await expect.poll(checkForUpdate).toBe('installed');
}

test('an app path opens offline', async ({ page }) => {
  await page.context().setOffline(true);

  const response = await page.goto('/biblioteca?origem=atalho');

  expect(response.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('heading', { name: 'Biblioteca', exact: true })).toBeVisible();
});

test('every chunk is available offline', async ({ page }) => {
  const chunkDirectory = '_expo/static/js/web';
  const fileNames = await readdir(join(WEB_BUILD_DIRECTORY, chunkDirectory));
  const chunkUrls = fileNames
    .filter((name) => name.endsWith('.js'))
    .map((name) => `/${chunkDirectory}/${name}`);

  const cachedStatuses = await page.evaluate(
    (urls) => Promise.all(urls.map(async (url) => (await caches.match(url))?.status)),
    chunkUrls,
  );

  expect(new Set(cachedStatuses)).toEqual(new Set([200]));
});

test('an API path reaches the server', async ({ page }) => {
  const response = await page.goto('/health');

  expect(response.headers()['content-type']).toContain('application/json');
});

test('an update is activated at the next start', async ({ page, serverOptions }) => {
  await downloadSecondRelease(page, serverOptions.webDirectory);
  await expect(page.locator('#second-release')).toHaveCount(0);

  await page.reload({ waitUntil: 'commit' });

  await expect(page.locator('#second-release')).toBeVisible();
});

test('an update waits while another tab is open', async ({ page, serverOptions }) => {
  await downloadSecondRelease(page, serverOptions.webDirectory);

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await secondTab.getByRole('tab', { name: 'Treino' }).waitFor();
  await secondTab.reload();
  await secondTab.getByRole('tab', { name: 'Treino' }).waitFor();

  await expect(secondTab.locator('#second-release')).toHaveCount(0);
});

test('the manifest is valid and describes a standalone app', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);

  const { errors, data } = await devTools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ display: 'standalone', lang: 'pt-BR' });
});
