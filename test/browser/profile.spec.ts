import { requireSuccess } from '../support/api-client';
import { buildDisciplineInput, buildPastCheckInInput } from '../support/inputs';
import { createPortraitPhoto } from '../support/media-files';
import { expect, test } from './fixtures';

test('a camera-sized photo is shrunk on the device and saved to the profile', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await requireSuccess(user.post('/disciplines', buildDisciplineInput()));
  const buffer = await createPortraitPhoto({ width: 2000, height: 3000 });
  const page = await openApp(user, { path: '/editar-perfil' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Adicionar foto' }).click();
  await (await fileChooser).setFiles({ name: 'foto.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Trocar foto' }).waitFor();

  const pendingResponse = page.waitForResponse('/profile');
  await page.getByRole('button', { name: 'Salvar' }).click();

  const response = await pendingResponse;
  expect(response.request().postDataJSON().avatarUrl.length).toBeLessThan(buffer.length / 4);
  expect((await response.json()).avatarUrl).toMatch(/^data:image\/jpeg/);
});

test('the history scrolls to the oldest of twenty months', async ({ server, openApp }) => {
  const user = await server.createUser();
  for (let year = 2006; year <= 2025; year++) {
    await requireSuccess(user.post('/checkins', buildPastCheckInInput(`${year}-05-10`)));
  }
  const page = await openApp(user, { path: '/perfil' });
  await page.getByText('Maio de 2025').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await page.getByText('Maio de 2006').count()).toBe(1);
  }).toPass();
});
