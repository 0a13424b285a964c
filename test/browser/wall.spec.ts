import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { pullRows } from '../support/api-client';
import { buildDisciplineInput } from '../support/inputs';
import { clickButtons, getButton, pullDown, selectOption } from '../support/page-controls';
import { listPosts, postAnnouncement, postCheckIn, postTechnique } from '../support/wall';
import { expect, test } from './wall-fixtures';

test('acceptance check 8: a private check-in makes no post', async ({
  openPath,
  academy,
  ana,
  bruno,
}) => {
  await ana.post('/disciplines', buildDisciplineInput());
  const anaPage = await openPath(ana, '/');
  await clickButtons(anaPage, 'Check-in');
  await expect(anaPage.getByText(/Academia Exemplo/).first()).toBeVisible();
  await clickButtons(anaPage, 'Salvar');
  await expect
    .poll(async () => (await pullRows(ana)).checkins)
    .toMatchObject([{ visibility: 'private', academyId: academy.id }]);

  const brunoPage = await openPath(bruno, '/mural');
  await expect(brunoPage.getByText('O mural ainda está vazio')).toBeVisible();
});

test("a day's check-ins fold into one live card that opens to each", async ({
  openPath,
  academy,
  ana,
  bruno,
}) => {
  await postCheckIn(ana, academy, { note: 'Treino de guarda' });
  const page = await openPath(academy.owner, '/mural');
  await expect(getButton(page, 'Ana Costa treinou hoje')).toBeVisible();
  await postCheckIn(bruno, academy);
  await clickButtons(page, '2 treinaram hoje');
  await expect(page.getByRole('article')).toHaveText([/Bruno Nunes/, /Treino de guarda/]);
});

test('an announcement from the panel arrives live, and so does its deletion', async ({
  openPath,
  academy,
  ana,
}) => {
  const studentPage = await openPath(ana, '/mural');
  const staffPage = await openPath(academy.owner, '/painel');
  await clickButtons(staffPage, 'Publicar aviso');
  await staffPage.getByLabel('Mensagem').fill('Treino livre no domingo.');
  await staffPage.getByRole('switch').click();
  await clickButtons(staffPage, 'Publicar');
  await expect(studentPage.getByRole('article')).toHaveText(/Aviso fixado.*Treino livre/);

  await staffPage.getByRole('tab', { name: 'Mural' }).click();
  await clickButtons(staffPage, /Treino livre/, 'Opções da publicação', 'Excluir publicação');
  await expect(getButton(staffPage, 'Desfazer')).toBeVisible();
  await staffPage.clock.fastForward(UNDO_WINDOW_MS);
  await expect(studentPage.getByRole('article')).toHaveCount(0);
});

test('a comment written offline is pending, then reaches another member', async ({
  openPath,
  academy,
  ana,
  bruno,
}) => {
  const post = await postAnnouncement(academy);
  const brunoPage = await openPath(bruno, `/publicacao/${post.id}`);
  const anaPage = await openPath(ana, '/mural');
  await expect(anaPage.getByRole('article')).toBeVisible();
  await anaPage.context().setOffline(true);
  await clickButtons(anaPage, /Sábado/);
  await anaPage.getByRole('textbox', { name: 'Comentário' }).fill('E no domingo?');
  await clickButtons(anaPage, 'Enviar comentário');
  const pendingBadge = anaPage.getByText('Aguardando envio', { exact: true });
  await expect(pendingBadge).toBeVisible();

  await anaPage.context().setOffline(false);
  await expect(brunoPage.getByText('E no domingo?')).toBeVisible();
  await expect(pendingBadge).toBeHidden();
});

test('a check-in shared offline is pending on the wall until it is sent', async ({
  openPath,
  ana,
}) => {
  await ana.post('/disciplines', buildDisciplineInput());
  const page = await openPath(ana, '/mural');
  await expect(page.getByText('O mural ainda está vazio')).toBeVisible();
  await page.getByRole('tab', { name: 'Treino' }).click();
  await clickButtons(page, 'Check-in');
  await selectOption(page, 'Mural da academia');
  await page.context().setOffline(true);
  await clickButtons(page, 'Salvar');
  await page.getByRole('tab', { name: 'Mural' }).click();
  await expect(page.getByRole('article')).toHaveText(/Check-in · Jiu-Jitsu.*Aguardando envio/);

  await page.context().setOffline(false);
  await expect(getButton(page, 'Ana Costa treinou hoje')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('pulling the wall down refreshes it', async ({ openApp, academy, ana }) => {
  const page = await openApp(ana, { hasTouch: true });
  // A socket that never connects leaves the pull as the only source of the post.
  await page.routeWebSocket(/\/ws\//, () => undefined);
  await page.goto('/mural', { waitUntil: 'networkidle' });
  await expect(page.getByText('O mural ainda está vazio')).toBeVisible();
  await postAnnouncement(academy);

  await pullDown(page);
  await expect(page.getByRole('article')).toHaveText(/Sábado/);
});

test('the wall catches up after a dropped socket', async ({ openPath, server, academy, ana }) => {
  const page = await openPath(ana, '/mural');
  const { clients } = server.app.websocketServer;
  await expect.poll(() => clients.size).toBe(1);
  for (const socket of clients) socket.terminate();
  await postAnnouncement(academy);
  await expect(page.getByRole('article')).toHaveText(/Sábado/);
});

test('scrolling reaches the oldest post', async ({ openPath, academy, ana }) => {
  for (let index = 0; index < 45; index++)
    await postAnnouncement(academy, { text: `Nº ${index}.` });
  const page = await openPath(ana, '/mural');
  await page.getByText('Nº 44.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Nº 0.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('the techniques filter hides other posts', async ({ openPath, academy, ana }) => {
  await postTechnique(academy.owner, academy);
  await postAnnouncement(academy);
  const page = await openPath(ana, '/mural');
  await page.getByRole('radio', { name: 'Técnicas' }).click();
  await expect(page.getByRole('article')).toHaveText([/Kimura/]);
});

test('a praised student takes the praise off the wall', async ({ openPath, academy, ana }) => {
  const staffPage = await openPath(academy.owner, '/painel');
  await clickButtons(staffPage, 'Elogiar aluno', 'Escolher aluno', /Ana Costa/);
  await staffPage.getByLabel('Mensagem').fill('Que evolução!');
  await clickButtons(staffPage, 'Publicar');

  const page = await openPath(ana, '/mural');
  await clickButtons(page, /Que evolução/, 'Opções da publicação', 'Tirar meu nome do mural');
  await expect(page.getByText('O mural ainda está vazio')).toBeVisible();
  await page.clock.fastForward(UNDO_WINDOW_MS);
  await expect.poll(() => listPosts(academy.owner, academy)).toEqual([]);
});

test("praise from a member's page names that member", async ({ openPath, academy, ana }) => {
  const page = await openPath(academy.owner, `/painel/membros/${ana.membershipId}`);
  await clickButtons(page, 'Elogiar no mural');
  await page.getByLabel('Mensagem').fill('Que evolução!');
  await clickButtons(page, 'Publicar');
  await expect.poll(() => listPosts(ana, academy)).toMatchObject([{ target: { userId: ana.id } }]);
});

test('an announcement stays on Home until it is read', async ({ openPath, academy, ana }) => {
  await postAnnouncement(academy);
  const page = await openPath(ana, '/');
  await clickButtons(page, /Sábado não haverá/, 'Voltar');
  await expect(getButton(page, 'Check-in')).toBeVisible();
  await expect(getButton(page, /Sábado não haverá/)).toBeHidden();
  await expect.poll(async () => (await ana.get('/announcements/unread')).body.items).toEqual([]);
});
