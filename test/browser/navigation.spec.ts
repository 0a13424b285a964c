import { expect, test } from './fixtures';

test('a tab opens its screen and its address', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());

  await page.getByRole('tab', { name: 'Biblioteca' }).click();

  await expect(page.getByRole('heading', { name: 'Biblioteca', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/biblioteca');
});

test('an unknown address offers a way back to Home', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: '/nada/aqui' });

  await page.getByRole('button', { name: 'Ir para o início' }).click();

  await expect(page.getByRole('heading', { name: 'Treino', exact: true })).toBeVisible();
});
