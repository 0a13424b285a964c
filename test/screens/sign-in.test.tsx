import { ApiError, createRuleError, OfflineError } from '@diario/core/api/errors';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fillField, pressControl } from './support/actions';
import { renderApp, USER_ID } from './support/render-app';

const EMAIL = 'ana@example.com';
const CREDENTIALS = { userId: USER_ID, token: 'new-token' };
const CONFIG = {
  google: { clientId: 'web-client', authorizationUrl: 'https://issuer.test/authorize' },
  contactEmail: 'contato@example.com',
};

async function renderSignIn({ replies = {}, requestIdToken = jest.fn() } = {}) {
  const app = await renderApp({
    isSignedIn: false,
    replies: { 'GET /auth/config': () => CONFIG, 'POST /auth/code': () => ({}), ...replies },
    services: { google: { requestIdToken } },
  });
  await screen.findByLabelText('Senha');
  return app;
}

async function openCodeStep(submitLabel = 'Enviar código') {
  await fillField('E-mail', EMAIL);
  await pressControl('Esqueci minha senha');
  await pressControl(submitLabel);
  await screen.findByLabelText('Código');
}

test('a right password opens Home', async () => {
  const logIn = jest.fn(() => CREDENTIALS);
  await renderSignIn({ replies: { 'POST /auth/login': logIn } });

  await fillField('E-mail', ' Ana@Example.com ');
  await fillField('Senha', 'minha frase');
  await pressControl('Entrar');

  expect(await screen.findByRole('heading', { name: 'Treino' })).toBeVisible();
  expect(logIn).toHaveBeenCalledWith({ email: EMAIL, password: 'minha frase' });
});

test.each([
  new ApiError(401, { code: 'invalid_credentials', message: 'E-mail ou senha incorretos.' }),
  new OfflineError(),
])('a sign-in that fails with $name shows why and keeps the typed text', async (error) => {
  await renderSignIn({ replies: { 'POST /auth/login': () => Promise.reject(error) } });

  await fillField('E-mail', EMAIL);
  await fillField('Senha', 'minha frase');
  await pressControl('Entrar');

  expect(await screen.findByText(error.message)).toBeVisible();
  expect(screen.getByLabelText('Senha')).toHaveDisplayValue('minha frase');
});

test('a forgotten password is replaced with a code', async () => {
  const setPassword = jest.fn(() => CREDENTIALS);
  await renderSignIn({ replies: { 'POST /auth/password': setPassword } });

  await openCodeStep();
  await fillField('Código', '1234 5678');
  await fillField('Nova senha', 'minha frase');
  await pressControl('Salvar senha');

  expect(await screen.findByRole('heading', { name: 'Treino' })).toBeVisible();
  expect(setPassword).toHaveBeenCalledWith({
    email: EMAIL,
    code: '12345678',
    password: 'minha frase',
  });
});

test('a refused code shows its message once', async () => {
  const error = createRuleError('invalid_code', 'Código incorreto.', 'code');
  await renderSignIn({ replies: { 'POST /auth/password': () => Promise.reject(error) } });

  await openCodeStep();
  await fillField('Código', '12345678');
  await fillField('Nova senha', 'minha frase');
  await pressControl('Salvar senha');

  expect(await screen.findAllByText(error.message)).toHaveLength(1);
});

test('a code can be sent again after a minute', async () => {
  const sendCode = jest.fn(() => ({}));
  const { clock } = await renderSignIn({ replies: { 'POST /auth/code': sendCode } });
  await openCodeStep();
  expect(screen.getByRole('button', { name: 'Reenviar código em 60 s' })).toBeDisabled();

  clock.advanceTime(60_000);
  await pressControl('Reenviar código');

  expect(sendCode).toHaveBeenCalledTimes(2);
});

test('a code that has already arrived is not replaced by a new one', async () => {
  const sendCode = jest.fn();
  await renderSignIn({ replies: { 'POST /auth/code': sendCode } });

  await openCodeStep('Já tenho um código');

  expect(sendCode).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test("Android's back button returns to the previous step with its address", async () => {
    await renderSignIn();
    await openCodeStep();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('heading', { name: 'Trocar a senha' })).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
}

test.each([
  ['cancelled', async () => null, 'A entrada com o Google foi cancelada.'],
  ['failed', () => Promise.reject(new Error('DEVELOPER_ERROR')), 'Algo deu errado. Tente de novo.'],
])('a %s Google sign-in shows a message and a retry', async (_outcome, firstAttempt, message) => {
  const requestIdToken = jest
    .fn()
    .mockImplementationOnce(firstAttempt)
    .mockResolvedValue('id-token');
  await renderSignIn({ requestIdToken, replies: { 'POST /auth/google': () => CREDENTIALS } });

  await pressControl('Continuar com o Google');
  expect(await screen.findByText(message)).toBeVisible();
  await pressControl('Tentar de novo');

  expect(await screen.findByRole('heading', { name: 'Treino' })).toBeVisible();
});

test('the Google button is hidden when the server has no client id', async () => {
  await renderSignIn({ replies: { 'GET /auth/config': () => ({ ...CONFIG, google: null }) } });

  expect(screen.queryByRole('button', { name: 'Continuar com o Google' })).toBeNull();
});

test('sign-up mentions children and links the privacy notice', async () => {
  await renderSignIn();

  await pressControl('Criar conta');
  expect(screen.getByText(/Crianças não criam conta/)).toBeVisible();
  await pressControl('Privacidade');

  expect(await screen.findByText(/escreva para contato@example.com/)).toBeVisible();
});
