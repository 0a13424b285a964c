import { createAcademy } from '../support/academies';
import { requireSuccess } from '../support/api-client';
import { clickButton, clickButtons } from '../support/page-controls';
import { expect, test } from './fixtures';

test("acceptance check 7: an approved student sees the academy's wall", async ({
  server,
  openApp,
}) => {
  const academy = await createAcademy(server);
  const text = 'Sábado tem treino livre.';
  const post = { id: crypto.randomUUID(), academyId: academy.id, kind: 'announcement', text };
  await requireSuccess(academy.owner.post('/posts', post));
  const student = await openApp(await server.createUser('Ana Costa'), { path: '/mural' });
  await clickButton(student, 'Buscar academia');
  await student.getByRole('searchbox').fill('exemplo');
  await clickButton(student, 'Pedir para entrar');
  await student.getByRole('button', { name: 'Cancelar pedido' }).waitFor();
  await clickButton(student, 'Voltar');
  await expect(student.getByText('Seu pedido foi enviado')).toBeVisible();

  const instructor = await openApp(await academy.addMember('Rafael Lima', 'instructor'));
  await instructor.getByRole('tab', { name: 'Painel' }).click();
  await clickButton(instructor, 'Membros 1 pedido');
  await clickButton(instructor, 'Aprovar Ana Costa');

  await expect(student.getByText(text)).toBeVisible({ timeout: 15_000 });
});

test('creating an academy opens its panel', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { path: '/perfil' });
  await clickButton(page, 'Academias');
  await clickButton(page, 'Criar academia');
  await page.getByLabel('Nome da academia').fill('Dojô Norte');
  await page.getByLabel('Cidade').fill('Manaus');
  await page.getByRole('checkbox', { name: 'Judô' }).click();
  await clickButton(page, 'Criar academia');

  await expect(page.getByRole('tab', { name: 'Painel', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Academia: Dojô Norte' })).toBeVisible();
});

test("a new academy's panel leads to the timetable, then to the invite", async ({
  server,
  openApp,
}) => {
  const academy = await createAcademy(server);
  const page = await openApp(academy.owner, { path: '/painel' });
  await clickButtons(page, 'Cadastrar aulas', 'Adicionar aula');
  await page.getByRole('checkbox').first().click();
  await clickButtons(page, 'Salvar', 'Voltar', 'Ver convite');

  await expect(page.getByRole('img', { name: 'QR code do convite' })).toBeVisible();
});

test('staff decline one request and approve the rest at once, on a laptop', async ({
  server,
  openApp,
}) => {
  const academy = await createAcademy(server);
  for (const name of ['Ana', 'Bruno', 'Carla']) await academy.addMember(name, 'pending');
  const viewport = { width: 1280, height: 800 };
  const page = await openApp(academy.owner, { path: '/painel/membros', viewport });

  await clickButton(page, 'Recusar Bruno');
  await clickButton(page, 'Recusar');
  await clickButton(page, 'Aprovar vários');
  await clickButton(page, 'Aprovar 2 pedidos');

  await expect(page.getByRole('row', { name: /^(Ana|Carla) Aluno/ })).toHaveCount(2);
  await expect(page.getByRole('row', { name: /Bruno/ })).toBeHidden();
});

test('an owner appoints an instructor, who gets the panel', async ({ server, openApp }) => {
  const academy = await createAcademy(server);
  const member = await academy.addMember('João Melo');
  const owner = await openApp(academy.owner, { path: '/painel/membros' });
  await owner.getByRole('searchbox').fill('joao');
  await clickButton(owner, 'João Melo');
  await owner.getByRole('radio', { name: 'Professor' }).click();
  await clickButton(owner, 'Mudar papel');
  await expect(owner.getByRole('radio', { name: 'Professor' })).toBeChecked();

  const instructor = await openApp(member);

  await expect(instructor.getByRole('tab', { name: 'Painel' })).toBeVisible();
});

test('a removed student leaves the member list', async ({ server, openApp }) => {
  const academy = await createAcademy(server);
  await academy.addMember('João Melo');
  const page = await openApp(academy.owner, { path: '/painel/membros' });

  await clickButton(page, 'João Melo');
  await clickButton(page, 'Remover da academia');
  await clickButton(page, 'Remover');

  await expect(page.getByRole('button', { name: /Helena Prado/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'João Melo' })).toBeHidden();
});

test('a sole owner can leave only after a transfer', async ({ server, openApp }) => {
  const academy = await createAcademy(server);
  await academy.addMember('João Melo');
  const page = await openApp(academy.owner);
  async function leaveAcademy() {
    await page.goto('/academias');
    await clickButton(page, 'Sair de Academia Exemplo');
    await clickButton(page, 'Sair da academia');
  }
  await leaveAcademy();
  await expect(page.getByText(/Só você é responsável/)).toBeVisible();

  await page.goto('/painel/ajustes');
  await clickButton(page, /Transferir academia/);
  await clickButton(page, 'João Melo');
  await clickButton(page, 'Transferir');
  await page.getByRole('tab', { name: 'Painel', selected: true }).waitFor();
  await leaveAcademy();

  await expect(page.getByText('Entre na sua academia')).toBeVisible();
});

test("an owner edits the academy's name", async ({ server, openApp }) => {
  const page = await openApp((await createAcademy(server)).owner, { path: '/painel/ajustes' });

  await clickButton(page, 'Editar dados');
  await page.getByLabel('Nome da academia').fill('Dojô Sul');
  await clickButton(page, 'Salvar');

  await expect(page.getByRole('group', { name: 'Dojô Sul' })).toBeVisible();
});

test('closing the academy returns to Home without the panel', async ({ server, openApp }) => {
  const page = await openApp((await createAcademy(server)).owner, { path: '/painel' });

  await clickButton(page, 'Ajustes da academia');
  await clickButton(page, 'Encerrar academia');
  await clickButton(page, 'Encerrar');

  await expect(page.getByRole('tab', { name: 'Treino', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Painel' })).toBeHidden();
});
