import { pullRows, requireSuccess } from '../support/api-client';
import { addRosterEntry, getProgress } from '../support/attendance';
import { holdRequests } from '../support/held-requests';
import { clickButton, clickButtons, getButton } from '../support/page-controls';
import { waitForStoredRecord } from '../support/stored-records';
import { expect, test } from './panel-fixtures';

/** A page that does not start the app, so that its first requests can be held. */
const NON_APP_PATH = '/health';

/** Restarts the app on its stored reply to `path`. The returned function releases the refetch. */
async function reloadOnCachedReply(page, path) {
  await waitForStoredRecord(page, new RegExp(`replies/${path}`));
  const releaseRefetch = await holdRequests(page, (url) => url.pathname === path);
  await page.reload();
  return releaseRefetch;
}

test('a request that is declined while the approval sheet is open leaves it', async ({
  academy,
  openPath,
}) => {
  for (const name of ['Bruno', 'Carla']) await academy.addMember(name, 'pending');
  const page = await openPath('/painel/membros');
  const releaseDecline = await holdRequests(page, '/memberships/*');
  await clickButtons(page, 'Recusar Bruno', 'Recusar', 'Aprovar vários');
  await getButton(page, 'Aprovar 2 pedidos').waitFor();

  releaseDecline();

  await expect(getButton(page, 'Aprovar 1 pedido')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(/Carla/);
});

test("a toast that arrives over a sheet leaves the sheet's header visible", async ({
  academy,
  openPath,
}) => {
  for (const name of ['Bruno', 'Carla']) await academy.addMember(name, 'pending');
  const page = await openPath('/painel/membros');
  const releaseApproval = await holdRequests(page, '/memberships/*');
  await clickButtons(page, 'Aprovar Bruno', 'Aprovar vários');
  await getButton(page, 'Aprovar 2 pedidos').waitFor();

  releaseApproval();

  await expect(async () => {
    const toast = await page.getByText('Bruno entrou na academia.').boundingBox();
    const closeButton = await getButton(page, 'Fechar').boundingBox();
    expect(toast.y).toBeGreaterThan(closeButton.y + closeButton.height);
  }).toPass();
});

test('a reply that arrives after the user has left its screen does not navigate', async ({
  openPath,
}) => {
  const page = await openPath('/painel');
  const releaseRemoval = await holdRequests(page, '/memberships/*');
  await clickButtons(page, 'Membros', /Ana Costa/, 'Remover da academia', 'Remover', 'Voltar');

  releaseRemoval();

  await page.getByText('Ana Costa saiu da academia.').waitFor();
  await expect(page.getByRole('heading', { name: 'Membros' })).toBeVisible();
});

test('a sheet cannot be discarded while its write is in flight', async ({ openPath }) => {
  const page = await openPath('/painel/esperado');
  await holdRequests(page, '/belt-requirements');
  await clickButton(page, /^Branca/);
  await page.getByLabel('Aulas esperadas').fill('40');
  await clickButton(page, 'Salvar');
  await expect(getButton(page, 'Salvar')).toHaveAttribute('aria-busy', 'true');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Branca');
});

test('an action that needs an academy waits for the memberships', async ({ openPath }) => {
  const page = await openPath(NON_APP_PATH);
  const releaseMemberships = await holdRequests(page, '/memberships');
  await page.goto('/parceiros');
  await expect(getButton(page, 'Adicionar parceiro')).toBeDisabled();

  releaseMemberships();
  await clickButton(page, 'Adicionar parceiro');

  await expect(getButton(page, /Ana Costa/)).toBeVisible();
});

test('a check-in takes its class from a timetable that arrives late', async ({
  academy,
  openPath,
}) => {
  const page = await openPath(NON_APP_PATH, { user: academy.student });
  const releaseTimetable = await holdRequests(page, '/sessions');
  await page.goto('/check-in');
  await page.getByLabel('Anotação').waitFor();

  releaseTimetable();
  await expect(page.getByRole('radio', { name: /19:30/ })).toBeChecked();
  await page.getByLabel('Anotação').fill('Passagem de guarda');
  await clickButton(page, 'Salvar');

  await expect
    .poll(async () => (await pullRows(academy.student)).checkins)
    .toMatchObject([{ sessionId: academy.session.id, note: 'Passagem de guarda' }]);
});

test.describe('a form opened on a cached reply keeps a newer value', () => {
  test('of a belt requirement', async ({ academy, openPath }) => {
    const page = await openPath('/painel/esperado');
    const releaseRefetch = await reloadOnCachedReply(page, '/class-progress');
    const key = { academyId: academy.id, discipline: 'Jiu-Jitsu', belt: 'Branca' };
    const requirement = { ...key, classCount: null, monthCount: 6 };
    await requireSuccess(academy.owner.put('/belt-requirements', requirement));
    await clickButton(page, /^Branca/);
    await page.getByLabel('Aulas esperadas').fill('40');

    releaseRefetch();
    await expect(page.getByLabel('Meses esperados', { exact: true })).toHaveValue('6');
    await clickButton(page, 'Salvar');

    await expect(page.getByText('40 aulas e 6 meses')).toBeVisible();
  });

  test("of an entry's starting rank", async ({ academy, openPath }) => {
    const entry = await addRosterEntry(academy, 'Davi Rocha');
    const page = await openPath('/painel/sem-conta');
    const releaseRefetch = await reloadOnCachedReply(page, '/roster');
    const rank = { academyId: academy.id, discipline: 'Jiu-Jitsu', belt: 'Verde', degree: 0 };
    await requireSuccess(academy.owner.put(`/roster/${entry.id}/starting-rank`, rank));
    await clickButtons(page, 'Opções de Davi Rocha', 'Faixa e aulas iniciais');
    await page.getByLabel('Aulas já feitas').fill('18');

    releaseRefetch();
    await expect(page.getByRole('radio', { name: 'Verde', exact: true })).toBeChecked();
    await clickButton(page, 'Salvar');

    await expect
      .poll(() => getProgress(academy, entry))
      .toMatchObject({ rank: { belt: 'Verde' }, classCount: 18 });
  });

  test("of the academy's disciplines", async ({ academy, openPath }) => {
    const page = await openPath('/painel/dados');
    const releaseRefetch = await reloadOnCachedReply(page, '/memberships');
    const disciplines = [...academy.disciplines, 'Judô'];
    await requireSuccess(academy.owner.patch(`/academies/${academy.id}`, { disciplines }));
    await page.getByLabel('Cidade').fill('Santos');

    releaseRefetch();

    await expect(page.getByRole('checkbox', { name: 'Judô' })).toBeChecked();
    await expect(page.getByLabel('Cidade')).toHaveValue('Santos');
  });
});
