import { MINUTE_MS } from '@diario/core/rules/clock';
import { pullRows, requireSuccess } from '../support/api-client';
import { holdRequests } from '../support/held-requests';
import { buildTechniqueInput } from '../support/inputs';
import { uploadMedia } from '../support/media-api';
import { createPortraitPhoto, readFixture } from '../support/media-files';
import { clickButtons, getButton } from '../support/page-controls';
import { connectBuddies, postTechnique } from '../support/wall';
import { expect, test } from './wall-fixtures';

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

test('a technique sent before its video is uploaded reaches the buddy with it', async ({
  openPath,
  ana,
  bruno,
}) => {
  await connectBuddies(ana, bruno);
  const page = await openPath(ana, '/tecnica/nova');
  const releaseUploads = await holdRequests(page, '/media/**');
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButtons(page, 'Galeria');
  const video = { name: 'kimura.webm', mimeType: 'video/webm', buffer: readFixture('video.webm') };
  await (await pendingChooser).setFiles(video);
  await expect(getButton(page, 'Remover Vídeo 1')).toBeVisible();
  await page.getByRole('textbox', { name: 'Nome' }).fill('Kimura');
  await clickButtons(page, 'Salvar', 'Enviar a parceiro', 'Enviar para Bruno Nunes');
  await expect(page.getByText('Aguardando o envio das mídias')).toBeVisible();

  releaseUploads();
  await expect(page.getByText('Enviada', { exact: true })).toBeVisible();
  const media = [{ kind: 'video', thumbnailPath: expect.any(String) }];
  await expect.poll(() => pullRows(bruno)).toMatchObject({ techniques: [{}], media });
});

test('a video attached after the save can be added to the same copy', async ({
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
  await uploadMedia(server.url, ana, refId, 'video', readFixture('video.webm'));
  await clickButtons(page, 'Salvar as mídias novas');
  await expect(getButton(page, 'Na sua biblioteca')).toBeVisible();
  expect(await pullRows(bruno)).toMatchObject({ techniques: [{}], media: [{ kind: 'video' }] });
});

test('a video uploaded while the technique was private is offered to an earlier copy', async ({
  openPath,
  server,
  academy,
  ana,
  bruno,
}) => {
  const createdAt = server.clock.now().toISOString();
  const { refId } = await postTechnique(ana, academy);
  const path = `/techniques/${refId}`;
  await requireSuccess(
    bruno.post(`${path}/copies`, { id: crypto.randomUUID(), toUserId: bruno.id }),
  );
  await requireSuccess(ana.patch(path, { visibility: 'private' }));
  server.clock.advanceTime(MINUTE_MS);
  await uploadMedia(server.url, ana, refId, 'video', readFixture('video.webm'), { createdAt });
  await requireSuccess(ana.patch(path, { visibility: 'academy', academyId: academy.id }));

  const page = await openPath(bruno, '/mural');
  await expect(getButton(page, 'Salvar as mídias novas')).toBeVisible();
});
