import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { clickButtons } from '../support/page-controls';
import { postAnnouncement, postComment, postTechnique } from '../support/wall';
import { expect, test } from './wall-fixtures';

test('staff delete a reported comment', async ({ openPath, academy, ana, bruno }) => {
  const post = await postAnnouncement(academy);
  await postComment(bruno, post, 'Vendo kimono');
  const anaPage = await openPath(ana, `/publicacao/${post.id}`);
  const reportResponse = anaPage.waitForResponse('/reports');
  await clickButtons(anaPage, 'Opções do comentário de Bruno Nunes', /Denunciar/, 'Propaganda');
  await reportResponse;

  const staffPage = await openPath(academy.owner, '/painel');
  await clickButtons(staffPage, /Denúncias.*1 aberta/, 'Excluir');
  await expect(staffPage.getByText('Nenhuma denúncia aberta')).toBeVisible();
  await staffPage.clock.fastForward(UNDO_WINDOW_MS);
  await expect(anaPage.getByText('Ninguém comentou ainda.')).toBeVisible();
});

test("a blocked member's posts are hidden until unblocked", async ({
  openPath,
  academy,
  ana,
  bruno,
}) => {
  await postTechnique(bruno, academy);
  const page = await openPath(ana, '/mural');
  await clickButtons(page, /Kimura/, 'Opções da publicação', 'Bloquear Bruno Nunes', 'Bloquear');
  await expect(page.getByText('O mural ainda está vazio')).toBeVisible();
  // A history traversal that is still pending would abort `page.goto`.
  await expect(page).toHaveURL('/mural');

  await page.goto('/ajustes');
  await clickButtons(page, 'Pessoas bloqueadas', 'Desbloquear Bruno Nunes');
  await expect(page.getByText('Você não bloqueou ninguém')).toBeVisible();
  await page.goto('/mural');
  await expect(page.getByRole('article')).toHaveText(/Kimura/);
});
