import { UNDO_WINDOW_MS } from '@diario/core/sync/queued-write';
import { createAcademy } from '../support/academies';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildDisciplineInput, buildPastCheckInInput, TODAY } from '../support/inputs';
import { clickButton } from '../support/page-controls';
import { expect, test as base } from './fixtures';

const YESTERDAY = '2026-03-11';

const test = base.extend({
  async user({ server }, use) {
    const user = await server.createUser();
    await requireSuccess(user.post('/disciplines', buildDisciplineInput()));
    await use(user);
  },
});

const postCheckIn = (user, localDate, fields?) =>
  requireSuccess(user.post('/checkins', buildPastCheckInInput(localDate, fields)));
const listCheckIns = async (user) => (await pullRows(user)).checkins;
const getStreak = (page) => page.getByRole('group', { name: /seguidos?$/ });
const getRing = (page) => page.getByRole('progressbar', { name: /Meta da semana/ });
const getRows = (page) => page.getByRole('button', { name: /Jiu-Jitsu · 1h/ });

async function saveCheckIn(page, note?) {
  await clickButton(page, 'Check-in');
  if (note) await page.getByLabel('Anotação').fill(note);
  await clickButton(page, 'Salvar');
}

async function disconnectPage(page) {
  await page.getByRole('tab', { name: 'Perfil' }).waitFor();
  await page.context().setOffline(true);
}

test('acceptance check 2: a check-in after two days of training makes a streak of 3', async ({
  user,
  openApp,
}) => {
  await postCheckIn(user, '2026-03-10');
  await postCheckIn(user, YESTERDAY);
  const page = await openApp(user);

  await saveCheckIn(page);

  await expect(getStreak(page)).toHaveAccessibleName('3 dias seguidos');
  await expect(page.getByText('Meta batida')).toBeVisible();
});

test('acceptance check 3: a second check-in on one day raises neither count', async ({
  user,
  openApp,
}) => {
  await postCheckIn(user, TODAY);
  const page = await openApp(user);

  await saveCheckIn(page);

  await expect(getRows(page)).toHaveCount(2);
  await expect(getStreak(page)).toHaveAccessibleName('1 dia seguido');
  await expect(getRing(page)).toHaveText('1/3');
});

test('acceptance check 4: an offline check-in is queued, and syncs on reconnecting', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await disconnectPage(page);

  await saveCheckIn(page);
  await expect(getRows(page)).toContainText('Aguardando envio');
  expect(await listCheckIns(user)).toEqual([]);

  await page.context().setOffline(false);
  await expect(getRows(page)).not.toContainText('Aguardando envio');
  expect(await listCheckIns(user)).toHaveLength(1);
});

test('an offline check-in survives closing the tab and reaches a second browser once', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await disconnectPage(page);
  await saveCheckIn(page);
  await page.getByText('Check-in salvo.').waitFor();
  await page.close();

  await page.context().setOffline(false);
  await (await page.context().newPage()).goto('/');

  await expect.poll(() => listCheckIns(user)).toHaveLength(1);
  await expect(getRows(await openApp(user, { path: '/perfil' }))).toHaveCount(1);
});

test("Home's first steps drop the one that a new user has done", async ({ user, openApp }) => {
  const page = await openApp(user);

  await clickButton(page, /Registre um treino/);
  await clickButton(page, 'Salvar');

  await expect(getRing(page)).toHaveText('1/3');
  await expect(page.getByText('Registre um treino')).toBeHidden();
  await expect(page.getByText('Encontre sua academia')).toBeVisible();
});

test('a double click on "Salvar" saves one check-in', async ({ user, openApp }) => {
  const page = await openApp(user);
  await clickButton(page, 'Check-in');

  // Above the Treino tab, so a second click after the sheet closes stays on Home.
  await page
    .getByRole('button', { name: 'Salvar' })
    .dblclick({ position: { x: 20, y: 30 }, delay: 20 });

  await expect(getRows(page).first()).not.toContainText('Aguardando envio');
  expect(await listCheckIns(user)).toHaveLength(1);
});

test('Home left open from Sunday night resets the ring and dates a check-in Monday', async ({
  server,
  user,
  openApp,
}) => {
  const mondayMorning = '2026-03-09T07:00:00-03:00';
  await postCheckIn(user, '2026-03-08');
  const page = await openApp(user, { time: '2026-03-08T23:50:00-03:00' });
  await expect(getRing(page)).toHaveText('1/3');

  server.clock.startAt(mondayMorning);
  await page.clock.fastForward('07:10:00');
  await expect(getRing(page)).toHaveText('0/3');

  await saveCheckIn(page);
  await expect.poll(() => listCheckIns(user)).toMatchObject([{}, { localDate: '2026-03-09' }]);
});

test("moving yesterday's check-in to today moves it everywhere", async ({
  server,
  user,
  openApp,
}) => {
  const academy = await createAcademy(server, { owner: user });
  await postCheckIn(user, '2026-03-07', { durationMin: 45 });
  await postCheckIn(user, '2026-03-08', { academyId: academy.id, visibility: 'academy' });
  const page = await openApp(user, { time: '2026-03-09T19:00:00-03:00', path: '/perfil' });

  await getRows(page).click();
  await page.getByLabel('Data').fill('2026-03-09');
  await clickButton(page, 'Salvar');

  await expect(getRows(page)).toContainText('Hoje');
  await expect(getRows(page)).not.toContainText('Aguardando envio');
  await expect(page.getByRole('img', { name: /02\/03: 1 dia; 09\/03: 1 dia/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Treino' }).click();
  await expect(getStreak(page)).toHaveAccessibleName('1 dia seguido');
  await expect(getRing(page)).toHaveText('1/3');
  const wall = await user.get(`/posts?academyId=${academy.id}`);
  expect(wall.body.items).toMatchObject([{ localDate: '2026-03-09' }]);
  const attendance = await user.get(
    `/attendance?academyId=${academy.id}&from=2026-03-09&to=2026-03-09`,
  );
  expect(attendance.body.items).toMatchObject([{ userId: user.id, count: 1 }]);
});

test.describe('deleting a check-in', () => {
  async function deleteCheckIn(user, openApp) {
    await postCheckIn(user, YESTERDAY);
    const page = await openApp(user, { path: '/perfil' });
    await getRows(page).click();
    await clickButton(page, 'Excluir');
    await page.getByText('Nenhum treino ainda').waitFor();
    return page;
  }

  test('"Desfazer" restores it', async ({ user, openApp }) => {
    const page = await deleteCheckIn(user, openApp);

    await clickButton(page, 'Desfazer');
    await getRows(page).waitFor();
    await page.clock.runFor(2 * UNDO_WINDOW_MS);

    await expect(getRows(page)).toHaveCount(1);
    expect(await listCheckIns(user)).toHaveLength(1);
  });

  test('it is sent once the offer ends', async ({ user, openApp }) => {
    const page = await deleteCheckIn(user, openApp);
    expect(await listCheckIns(user)).toHaveLength(1);

    await page.clock.fastForward(UNDO_WINDOW_MS);

    await expect.poll(() => listCheckIns(user)).toEqual([]);
  });
});

test('a check-in refused for the daily limit is sent after its date is corrected', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await disconnectPage(page);
  await saveCheckIn(page, 'Sexto treino');
  await expect(getRows(page)).toContainText('Aguardando envio');
  await Promise.all(Array.from({ length: 5 }, () => postCheckIn(user, TODAY)));
  await page.context().setOffline(false);

  await page.getByRole('button', { name: /Revisar/ }).click();
  await expect(page.getByText(/já tem 5 check-ins/)).toBeVisible();
  await clickButton(page, 'Editar');
  await page.getByLabel('Data').fill(YESTERDAY);
  await clickButton(page, 'Salvar e reenviar');

  await expect
    .poll(() => listCheckIns(user))
    .toContainEqual(expect.objectContaining({ localDate: YESTERDAY, note: 'Sexto treino' }));
});

test('an edit of a check-in deleted elsewhere shows its text until it is discarded', async ({
  user,
  openApp,
}) => {
  const { id } = await postCheckIn(user, TODAY);
  const page = await openApp(user);
  await disconnectPage(page);
  await getRows(page).click();
  await page.getByLabel('Anotação').fill('Pegada cruzada');
  await clickButton(page, 'Salvar');
  await expect(getRows(page)).toContainText('Aguardando envio');
  await requireSuccess(user.delete(`/checkins/${id}`));
  await page.context().setOffline(false);

  await page.getByRole('button', { name: /Revisar/ }).click();
  await expect(page.getByText('Pegada cruzada')).toBeVisible();

  await clickButton(page, 'Descartar');
  await page.getByRole('dialog').getByRole('button', { name: 'Descartar' }).click();
  await expect(page.getByText('Nada para revisar')).toBeVisible();
});

test('with the storage full, saving fails and keeps the note', async ({ user, openApp }) => {
  const page = await openApp(user);
  await getRing(page).waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await saveCheckIn(page, 'Não quero perder isto');

  await expect(page.getByRole('alert')).toContainText('Não foi possível salvar neste aparelho');
  await expect(page.getByLabel('Anotação')).toHaveValue('Não quero perder isto');
});
