import readExcelFile from 'read-excel-file/node';
import { addLinkedCheckIn, addMark, addRosterEntry } from '../support/attendance';
import { LAPTOP_OPTIONS } from '../support/browser';
import { TODAY } from '../support/inputs';
import { clickButton, selectOption } from '../support/page-controls';
import { expect, test } from './panel-fixtures';

test('acceptance check 10: the last 30 days match the linked check-ins', async ({
  academy,
  openPath,
}) => {
  const classmate = await academy.addMember('Bruno Nunes');
  for (const date of ['2026-02-10', '2026-02-11', TODAY])
    await addLinkedCheckIn(academy, academy.student, date);
  await addLinkedCheckIn(academy, classmate, '2026-03-10', { visibility: 'academy' });
  await addLinkedCheckIn(academy, classmate, TODAY, { academyId: null });
  const page = await openPath('/painel');
  await clickButton(page, 'Presença');
  await clickButton(page, /^Período/);
  await selectOption(page, 'Últimos 90 dias');
  await expect(page.getByRole('button', { name: 'Ana Costa, 3 presenças' })).toBeVisible();

  await clickButton(page, /^Período/);
  await selectOption(page, 'Últimos 30 dias');
  await expect(page.getByRole('button', { name: 'Ana Costa, 2 presenças' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bruno Nunes, 1 presença' })).toBeVisible();
});

test("a student's row lists marks and no private check-in", async ({ academy, openPath }) => {
  await addMark(academy, academy.session, academy.student, '2026-03-05');
  await addLinkedCheckIn(academy, academy.student, '2026-03-10');
  const page = await openPath('/painel/presenca');
  await clickButton(page, 'Ana Costa, 2 presenças');
  await expect(page.getByRole('dialog').getByText(/de março/)).toHaveText([
    'Quinta-feira, 5 de março',
  ]);
});

test("a student's entries lead to their member page", async ({ academy, openPath }) => {
  const page = await openPath('/painel/presenca', LAPTOP_OPTIONS);
  await clickButton(page, 'Ana Costa');
  await clickButton(page, 'Ver aluno');
  await expect(page).toHaveURL(`/painel/membros/${academy.student.membershipId}`);
});

test("a member's page lists their last 30 days", async ({ academy, openPath }) => {
  await addMark(academy, academy.session, academy.student, '2026-02-05');
  await addMark(academy, academy.session, academy.student, '2026-03-05');
  const page = await openPath(`/painel/membros/${academy.student.membershipId}`);
  await clickButton(page, /1 presença em 30 dias/);
  await expect(page.getByRole('dialog').getByText(/^Quinta/)).toHaveText([
    'Quinta-feira, 5 de março',
  ]);
});

test('on a laptop the absent students are a table', async ({ academy, openPath }) => {
  await addMark(
    academy,
    academy.session,
    await addRosterEntry(academy, 'Lia Torres'),
    '2026-02-19',
  );
  const page = await openPath('/painel/presenca', LAPTOP_OPTIONS);
  await selectOption(page, 'Ausentes (1)');
  await expect(page.getByRole('row')).toHaveText([/^Nome/, /Lia Torres.*Ausente há 21 dias/]);
});

test('attendance downloads as a spreadsheet', async ({ academy, openPath }) => {
  await addMark(academy, academy.session, academy.student);
  const page = await openPath('/painel/presenca');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Baixar planilha'),
  ]);
  const [sheet] = await readExcelFile(await download.path());
  expect(download.suggestedFilename()).toBe('presenca-2026-02-11-a-2026-03-12.xlsx');
  expect(sheet.data[1]).toEqual(['Ana Costa', 1, 'Não']);
});

test('class progress shows who has reached what the academy expects', async ({
  academy,
  openPath,
}) => {
  const entry = await addRosterEntry(academy, 'Davi Rocha', {
    gradedOn: '2025-09-12',
    classCount: 39,
  });
  await addMark(academy, academy.session, entry);
  const page = await openPath('/painel/progresso');
  await clickButton(page, 'Aulas e meses esperados');
  await clickButton(page, /^Branca/);
  await page.getByLabel('Aulas esperadas').fill('40');
  await page.getByLabel('Meses esperados', { exact: true }).fill('6');
  await clickButton(page, 'Salvar');
  await expect(page.getByText('40 aulas e 6 meses')).toBeVisible();
  await clickButton(page, 'Voltar');

  await expect(page.getByRole('heading', { name: 'Atingiram o esperado' })).toBeVisible();
  await expect(page.getByText('40 de 40 aulas (1 na chamada) · 6 de 6 meses')).toBeVisible();
});

test('the search field fits a phone in landscape', async ({ openPath }) => {
  const page = await openPath('/painel/presenca', { viewport: { width: 915, height: 360 } });

  await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 });
});
