import { requireSuccess } from '../support/api-client';
import { addMark } from '../support/attendance';
import { buildCheckInInput, buildTechniqueInput, TODAY } from '../support/inputs';
import { clickButtons, getButton } from '../support/page-controls';
import { listPosts } from '../support/wall';
import { expect, test } from './wall-fixtures';

function buildLessonPath(session) {
  return `/painel/tecnica-da-aula?sessionId=${session.id}&localDate=${TODAY}`;
}

test('a student saves the technique of the class from their check-in', async ({
  openPath,
  academy,
  ana,
}) => {
  const session = await academy.addSession();
  const staffPage = await openPath(academy.owner, buildLessonPath(session));
  await clickButtons(staffPage, 'Filmar nova técnica');
  await staffPage.getByRole('textbox', { name: 'Nome' }).fill('Raspagem tesoura');
  await clickButtons(staffPage, 'Salvar');
  await expect(getButton(staffPage, 'Tirar Raspagem tesoura')).toBeVisible();
  await expect.poll(() => listPosts(ana, academy)).toHaveLength(1);

  const { id } = await requireSuccess(
    ana.post('/checkins', buildCheckInInput({ sessionId: session.id })),
  );
  const page = await openPath(ana, `/check-in?id=${id}`);
  await clickButtons(page, 'Salvar na minha biblioteca');
  await expect(getButton(page, 'Na sua biblioteca')).toBeVisible();
});

test('roll call brings the technique to a check-in that names no class', async ({
  openPath,
  academy,
  ana,
}) => {
  const session = await academy.addSession();
  await requireSuccess(academy.owner.post('/techniques', buildTechniqueInput()));
  const staffPage = await openPath(academy.owner, buildLessonPath(session));
  await clickButtons(staffPage, 'Escolher da biblioteca', /Kimura da guarda/);
  await expect.poll(() => listPosts(ana, academy)).toHaveLength(1);

  await addMark(academy, session, ana);
  const { id } = await requireSuccess(ana.post('/checkins', buildCheckInInput()));
  const page = await openPath(ana, `/check-in?id=${id}`);
  await expect(getButton(page, 'Abrir Kimura da guarda')).toBeVisible();
});

test('a lesson recorded offline is pending on the wall, and then one post', async ({
  openPath,
  academy,
}) => {
  await academy.addSession();
  await requireSuccess(academy.owner.post('/techniques', buildTechniqueInput()));
  const page = await openPath(academy.owner, '/painel');
  await clickButtons(page, /^Chamada/, 'Técnica da aula', 'Escolher da biblioteca');
  await page.context().setOffline(true);
  await clickButtons(page, /Kimura da guarda/);
  await expect(getButton(page, 'Tirar Kimura da guarda')).toBeVisible();
  await clickButtons(page, 'Voltar');
  await expect(getButton(page, 'Técnica da aula')).toBeVisible();
  await clickButtons(page, 'Voltar');
  await page.getByRole('tab', { name: 'Mural' }).click();
  await expect(page.getByRole('article')).toHaveText([/Técnica da aula · 19:30.*Aguardando envio/]);

  await page.context().setOffline(false);
  await expect(page.getByRole('article')).toHaveText([/Helena Prado.*Kimura da guarda/]);
});
