import { createAcademy } from '../support/academies';
import { clickButton } from '../support/page-controls';
import { waitForStoredRecord } from '../support/stored-records';
import { expect, test as base } from './fixtures';

const test = base.extend({
  async academy({ server }, use) {
    await use(await createAcademy(server));
  },
  async openTimetable({ academy, openApp }, use) {
    await use(() => openApp(academy.owner, { path: `/academias/${academy.id}/horarios` }));
  },
  async openStudentHome({ academy, openApp }, use) {
    await use(async () => openApp(await academy.addMember()));
  },
});

test('staff add one class on several weekdays', async ({ openTimetable }) => {
  const page = await openTimetable();

  await clickButton(page, 'Adicionar aula');
  for (const name of ['Seg', 'Qua', 'Sex']) await page.getByRole('checkbox', { name }).click();
  await page.getByLabel('Início').fill('06:30');
  await clickButton(page, 'Salvar');

  await expect(page.getByRole('button', { name: /06:30 Jiu-Jitsu/ })).toHaveCount(3);
});

test('staff move a class to another weekday', async ({ academy, openTimetable }) => {
  await academy.addSession();
  const page = await openTimetable();

  await clickButton(page, /19:30/);
  await clickButton(page, /Editar aula/);
  await page.getByRole('radio', { name: 'Sáb' }).click();
  await clickButton(page, 'Salvar');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Sábado']);
});

test('staff delete a class', async ({ academy, openTimetable }) => {
  await academy.addSession();
  const page = await openTimetable();

  await clickButton(page, /19:30/);
  await clickButton(page, /Excluir aula/);
  await clickButton(page, 'Excluir');

  await expect(page.getByText('Nenhuma aula nesta semana')).toBeVisible();
});

test('a one-off class shows in its own week only', async ({ openTimetable }) => {
  const page = await openTimetable();
  await clickButton(page, 'Adicionar aula');
  await page.getByRole('radio', { name: 'Aula avulsa' }).click();
  await page.getByLabel('Data').fill('2026-03-21');
  await page.getByLabel('Nível ou nome').fill('Seminário');
  await clickButton(page, 'Salvar');
  await expect(page.getByRole('button', { name: /Seminário/ })).toBeVisible();

  await clickButton(page, 'Próxima semana');

  await expect(page.getByText('Nenhuma aula nesta semana')).toBeVisible();
});

test("a cancelled date shows on a student's Home", async ({
  academy,
  openTimetable,
  openStudentHome,
}) => {
  await academy.addSession();
  const owner = await openTimetable();
  await clickButton(owner, /19:30/);
  await clickButton(owner, /Cancelar em 12\/03/);
  await owner.getByRole('button', { name: 'Avisar a turma' }).waitFor();

  const student = await openStudentHome();

  await expect(student.getByText('Cancelada')).toBeVisible();
});

test("today's class takes a check-in with the server out of reach", async ({
  academy,
  openStudentHome,
}) => {
  await academy.addSession({ startTime: '12:00' });
  const page = await openStudentHome();
  await waitForStoredRecord(page, /replies\/\/sessions/);
  await page.route(/\/(sync|memberships|sessions|checkins)/, (route) => route.abort());
  await page.reload();

  await clickButton(page, /12:00 Jiu-Jitsu/);
  await clickButton(page, 'Salvar');

  await expect(page.getByRole('img', { name: 'Check-in feito' })).toBeVisible();
});

test('Home leads to the week on a day without classes', async ({ academy, openStudentHome }) => {
  await academy.addSession({ weekday: 1 });
  const page = await openStudentHome();

  await clickButton(page, /Ver semana/);

  await expect(page.getByRole('heading', { name: /Segunda/ })).toBeVisible();
});
