import { addConfirmedGrading, addRosterEntry, getProgress } from '../support/attendance';
import { clickButton, clickButtons, selectOption } from '../support/page-controls';
import { expect, test } from './panel-fixtures';

test("acceptance check 9: an instructor's blue belt grading is current and confirmed", async ({
  academy,
  openPath,
}) => {
  const page = await openPath('/painel', {
    user: await academy.addMember('Rafael Lima', 'instructor'),
  });
  await clickButton(page, 'Membros');
  await clickButton(page, /Ana Costa/);
  await clickButton(page, 'Registrar graduação');
  await selectOption(page, 'Azul');
  await clickButton(page, 'Salvar');
  await expect(page.getByText('Confirmada')).toBeVisible();
  await expect
    .poll(() => getProgress(academy, academy.student))
    .toMatchObject({ rank: { belt: 'Azul' } });

  const studentPage = await openPath('/faixas', { user: academy.student });
  await expect(studentPage.getByText('Confirmada')).toBeVisible();
  await studentPage.goto('/perfil');
  await expect(studentPage.getByLabel('Jiu-Jitsu: Azul', { exact: true })).toBeVisible();
});

test('staff correct a grading', async ({ academy, openPath }) => {
  await addConfirmedGrading(academy, academy.student);
  const page = await openPath(`/painel/membros/${academy.student.membershipId}`);
  await clickButton(page, 'Opções de Azul');
  await clickButton(page, 'Corrigir');
  await selectOption(page, 'Roxa');
  await clickButton(page, 'Salvar');
  await expect
    .poll(() => getProgress(academy, academy.student))
    .toMatchObject({ rank: { belt: 'Roxa' } });
});

test('grading day records proposed and adjusted ranks, with one post', async ({
  academy,
  openPath,
}) => {
  const child = await addRosterEntry(academy, 'Davi Rocha', { belt: 'Cinza', degree: 4 });
  const page = await openPath('/painel');
  await clickButton(page, 'Dia de graduação');
  await page.getByRole('checkbox', { name: 'Davi Rocha' }).click();
  await clickButton(page, 'Ajustar graduação de Ana Costa');
  await selectOption(page, 'Azul');
  await clickButton(page, 'Usar esta graduação');
  await clickButton(page, 'Continuar com 2 alunos');
  await page.getByRole('checkbox', { name: 'Publicar no mural' }).click();
  await clickButton(page, 'Registrar 2 graduações');

  await expect(page.getByRole('heading', { name: 'Painel' })).toBeVisible();
  await expect
    .poll(() => getProgress(academy, child))
    .toMatchObject({ rank: { belt: 'Cinza e preta' } });
  expect((await getProgress(academy, academy.student)).rank).toEqual({ belt: 'Azul', degree: 0 });
  const { body } = await academy.student.get(`/posts?academyId=${academy.id}`);
  expect(body.items).toMatchObject([{ kind: 'grading' }]);
});

test('grading day asks which ladder a white belt with no account takes', async ({
  academy,
  openPath,
}) => {
  await addRosterEntry(academy, 'Davi Rocha', { belt: 'Branca', degree: 4 });
  const page = await openPath('/painel/graduacao');
  await page.getByRole('checkbox', { name: 'Davi Rocha' }).click();
  await clickButton(page, 'Azul Adulto');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(/Próxima: Azul$/);
});

test("one student's form starts on the adults' ladder, and has the children's proposal", async ({
  academy,
  openPath,
}) => {
  await addRosterEntry(academy, 'Davi Rocha', { belt: 'Branca', degree: 4 });
  const page = await openPath('/painel/membros');
  await clickButtons(page, /Davi Rocha/, 'Registrar graduação');
  await expect(page.getByRole('radio', { name: 'Azul', exact: true })).toBeChecked();
  await selectOption(page, 'Infantil');
  await expect(page.getByRole('radio', { name: 'Cinza e branca' })).toBeChecked();
});

test('a grading day that is still queued shows on the wall, and then as one post', async ({
  openPath,
}) => {
  const page = await openPath('/painel');
  await clickButton(page, 'Dia de graduação');
  await page.getByRole('checkbox', { name: 'Ana Costa' }).click();
  await clickButton(page, 'Continuar com 1 aluno');
  await page.getByRole('checkbox', { name: 'Publicar no mural' }).click();
  await page.context().setOffline(true);
  await clickButton(page, 'Registrar 1 graduação');
  await page.getByRole('tab', { name: 'Mural' }).click();
  await expect(page.getByRole('article')).toHaveText([/Ana Costa.*Aguardando envio/]);

  await page.context().setOffline(false);
  await expect(page.getByRole('article')).toHaveText([/Ana Costa.*Nova graduação · hoje/]);
});
