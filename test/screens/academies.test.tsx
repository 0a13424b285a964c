import { act, screen, userEvent } from '@testing-library/react-native';
import { buildAcademyInput } from '../support/academies';
import { ACADEMY, buildAcademyReplies, buildMember } from './support/academy-replies';
import { pressControl } from './support/actions';
import { renderApp } from './support/render-app';

test.each([
  ['student', 0],
  ['instructor', 1],
])('a %s has %i Painel tabs', async (role, expectedCount) => {
  await renderApp({ path: '/painel', replies: buildAcademyReplies({ role }) });

  await screen.findByText(/^(Membros|O painel é dos professores)$/);

  expect(screen.queryAllByRole('tab', { name: 'Painel' })).toHaveLength(expectedCount);
});

test('a pending request says that it awaits approval', async () => {
  await renderApp({ path: '/academias', replies: buildAcademyReplies({ status: 'pending' }) });

  expect(await screen.findByText('Aguardando aprovação')).toBeVisible();
});

test('the selected academy is kept across a restart', async () => {
  const academies = [ACADEMY, buildAcademyInput({ name: 'Dojô Norte' })];
  const replies = buildAcademyReplies({ role: 'instructor', academies });
  const { store } = await renderApp({ path: '/painel', replies });
  await pressControl('Academia: Academia Exemplo');
  await pressControl(/Dojô Norte/);
  await screen.findByRole('button', { name: 'Academia: Dojô Norte' });

  screen.unmount();
  await renderApp({ path: '/painel', replies, services: { openStore: async () => store } });

  expect(await screen.findByRole('button', { name: 'Academia: Dojô Norte' })).toBeVisible();
});

test('an invite opened while signed out opens after a restart and sign-in', async () => {
  const { store } = await renderApp({ path: '/convite/ACDEFGHJ', isSignedIn: false });
  await screen.findByText('O convite da academia abre em seguida');

  screen.unmount();
  await renderApp({
    replies: { 'GET /invites/:inviteCode': () => ACADEMY },
    services: { openStore: async () => store },
  });

  expect(await screen.findByRole('button', { name: 'Pedir para entrar' })).toBeVisible();
});

test('creating an academy offline says so and keeps the form', async () => {
  const { services } = await renderApp({ path: '/academias/nova' });
  await userEvent.paste(await screen.findByLabelText('Nome da academia'), 'Dojô Norte');
  await userEvent.paste(screen.getByLabelText('Cidade'), 'Manaus');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Judô' }));
  act(() => services.network.setValue('offline'));

  await pressControl('Criar academia');

  expect(await screen.findByText(/quando a internet voltar/)).toBeVisible();
  expect(screen.getByLabelText('Nome da academia')).toHaveDisplayValue('Dojô Norte');
});

test("the poster prints the academy's name as text", async () => {
  const academies = [{ ...ACADEMY, name: 'Garra & <b>Fé</b>' }];
  const replies = buildAcademyReplies({ role: 'instructor', academies });
  const { services } = await renderApp({ path: '/painel/convite', replies });

  await pressControl('Imprimir QR code');

  expect(services.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('<h1>Garra &amp; &lt;b&gt;Fé&lt;/b&gt;</h1>'),
  );
});

test('the invite link goes to the share sheet', async () => {
  const replies = buildAcademyReplies({ role: 'instructor' });
  const { services } = await renderApp({ path: '/painel/convite', replies });

  await pressControl('Compartilhar link');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://diario.test/convite/ACDEFGHJ'),
  );
});

test.each([
  ['instructor', 'student', { canSetRole: false, canRemove: true }],
  ['instructor', 'instructor', { canSetRole: false, canRemove: false }],
  ['owner', 'instructor', { canSetRole: true, canRemove: true }],
])('viewer %s, member %s: the member page offers %j', async (role, memberRole, expected) => {
  const member = buildMember('Bruno Nunes', { role: memberRole });
  const replies = buildAcademyReplies({ role, members: [member] });
  await renderApp({ path: `/painel/membros/${member.id}`, replies });

  await screen.findByRole('heading', { name: 'Bruno Nunes' });

  expect({
    canSetRole: screen.queryByText('Papel na academia') !== null,
    canRemove: screen.queryByText('Remover da academia') !== null,
  }).toEqual(expected);
});
