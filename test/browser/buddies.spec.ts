import { MINUTE_MS } from '@diario/core/rules/clock';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildTechniqueInput } from '../support/inputs';
import { uploadMedia } from '../support/media-api';
import { createPortraitPhoto, readFixture } from '../support/media-files';
import { clickButtons, getButton } from '../support/page-controls';
import { connectBuddies, postTechnique } from '../support/wall';
import { expect, test } from './wall-fixtures';

async function listMedia(user) {
  return (await pullRows(user)).media;
}

test('two members become buddies', async ({ openPath, ana, bruno }) => {
  const anaPage = await openPath(ana, '/perfil');
  await clickButtons(anaPage, 'Parceiros', 'Adicionar parceiro', /Bruno Nunes/);
  await expect(anaPage.getByText('Pedidos enviados')).toBeVisible();

  const brunoPage = await openPath(bruno, '/mural');
  await clickButtons(brunoPage, 'Meus parceiros, 1 pedido', 'Aceitar Ana Costa');
  await expect(brunoPage.getByText('Seus parceiros')).toBeVisible();
});

test("a technique sent offline reaches the buddy's library", async ({ openPath, ana, bruno }) => {
  await connectBuddies(ana, bruno);
  const { id } = await requireSuccess(ana.post('/techniques', buildTechniqueInput()));
  const anaPage = await openPath(ana, `/tecnica/${id}`);
  await clickButtons(anaPage, 'Enviar a parceiro');
  await expect(anaPage.getByText('Bruno Nunes')).toBeVisible();
  await anaPage.context().setOffline(true);
  await clickButtons(anaPage, 'Enviar para Bruno Nunes');
  await expect(anaPage.getByText('Aguardando envio', { exact: true })).toBeVisible();
  await anaPage.context().setOffline(false);
  await expect(anaPage.getByText('Enviada')).toBeVisible();

  const brunoPage = await openPath(bruno, '/biblioteca');
  await clickButtons(brunoPage, /Kimura da guarda/);
  await expect(brunoPage.getByText('Recebida de Ana Costa').last()).toBeVisible();
});

test('a shared technique opens with its photo and is saved', async ({
  openPath,
  server,
  ana,
  bruno,
}) => {
  const { id } = await requireSuccess(ana.post('/techniques', buildTechniqueInput()));
  await uploadMedia(server.url, ana, id, 'photo', await createPortraitPhoto());
  const anaPage = await openPath(ana, `/tecnica/${id}`);
  await expect(anaPage.getByRole('heading', { name: 'Kimura da guarda' })).toBeVisible();
  await clickButtons(anaPage, 'Compartilhar no mural', 'Compartilhar');

  const page = await openPath(bruno, '/mural');
  await clickButtons(page, /Kimura da guarda/);
  await expect(page.getByRole('heading', { name: 'Publicação' })).toBeVisible();
  await expect(page.locator('img:visible').last()).toHaveJSProperty('naturalWidth', 90);
  await clickButtons(page, 'Salvar na minha biblioteca', 'Na sua biblioteca');
  await expect(page.getByText('Recebida de Ana Costa')).toBeVisible();
});

test('a technique can be sent only once its media has uploaded', async ({
  openPath,
  ana,
  bruno,
}) => {
  await connectBuddies(ana, bruno);
  const page = await openPath(ana, '/tecnica/nova');
  const heldUpload = new Promise((resolve) => void page.route('/media/**', resolve, { times: 1 }));
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButtons(page, 'Galeria');
  const photo = { name: 'foto.jpg', mimeType: 'image/jpeg', buffer: await createPortraitPhoto() };
  await (await pendingChooser).setFiles(photo);
  await expect(getButton(page, 'Remover Foto 1')).toBeVisible();
  await page.getByRole('textbox', { name: 'Nome' }).fill('Kimura');
  await clickButtons(page, 'Salvar', 'Enviar a parceiro');
  await expect(getButton(page, 'Enviar para Bruno Nunes')).toBeDisabled();

  await (await heldUpload).continue();
  await clickButtons(page, 'Enviar para Bruno Nunes');
  await expect.poll(() => listMedia(bruno)).toMatchObject([{ kind: 'photo' }]);
});

test('a technique saved before its video arrives can be saved with it', async ({
  openPath,
  server,
  academy,
  ana,
  bruno,
}) => {
  const { refId } = await postTechnique(ana, academy);
  const page = await openPath(bruno, '/mural');
  await clickButtons(page, 'Salvar na minha biblioteca');
  await expect(getButton(page, 'Na sua biblioteca')).toBeVisible();

  server.clock.advanceTime(MINUTE_MS);
  await uploadMedia(server.url, ana, refId, 'video', readFixture('video-30s.mp4'));
  await clickButtons(page, 'Salvar com as mídias novas');
  await expect.poll(() => listMedia(bruno)).toMatchObject([{ kind: 'video' }]);
  await expect(getButton(page, 'Na sua biblioteca')).toBeVisible();
});
