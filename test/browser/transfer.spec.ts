import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { pullRows, requireSuccess } from '../support/api-client';
import { buildCheckInInput, buildNoteInput, buildTechniqueInput } from '../support/inputs';
import { createTechniqueOwner } from '../support/media-api';
import { createPortraitPhoto } from '../support/media-files';
import { clickButton } from '../support/page-controls';
import { downloadExport, unpackZip } from '../support/transfer';
import { expect, test } from './fixtures';

async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Escolher arquivo');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('a spreadsheet is imported from the empty history, and undone later', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, { path: '/perfil' });
  await clickButton(page, 'Importar histórico');
  await chooseFile(
    page,
    'treinos.csv',
    'Data;Arte;Tempo\n27/02/2026;boxe;1h30\n31/02/2026;boxe;1h',
  );
  await expect(page.getByText('Linha 3')).toBeVisible();

  await clickButton(page, 'Importar 1 treino');
  await clickButton(page, 'Ver histórico');
  await expect(page.getByRole('button', { name: /Boxe · 1h30/ })).toBeVisible();

  await clickButton(page, 'Ajustes');
  await clickButton(page, /^Importar histórico/);
  await clickButton(page, 'Desfazer a importação de treinos.csv');
  await clickButton(page, 'Desfazer');
  await expect(page.getByText('Importações anteriores')).toBeHidden();
  expect((await pullRows(user)).checkins).toEqual([]);
});

test('a previewed file that the server no longer holds is sent again', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, { path: '/importar' });
  await chooseFile(page, 'treinos.csv', 'Data;Arte;Tempo\n27/02/2026;boxe;1h30');
  await expect(page.getByText('Importar 1 treino')).toBeVisible();
  await rm(join(server.services.settings.MEDIA_DIR, `tmp/import-${user.id}`), { recursive: true });

  await clickButton(page, 'Importar 1 treino');

  await expect(page.getByText('Importação concluída')).toBeVisible();
  expect((await pullRows(user)).checkins).toHaveLength(1);
});

test("another app's file is filtered, and its columns corrected", async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, { path: '/importar' });
  await chooseFile(
    page,
    'activities.csv',
    'Date,Activity Type,Elapsed Time\n2026-01-06,Workout,5400\n2026-01-07,Run,1800',
  );

  await expect(page.getByText('Workout: 1 · Run: 1')).toBeVisible();

  await clickButton(page, /^Filtro/);
  await clickButton(page, 'Coluna');
  await page.getByRole('radio', { name: 'Activity Type' }).click();
  await page.getByRole('checkbox', { name: /Workout/ }).click();
  await clickButton(page, 'Pronto');
  await clickButton(page, /^Colunas/);
  await clickButton(page, 'Modalidade: Activity Type');
  await page.getByRole('radio', { name: 'Nenhuma' }).click();
  await clickButton(page, 'Pronto');
  await clickButton(page, /^Modalidade padrão/);
  await page.getByRole('radio', { name: 'Judô' }).click();
  await clickButton(page, 'Pronto');
  await clickButton(page, 'Importar 1 treino');

  await expect(page.getByText('Importação concluída')).toBeVisible();
  expect((await pullRows(user)).checkins).toMatchObject([
    { localDate: '2026-01-06', discipline: 'Judô', durationMin: 90 },
  ]);
});

test('an export is downloaded by the browser and restored in a new account', async ({
  server,
  openApp,
}) => {
  const owner = await createTechniqueOwner(server);
  await owner.upload('photo', await createPortraitPhoto());
  await requireSuccess(owner.post('/checkins', buildCheckInInput()));
  const exportPage = await openApp(owner, { path: '/ajustes' });
  await clickButton(exportPage, /^Exportar tudo/);
  const pendingDownload = exportPage.waitForEvent('download');
  await clickButton(exportPage, 'Exportar');
  const download = await pendingDownload;
  expect(download.url()).toContain('/export?signature=');

  const page = await openApp(await server.createUser('Conta nova'), { path: '/importar' });
  await chooseFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await clickButton(page, 'Restaurar diário');

  await expect(page.getByText('1 treino · 1 técnica · 1 mídia · seu perfil')).toBeVisible();
  await clickButton(page, 'Ver histórico');
  await expect(page.getByRole('heading', { name: 'Ana Costa' })).toBeVisible();
});

test('the exported page shows the library from disk, with markup as text', async ({
  server,
  page,
}, testInfo) => {
  const markup = '</span><script>document.body.remove()</script>';
  const owner = await createTechniqueOwner(server);
  await owner.upload('photo', await createPortraitPhoto());
  await requireSuccess(owner.post('/notes', buildNoteInput(owner.techniqueId, { text: markup })));
  await requireSuccess(owner.post('/techniques', buildTechniqueInput({ name: 'Mata-leão' })));
  const files = await unpackZip(await downloadExport(server.url, owner));
  for (const [path, bytes] of Object.entries(files)) {
    await mkdir(dirname(testInfo.outputPath(path)), { recursive: true });
    await writeFile(testInfo.outputPath(path), bytes);
  }

  await page.goto(pathToFileURL(testInfo.outputPath('biblioteca.html')).href);

  await expect(page.getByText(markup)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Foto 1' })).toHaveJSProperty('naturalWidth', 90);
  await page.getByRole('searchbox').fill('mata leao');
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Mata-leão']);
});
