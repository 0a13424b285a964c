import { buildDisciplineInput } from '../support/inputs';
import { clickButton } from '../support/page-controls';
import { expect, test } from './fixtures';

const LAZY_CHUNKS = /\/_expo\/static\/js\/web\/(?!index-|__)/;

async function reloadWithoutChunks(page) {
  await page.route(LAZY_CHUNKS, (route) => route.abort());
  await page.reload();
}

test('a check-in is saved with only the first download', async ({ server, openApp }) => {
  const user = await server.createUser();
  await user.post('/disciplines', buildDisciplineInput());
  const page = await openApp(user);
  await reloadWithoutChunks(page);

  await clickButton(page, 'Check-in');
  await clickButton(page, 'Salvar');

  await expect(page.getByLabel('hoje: com treino')).toBeVisible();
});

test('a tab opens offline on a first visit, with no service worker', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser());
  const tab = page.getByRole('tab', { name: 'Biblioteca' });
  await tab.waitFor();
  await page.context().setOffline(true);

  await tab.click();

  await expect(page.getByRole('heading', { name: 'Biblioteca', exact: true })).toBeVisible();
});

test('a screen whose download failed opens on reconnection', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: '/biblioteca' });
  await reloadWithoutChunks(page);
  await expect(page.getByText('Esta tela ainda não foi baixada')).toBeVisible();
  await page.context().setOffline(true);
  await page.unroute(LAZY_CHUNKS);

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Biblioteca', exact: true })).toBeVisible();
});
