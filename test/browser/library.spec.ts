import { requireSuccess } from '../support/api-client';
import { buildTechniqueInput } from '../support/inputs';
import { clickButton, scrollPast } from '../support/page-controls';
import { waitForStoredRecord } from '../support/stored-records';
import { expect, test } from './fixtures';

test('a technique and a note written offline reach a second device', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const phone = await openApp(user, { path: '/biblioteca' });
  await clickButton(phone, 'Adicionar técnica');
  await phone.context().setOffline(true);

  await phone.getByRole('textbox', { name: 'Nome' }).fill('Mata-leão');
  await clickButton(phone, 'Salvar');
  await clickButton(phone, 'Adicionar anotação');
  await phone.getByRole('textbox', { name: 'Anotação' }).fill('Esconder a mão atrás da nuca');
  await clickButton(phone, 'Salvar');
  const pendingBadges = phone.getByRole('main').getByText('Aguardando envio', { exact: true });
  await expect(pendingBadges).toHaveCount(2);
  await phone.context().setOffline(false);
  await expect(pendingBadges).toHaveCount(0);

  const laptop = await openApp(user, { path: '/biblioteca' });
  await laptop.getByRole('searchbox').fill('mao atras');
  await expect(laptop.getByRole('button', { name: /Mata-leão/ })).toBeVisible();
});

test('a draft survives the tab being closed', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: '/tecnica/nova' });
  await page.getByRole('textbox', { name: 'Descrição' }).fill('Dominar o punho');
  await waitForStoredRecord(page, /Dominar o punho/);

  const reopenedPage = await page.context().newPage();
  await page.close();
  await reopenedPage.goto('/tecnica/nova');

  await expect(reopenedPage.getByRole('textbox', { name: 'Descrição' })).toHaveValue(
    'Dominar o punho',
  );
});

test.describe('a scrolled library', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    const user = await server.createUser();
    const names = ['Kimura', ...Array.from({ length: 60 }, (_, index) => `Kimura ${index}`)];
    await Promise.all(names.map((name) => user.post('/techniques', buildTechniqueInput({ name }))));
    page = await openApp(user, { path: '/biblioteca' });
    await scrollPast(page.getByText('61 técnicas'));
  });

  test('shows the first result of a new search', async () => {
    await page.getByRole('searchbox').fill('kimura');

    await expect(page.getByText('Kimura', { exact: true })).toBeInViewport();
  });

  test('stays virtualized while another screen covers it', async () => {
    await clickButton(page, 'Repertório');
    await clickButton(page, 'Voltar');

    await expect(page.getByRole('searchbox')).toBeVisible();
    expect(await page.getByRole('button', { name: /^Kimura/ }).count()).toBeLessThan(40);
  });
});

test('without Web Share, the summary is copied', async ({ server, openApp }) => {
  const user = await server.createUser();
  const { id } = await requireSuccess(user.post('/techniques', buildTechniqueInput()));
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(user, { path: `/tecnica/${id}`, permissions });
  await page.evaluate(() => delete Navigator.prototype.share);

  await clickButton(page, 'Compartilhar resumo');

  await expect(page.getByText('Texto copiado.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Kimura da guarda\nJiu-Jitsu · Finalização',
  );
});

test('the repertoire fits 320 points with full-size targets', async ({ server, openApp }) => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp(await server.createUser(), { path: '/repertorio', viewport });

  const lastCell = page.getByRole('button', { name: /^Em pé · Defesa/ });

  await expect(lastCell).toBeInViewport({ ratio: 1 });
  expect((await lastCell.boundingBox()).width).toBeGreaterThanOrEqual(44);
});

test('the favourites filter is in view at 320 points', async ({ server, openApp }) => {
  const user = await server.createUser();
  for (const discipline of ['Jiu-Jitsu', 'Judô']) {
    const fields = { discipline, position: 'Montada', tags: ['básico'], isFavorite: true };
    await requireSuccess(user.post('/techniques', buildTechniqueInput(fields)));
  }

  const page = await openApp(user, { path: '/biblioteca', viewport: { width: 320, height: 568 } });

  await expect(page.getByRole('checkbox', { name: 'Favoritas' })).toBeInViewport({ ratio: 1 });
});
