import { addMark, addRosterEntry, getProgress, listAttendance } from '../support/attendance';
import { clickButton, selectOption } from '../support/page-controls';
import { expect, test } from './panel-fixtures';

async function listStudentNames(academy) {
  return (await listAttendance(academy)).map((row) => row.displayName).sort();
}

test('a pasted list adds each new name once', async ({ academy, openPath }) => {
  const page = await openPath('/painel/sem-conta');
  await clickButton(page, 'Adicionar alunos');
  await page.getByLabel('Nomes').fill('1. Davi Rocha\n\n2) Ana Costa\n• Sofia Reis\n- davi rocha');
  await clickButton(page, 'Adicionar 2 alunos');
  await expect(page.getByRole('button', { name: 'Opções de Sofia Reis' })).toBeVisible();
  await expect
    .poll(() => listStudentNames(academy))
    .toEqual(['Ana Costa', 'Davi Rocha', 'Sofia Reis']);
});

test("an entry gets a child's belt, its date and the classes since", async ({
  academy,
  openPath,
}) => {
  const entry = await addRosterEntry(academy, 'Davi Rocha');
  const page = await openPath('/painel/sem-conta');
  await clickButton(page, /^Davi Rocha/);
  await selectOption(page, 'Infantil');
  await selectOption(page, 'Amarela e branca');
  await page.getByLabel('Última graduação').fill('2025-12-01');
  await page.getByLabel('Aulas já feitas').fill('18');
  await clickButton(page, 'Salvar');
  await expect
    .poll(() => getProgress(academy, entry))
    .toMatchObject({ rank: { belt: 'Amarela e branca' }, classCount: 18, monthCount: 3 });
});

test('an entry is archived and restored', async ({ academy, openPath }) => {
  await addRosterEntry(academy, 'Davi Rocha');
  const page = await openPath('/painel/sem-conta');
  await clickButton(page, 'Opções de Davi Rocha');
  await clickButton(page, 'Arquivar');
  await expect(page.getByRole('heading', { name: 'Arquivados' })).toBeVisible();
  await clickButton(page, 'Opções de Davi Rocha');
  await clickButton(page, 'Restaurar');
  await expect(page.getByRole('heading', { name: 'Na turma' })).toBeVisible();
});

test("merging at approval puts the entry's history on the student's profile", async ({
  academy,
  openPath,
}) => {
  const entry = await addRosterEntry(academy, 'Davi Rocha', {
    belt: 'Verde',
    gradedOn: '2025-11-12',
    classCount: 30,
  });
  await addMark(academy, academy.session, entry);
  const applicant = await academy.addMember('Davi da Rocha', 'pending');
  const page = await openPath('/painel/membros');
  await clickButton(page, 'Aprovar Davi da Rocha');
  await clickButton(page, /^Juntar a Davi Rocha/);
  await clickButton(page, 'Aprovar e juntar');
  await expect(page.getByText('O histórico agora é de Davi da Rocha.')).toBeVisible();

  const studentPage = await openPath('/perfil', { user: applicant });
  await expect(
    studentPage.getByText('31 treinos em 4 meses desde a última graduação'),
  ).toBeVisible();
});

test('an entry is merged into someone who is already a member', async ({ academy, openPath }) => {
  await addMark(academy, academy.session, await addRosterEntry(academy, 'Aninha'));
  const page = await openPath('/painel/sem-conta');
  await clickButton(page, 'Opções de Aninha');
  await clickButton(page, 'Juntar a uma conta');
  await clickButton(page, /Ana Costa/);
  await clickButton(page, 'Juntar');
  await expect
    .poll(() => listAttendance(academy))
    .toMatchObject([{ displayName: 'Ana Costa', count: 1 }]);
});

test("a starting belt edited offline shows on the student's page", async ({
  academy,
  openPath,
}) => {
  const startingRank = { belt: 'Azul', degree: 0, gradedOn: '2025-11-12', classCount: 12 };
  const entry = await addRosterEntry(academy, 'Davi Rocha', startingRank);
  const page = await openPath(`/painel/membros/${entry.id}`);
  await page.getByText(/^12 aulas/).waitFor();
  await clickButton(page, 'Faixa e aulas iniciais');
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: 'Roxa' }).click();
  await clickButton(page, 'Salvar');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Roxa', { exact: true })).toBeVisible();
});
