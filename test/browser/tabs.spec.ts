import { pullRows, requireSuccess } from '../support/api-client';
import { buildDisciplineInput } from '../support/inputs';
import { clickButton } from '../support/page-controls';
import { expect, test } from './fixtures';

async function openTwoTabs(server, openApp) {
  const user = await server.createUser();
  await requireSuccess(user.post('/disciplines', buildDisciplineInput()));
  const firstTab = await openApp(user);
  await firstTab.getByLabel('hoje: sem treino').waitFor();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await secondTab.getByLabel('hoje: sem treino').waitFor();
  return { user, firstTab, secondTab, context: firstTab.context() };
}

async function saveCheckIn(page) {
  await clickButton(page, 'Check-in');
  await clickButton(page, 'Salvar');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a check-in saved offline shows in the other tab', async ({ server, openApp }) => {
  const { firstTab, secondTab, context } = await openTwoTabs(server, openApp);
  await context.setOffline(true);

  await saveCheckIn(firstTab);

  await expect(secondTab.getByLabel('hoje: com treino')).toBeVisible();
});

test('two tabs send each queued write once', async ({ server, openApp }) => {
  const { user, firstTab, secondTab, context } = await openTwoTabs(server, openApp);
  const statuses = [];
  context.on('response', (response) => {
    if (response.url().endsWith('/checkins')) statuses.push(response.status());
  });
  await context.setOffline(true);
  await saveCheckIn(firstTab);
  await saveCheckIn(secondTab);

  await context.setOffline(false);

  await expect.poll(async () => (await pullRows(user)).checkins).toHaveLength(2);
  for (const tab of [firstTab, secondTab])
    await expect(tab.getByText('aguardando envio')).toHaveCount(0);
  await expect.poll(() => statuses).toEqual([201, 201]);
});

test('a tab sends the write that a closed tab queued', async ({ server, openApp }) => {
  const { user, firstTab, context } = await openTwoTabs(server, openApp);
  await context.setOffline(true);
  await saveCheckIn(firstTab);
  await firstTab.close();

  await context.setOffline(false);

  await expect.poll(async () => (await pullRows(user)).checkins).toHaveLength(1);
});

test('removing the credentials in one tab signs the other out', async ({ server, openApp }) => {
  const { firstTab, secondTab } = await openTwoTabs(server, openApp);

  await firstTab.evaluate(() => localStorage.clear());

  await expect(secondTab.getByLabel('E-mail')).toBeVisible();
});
