import { requireSuccess } from '../support/api-client';
import { buildDisciplineInput } from '../support/inputs';
import { clickButton, pressBrowserBack, selectOption } from '../support/page-controls';
import { expect, test as base } from './fixtures';

const NOTE = 'Não quero perder isto';

const test = base.extend({
  async page({ server, openApp }, use) {
    const user = await server.createUser();
    await requireSuccess(user.post('/disciplines', buildDisciplineInput()));
    await use(await openApp(user));
  },
});

async function typeCheckInNote(page) {
  await clickButton(page, 'Check-in');
  await page.getByLabel('Anotação').pressSequentially(NOTE);
}

test("the browser's back button keeps typed text when the user continues", async ({ page }) => {
  await typeCheckInNote(page);

  await pressBrowserBack(page);
  await clickButton(page, 'Continuar editando');

  await expect(page.getByLabel('Anotação')).toHaveValue(NOTE);
  await expect(page).toHaveURL('/check-in');
});

test("the browser's back button leaves when the user discards", async ({ page }) => {
  await typeCheckInNote(page);

  await pressBrowserBack(page);
  await clickButton(page, 'Descartar');

  await expect(page.getByLabel('Anotação')).toBeHidden();
  await expect(page).toHaveURL('/');
});

test("the browser's back button asks in a sheet that is not a route", async ({ page }) => {
  await page.getByRole('tab', { name: 'Perfil' }).click();
  await clickButton(page, 'Faixas');
  await clickButton(page, 'Corrigir faixa de Jiu-Jitsu');
  await selectOption(page, 'Roxa');

  await pressBrowserBack(page);
  await clickButton(page, 'Continuar editando');

  await expect(page.getByRole('radio', { name: 'Roxa' })).toBeChecked();
});

test("the browser's back button asks before it closes a sheet over typed text", async ({
  page,
}) => {
  await typeCheckInNote(page);
  await clickButton(page, /Adicionar/);

  await pressBrowserBack(page);

  await expect(page.getByText('Descartar alterações?')).toBeVisible();
});

test("the browser's back button cancels the question and keeps the text", async ({ page }) => {
  await typeCheckInNote(page);
  await clickButton(page, 'Fechar');
  await page.getByText('Descartar alterações?').waitFor();

  await pressBrowserBack(page);

  await expect(page.getByText('Descartar alterações?')).toBeHidden();
  await expect(page.getByLabel('Anotação')).toHaveValue(NOTE);
});

test('closing the tab asks before losing typed text', async ({ page }) => {
  await typeCheckInNote(page);
  const pendingDialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });
  await (await pendingDialog).dismiss();

  await expect(page.getByLabel('Anotação')).toHaveValue(NOTE);
});
