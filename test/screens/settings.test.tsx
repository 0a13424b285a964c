import { createConflictError, OfflineError } from '@diario/core/api/errors';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './support/actions';
import { renderApp } from './support/render-app';

async function requestDeletion() {
  await pressControl('Excluir minha conta');
  await pressControl('Excluir');
}

test('a chosen theme reaches the platform at once', async () => {
  const { services } = await renderApp({ path: '/ajustes' });

  await pressControl('Escuro', 'radio');

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Escuro' })).toBeChecked());
  expect(JSON.stringify(services.applyAppearance.mock.lastCall)).toContain('dark');
});

test('signing out says that unsent writes will wait on the device', async () => {
  const { services } = await renderApp({ path: '/ajustes' });
  act(() => services.network.setValue('offline'));
  await pressControl('Escuro', 'radio');

  await pressControl('Sair');

  expect(await screen.findByText(/Há 1 registro aguardando envio/)).toBeVisible();
});

test('deleting the account erases the whole store and the token', async () => {
  const { services, store } = await renderApp({
    path: '/excluir-conta',
    replies: { 'DELETE /account': () => ({}) },
  });
  await store.commit(new Map([['unrelated-key', 'value']]));

  await requestDeletion();

  expect(await screen.findByText('Sua conta foi excluída.')).toBeVisible();
  expect(await store.load('')).toEqual(new Map());
  expect(await services.credentials.load()).toBeNull();
});

test.each([createConflictError('sole_owner', 'Antes, transfira a academia.'), new OfflineError()])(
  'a deletion that fails with $name shows why and keeps the account',
  async (error) => {
    const { services } = await renderApp({
      path: '/excluir-conta',
      replies: { 'DELETE /account': () => Promise.reject(error) },
    });

    await requestDeletion();

    expect(await screen.findByText(error.message)).toBeVisible();
    expect(await services.credentials.load()).not.toBeNull();
  },
);
