import { formatFileSize } from '@diario/core/rules/media-text';
import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { pullRows } from '../support/api-client';
import { findChromium } from '../support/browser';
import { createTechniqueOwner } from '../support/media-api';
import { createPortraitPhoto, listFiles, readFixture } from '../support/media-files';
import { clickButtons, getButton, selectOption } from '../support/page-controls';
import { expect, test } from './fixtures';

// Chromium's headless shell supports getUserMedia only with the second flag.
const FAKE_MICROPHONE_ARGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

test.use({
  launchOptions: { executablePath: findChromium(), args: FAKE_MICROPHONE_ARGS },
});

const EDITOR = { path: '/tecnica/nova' };
const photo = await createPortraitPhoto({ width: 600, height: 800 });
const video = readFixture('video-30s.mp4');

async function pickFromGallery(page, bytesByName) {
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Galeria').click();
  const files = Object.entries(bytesByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await pendingChooser).setFiles(files);
}

async function saveTechnique(page) {
  await page.getByRole('textbox', { name: 'Nome' }).fill('Kimura');
  await getButton(page, 'Salvar').click();
  await expect(page.getByRole('heading', { name: 'Kimura' })).toBeVisible();
}

async function saveTechniqueWithPhoto(page) {
  await pickFromGallery(page, { 'foto.jpg': photo });
  await getButton(page, 'Remover Foto 1').waitFor();
  await saveTechnique(page);
}

function listStoredFiles(server) {
  return listFiles(server.services.settings.MEDIA_DIR).filter((path) => !path.startsWith('tmp'));
}

test('acceptance check 5: a technique shows its photo, its 30 s video and a sparring note', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await pickFromGallery(page, { 'foto.jpg': photo, 'aula.mp4': video });
  await expect(getButton(page, 'Remover Vídeo 2')).toBeVisible();
  await saveTechnique(page);
  await getButton(page, 'Adicionar anotação').click();
  await page.getByRole('radio', { name: 'Sparring' }).click();
  await page.getByRole('textbox', { name: 'Anotação' }).fill('Funcionou duas vezes.');
  await getButton(page, 'Salvar').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(page.getByRole('img', { name: 'Foto 1' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Vídeo 2' })).toBeVisible();
  await expect(page.getByText('Funcionou duas vezes.')).toBeVisible();
  await expect.poll(() => listStoredFiles(server)).toHaveLength(4);
});

test('deleting a technique removes its files from the server', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await saveTechniqueWithPhoto(page);
  await expect.poll(() => listStoredFiles(server)).toHaveLength(2);

  await clickButtons(page, 'Mais opções', 'Excluir técnica', 'Excluir');
  await getButton(page, 'Desfazer').waitFor();
  await page.clock.fastForward(UNDO_WINDOW_MS);

  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('the "Reenviar" badge sends a refused upload again', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), EDITOR);
  const refusal = { status: 403, json: { code: 'forbidden', message: 'Sem permissão.' } };
  await page.route('**/media/**', (route) => route.fulfill(refusal), { times: 1 });
  await saveTechniqueWithPhoto(page);
  await page.getByText('o envio falhou').waitFor();
  await page.goto('/biblioteca');

  await getButton(page, 'Reenviar').click();

  await expect.poll(() => listStoredFiles(server)).toHaveLength(2);
});

test('acceptance check 6: a 90 s video is refused with a length message', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await pickFromGallery(page, { 'longo.mp4': readFixture('video-90s.mp4') });

  await expect(page.getByRole('alert')).toContainText('dura 1:30, e o limite é de 60 segundos');
  await expect(getButton(page, 'Remover Vídeo 1')).toBeHidden();
});

test('acceptance check 11: with the camera denied, "Foto" explains how to allow it', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), EDITOR);
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await getButton(page, 'Foto').click();

  await expect(page.getByRole('alert')).toContainText('abra as configurações e permita "Câmera"');
  await expect(page.getByRole('textbox', { name: 'Nome' })).toBeEditable();
});

test('each bad file is named with its cause, and the text and the good file are kept', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await page.getByRole('textbox', { name: 'Nome' }).fill('Kimura');
  await pickFromGallery(page, {
    'texto.mp4': Buffer.from('Isto não é um vídeo.'),
    'vazio.jpg': Buffer.alloc(0),
    'cortado.mp4': video.subarray(0, -1000),
    'cortada.jpg': photo.subarray(0, -1000),
    'boa.jpg': photo,
  });

  await expect(getButton(page, 'Remover Foto 1')).toBeVisible();
  const alert = page.getByRole('alert');
  await expect(alert).toContainText('texto.mp4: Esse tipo de arquivo não é aceito');
  await expect(alert).toContainText('vazio.jpg: O arquivo está vazio');
  await expect(alert).toContainText('cortado.mp4: O arquivo está incompleto');
  await expect(alert).toContainText('cortada.jpg: O arquivo está incompleto');
  await expect(page.getByRole('textbox', { name: 'Nome' })).toHaveValue('Kimura');
});

test('a file picked before the app is killed is back in the editor', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await pickFromGallery(page, { 'aula.mp4': video });
  await expect(getButton(page, 'Remover Vídeo 1')).toBeVisible();
  const nextPage = await page.context().newPage();
  await page.close();

  await nextPage.goto(EDITOR.path);
  await expect(getButton(nextPage, 'Remover Vídeo 1')).toBeVisible();
});

test('a WebM with an alpha channel gets a poster', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await pickFromGallery(page, { 'aula.webm': readFixture('video-alpha.webm') });

  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
});

test('on mobile data videos wait, and "Enviar agora" sends them with their progress shown', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), EDITOR);
  await page.addInitScript(
    "Object.defineProperty(navigator.connection, 'type', { value: 'cellular' })",
  );
  await page.reload();
  // Holds the upload open.
  await page.route('/media/**', () => undefined);
  await pickFromGallery(page, { 'aula.mp4': video, 'detalhe.mp4': video });
  await saveTechnique(page);
  await getButton(page, `Enviar agora (${formatFileSize(2 * video.length)})`).click();

  await expect(page.getByRole('progressbar', { name: 'Envio: Vídeo' })).toHaveCount(2);
});

test('recorded audio reaches the server', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, { ...EDITOR, permissions: ['microphone'] });
  await getButton(page, 'Áudio').click();
  await getButton(page, 'Parar e anexar').click();
  await expect(getButton(page, 'Remover Áudio 1')).toBeVisible();
  await saveTechnique(page);

  const listMedia = async () => (await pullRows(user)).media;
  await expect.poll(listMedia).toMatchObject([{ kind: 'audio' }]);
});

test('a photo that was opened offline loads when the connection returns', async ({
  server,
  openApp,
}) => {
  const owner = await createTechniqueOwner(server);
  await owner.upload('video', video, { createdAt: '2020-01-01T00:00:00.000Z' });
  await owner.upload('photo', photo);
  const page = await openApp(owner, { path: `/tecnica/${owner.techniqueId}` });
  await getButton(page, 'Reproduzir Vídeo 1').waitFor();
  await page.context().setOffline(true);
  await selectOption(page, 'Foto 2');
  await page.getByText('Conecte-se para abrir').waitFor();

  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Foto 2' })).toBeVisible();
});

test.describe('a video from another device', () => {
  let page;
  test.beforeEach(async ({ server, openApp }) => {
    const owner = await createTechniqueOwner(server);
    await owner.upload('video', video);
    page = await openApp(owner, { path: `/tecnica/${owner.techniqueId}` });
    await getButton(page, 'Reproduzir Vídeo 1').click();
    await expect(page.locator('video')).toHaveJSProperty('paused', false);
  });

  test('plays at a quarter of the speed, on repeat', async () => {
    await getButton(page, 'Velocidade 1×').click();
    await getButton(page, 'Velocidade 0,5×').click();
    await page.getByRole('switch', { name: 'Repetir' }).click();

    await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.25);
    await expect(page.locator('video')).toHaveJSProperty('loop', true);
  });

  test('plays again without the server once it has been opened', async () => {
    await page.route(/\/(media|sync)\b/, (route) => route.abort());
    await page.reload();
    await getButton(page, 'Reproduzir Vídeo 1').click();

    await expect(page.locator('video')).toHaveJSProperty('paused', false);
  });
});
