import { signUp } from '../support/accounts';
import { requireSuccess } from '../support/api-client';
import { LAPTOP_OPTIONS } from '../support/browser';
import { clickButton, clickButtons, pressBrowserBack } from '../support/page-controls';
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

test('a link survives sign-in', async ({ server, openApp }) => {
  const user = await signUp(server);
  await requireSuccess(user.put('/profile', { displayName: 'Ana Costa', weeklyGoal: 3 }));
  const page = await openApp(null, { path: '/faixas' });

  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Senha', { exact: true }).fill(user.password);
  await clickButton(page, 'Entrar');

  await expect(page.getByRole('heading', { name: 'Faixas', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/faixas');
});

test("the browser's back button closes a dialog and keeps its screen", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), { path: '/perfil' });
  await clickButtons(page, 'Ajustes', 'Sair');
  await page.getByText('Sair agora?').waitFor();

  await pressBrowserBack(page);

  await expect(page.getByText('Sair agora?')).toBeHidden();
  await expect(page).toHaveURL('/ajustes');
});

test("the browser's back button returns from sign-up with the typed address", async ({
  openApp,
}) => {
  const page = await openApp(null);
  await clickButton(page, 'Criar conta');
  await page.getByRole('heading', { name: 'Criar conta' }).waitFor();
  await page.getByLabel('E-mail').fill('ana@example.com');

  await pressBrowserBack(page);

  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('ana@example.com');
});

test('the tabs become a side rail from 900 points wide', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { viewport: { width: 900, height: 700 } });

  const tabsBox = await page.getByRole('tablist').boundingBox();
  const contentBox = await page.getByRole('main').boundingBox();

  expect(tabsBox.x + tabsBox.width).toBeLessThanOrEqual(contentBox.x);
});

test('the side rail keeps its tab selected on a screen that the tab opens', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), LAPTOP_OPTIONS);
  await page.getByRole('tab', { name: 'Perfil' }).click();

  await clickButton(page, 'Ajustes');

  await expect(page).toHaveURL('/ajustes');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Perfil');
});

test('the side rail scrolls in a window that is shorter than its tabs', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), { viewport: { width: 915, height: 280 } });
  await page.getByRole('tab', { name: 'Treino' }).hover();

  // Retried, since `mouse.wheel` does not wait until the rail can scroll.
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(page.getByRole('tab', { name: 'Perfil' })).toBeInViewport({
      ratio: 1,
      timeout: 1000,
    });
  }).toPass();
});

test('the side rail asks before it leaves an edited form', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: '/perfil', ...LAPTOP_OPTIONS });
  await clickButton(page, 'Editar perfil');
  await clickButton(page, 'Aumentar');

  await page.getByRole('tab', { name: 'Biblioteca' }).click();
  await clickButton(page, 'Descartar');

  await expect(page.getByRole('heading', { name: 'Biblioteca', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/biblioteca');
});

test('a dark profile theme applies before the bundle loads', async ({ server, openApp }) => {
  const user = await server.createUser();
  await requireSuccess(user.patch('/profile', { theme: 'dark' }));
  const page = await openApp(user, { colorScheme: 'light' });
  await expect(page.locator('html')).toHaveAttribute('data-theme', 'dark');
  await page.route('**/_expo/**', (route) => route.abort());

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(18, 19, 23)');
});

test('the controls of an unselected tab take no keyboard focus', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await page.getByRole('tab', { name: 'Biblioteca' }).click();
  const homeButton = page.getByRole('button', {
    name: 'Check-in',
    exact: true,
    includeHidden: true,
  });

  await homeButton.focus();

  await expect(homeButton).not.toBeFocused();
});

test("the router's sitemap is off", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: '/_sitemap' });

  await expect(page.getByRole('heading', { name: 'Página não encontrada' })).toBeVisible();
});
