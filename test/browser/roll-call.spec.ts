import { pullRows, requireSuccess } from '../support/api-client';
import { addMark, addRosterEntry, getAttendanceRow, listAttendance } from '../support/attendance';
import { LAPTOP_OPTIONS } from '../support/browser';
import { clickButton, clickButtons, scrollPast } from '../support/page-controls';
import { waitForStoredRecord } from '../support/stored-records';
import { expect, test } from './panel-fixtures';

function waitForPreloadedStudent(page, displayName) {
  return waitForStoredRecord(page, new RegExp(`/class-progress.*${displayName}`));
}

test('marking 20 of 60 students offline takes at most 22 taps', async ({ academy, openPath }) => {
  const names = Array.from({ length: 59 }, (_, index) => `Aluno ${index + 10}`);
  const entries = await Promise.all(names.map((name) => addRosterEntry(academy, name)));
  const present = entries.filter((_, index) => index % 3 === 0);
  await Promise.all(present.map((entry) => addMark(academy, academy.session, entry, '2026-03-05')));
  const page = await openPath('/');
  await waitForPreloadedStudent(page, 'Ana Costa');
  await expect(page.getByRole('button', { name: /^Chamada/ })).toBeVisible();
  await page.context().setOffline(true);
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await clickButton(page, /^Chamada/);
  for (const { displayName } of present)
    await page.getByRole('checkbox', { name: displayName }).click();
  await expect(page.getByText('20 presentes')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(21);

  await page.context().setOffline(false);
  async function listPresentNames() {
    const rows = await listAttendance(academy, { from: '2026-03-12' });
    return rows.flatMap((row) => Array(row.count).fill(row.displayName)).sort();
  }
  await expect.poll(listPresentNames).toEqual(present.map((entry) => entry.displayName));
});

test("two instructors see each other's marks", async ({ academy, openPath }) => {
  await addRosterEntry(academy, 'Davi Rocha');
  const instructor = await academy.addMember('Rafael Lima', 'instructor');
  const ownerPage = await openPath('/painel/chamada');
  const instructorPage = await openPath('/painel/chamada', { user: instructor });

  await ownerPage.getByRole('checkbox', { name: 'Ana Costa' }).click();
  await instructorPage.getByRole('checkbox', { name: 'Davi Rocha' }).click();
  await expect(ownerPage.getByText('2 presentes')).toBeVisible();
  await expect(instructorPage.getByText('2 presentes')).toBeVisible();
});

test('a laptop shows students side by side', async ({ academy, openPath }) => {
  await addRosterEntry(academy, 'Davi Rocha');
  const page = await openPath('/painel/chamada', LAPTOP_OPTIONS);
  const getTop = async (name) => (await page.getByRole('checkbox', { name }).boundingBox()).y;
  await expect.poll(async () => (await getTop('Davi Rocha')) - (await getTop('Ana Costa'))).toBe(0);
});

test('a past roll call can be corrected from the panel', async ({ academy, openPath }) => {
  await addMark(academy, academy.session, academy.student, '2026-03-05');
  const page = await openPath('/painel');
  await clickButton(page, 'Chamada');
  await clickButton(page, 'Trocar de aula');
  await page.getByLabel('Aulas até').fill('2026-03-05');
  await clickButton(page, /^19:30/);
  await page.getByRole('checkbox', { name: 'Ana Costa', checked: true }).click();
  await expect.poll(() => getAttendanceRow(academy, academy.student)).toMatchObject({ count: 0 });
});

test('a marked student logs the class in one tap, and it counts once', async ({
  academy,
  openPath,
}) => {
  const { session, student } = academy;
  await addMark(academy, session, student);
  const page = await openPath('/', { user: student });

  await clickButton(page, /^Registrar no meu diário/);
  await expect(page.getByText('Registrar no meu diário')).toBeHidden();
  await expect
    .poll(async () => (await pullRows(student)).checkins)
    .toMatchObject([{ sessionId: session.id, durationMin: 90, visibility: 'private' }]);
  expect(await getAttendanceRow(academy, student)).toMatchObject({ count: 1 });
});

test('a refused mark names its student', async ({ academy, openPath }) => {
  const page = await openPath('/painel/chamada');
  const checkbox = page.getByRole('checkbox', { name: 'Ana Costa' });
  await checkbox.waitFor();
  await page.context().setOffline(true);
  await checkbox.click();
  await requireSuccess(academy.student.delete('/account'));

  await page.context().setOffline(false);
  await clickButton(page, /Revisar/);

  await expect(page.getByText('Ana Costa 12/03/2026')).toBeVisible();
});

test('a student approved just before losing the connection is in the roll call', async ({
  academy,
  openPath,
}) => {
  await academy.addMember('Lia Torres', 'pending');
  const page = await openPath('/painel');
  await clickButton(page, 'Chamada');
  await page.getByRole('checkbox', { name: 'Ana Costa' }).waitFor();
  await clickButtons(page, 'Voltar', /^Membros/);
  await clickButton(page, 'Aprovar Lia Torres');
  await waitForPreloadedStudent(page, 'Lia Torres');
  await page.context().setOffline(true);

  await clickButtons(page, 'Voltar', 'Chamada');

  await expect(page.getByRole('checkbox', { name: 'Lia Torres' })).toBeVisible();
});

test('a search in a scrolled roll call shows its first match', async ({ academy, openPath }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Aluno ${index + 10}`);
  await Promise.all(names.map((name) => addRosterEntry(academy, name)));
  const page = await openPath('/');
  await clickButton(page, /^Chamada/);
  const firstRow = page.getByRole('checkbox', { name: 'Aluno 10' });
  await scrollPast(firstRow);

  await page.getByRole('searchbox').fill('aluno');

  await expect(firstRow).toBeInViewport();
});
