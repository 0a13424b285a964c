import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { profileRoutes } from '@diario/core/api/profile';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { addDays } from '@diario/core/rules/dates';
import { MAX_BACKDATE_DAYS } from '@diario/core/rules/limits';
import { Observable } from '@diario/core/sync/observable';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';
import {
  buildCheckInInput,
  buildDisciplineInput,
  buildPastCheckInInput,
  buildTechniqueInput,
  NOW,
  TODAY,
} from '../support/inputs';
import { buildAcademyReplies, buildSession, SESSION } from './support/academy-replies';
import { renderApp } from './support/render-app';

const findHomeTab = () => screen.findByRole('tab', { name: 'Treino' });
const findRetryButton = () => screen.findByRole('button', { name: 'Tentar de novo' });

const TRAINED_TECHNIQUE = buildTechniqueInput({ name: 'Omoplata' });
const PAST_DATES = Array.from({ length: 20 }, (_, index) => addDays(TODAY, -1 - index));

/** With `HOME_REPLIES`, gives each of Home's sections something to show or to hide. */
const HOME_WRITES = [
  [disciplineRoutes.create, buildDisciplineInput()],
  [techniqueRoutes.create, buildTechniqueInput({ name: 'Kimura' })],
  [techniqueRoutes.create, TRAINED_TECHNIQUE],
  [checkInRoutes.create, buildCheckInInput({ techniqueIds: [TRAINED_TECHNIQUE.id] })],
  ...PAST_DATES.map((date) => [checkInRoutes.create, buildPastCheckInInput(date)]),
];

const HOME_REPLIES = {
  ...buildAcademyReplies({
    sessions: [
      SESSION,
      buildSession({ discipline: 'Muay Thai', weekday: 5, cancelledDates: [addDays(TODAY, 1)] }),
    ],
  }),
  'GET /marks/own': () => ({
    items: [{ ...SESSION, sessionId: SESSION.id, localDate: addDays(TODAY, -MAX_BACKDATE_DAYS) }],
    next: null,
  }),
};

function listTexts() {
  return screen.getAllByText(/./).map(({ props }) => String(props.children));
}

/** Each read of a table awaits `beforeRead`. */
function renderWithTableReadHook(path, beforeRead) {
  const store = createMemoryStore();
  async function load(prefix) {
    if (prefix.includes('/rows/')) await beforeRead();
    return store.load(prefix);
  }
  return renderApp({
    path,
    store,
    writes: HOME_WRITES,
    replies: HOME_REPLIES,
    services: { openStore: async () => ({ ...store, load }) },
  });
}

describe('while the tables are loading', () => {
  let finishReads;
  function renderLoadingApp(path) {
    const readsFinished = new Promise((resolve) => (finishReads = resolve));
    return renderWithTableReadHook(path, () => readsFinished);
  }

  test('Home shows a streak that is older than the recent check-ins', async () => {
    await renderLoadingApp('/');

    expect(await screen.findByLabelText('21 dias seguidos')).toBeVisible();
  });

  test('Home shows the same text as it does afterwards', async () => {
    await renderLoadingApp('/');
    await screen.findByText('Aulas de hoje');
    const previewTexts = listTexts();

    await act(async () => finishReads());

    expect(previewTexts).toEqual(listTexts());
  });

  test('another screen says that it is opening', async () => {
    await renderLoadingApp('/biblioteca');

    expect(await screen.findByText('Abrindo…')).toBeVisible();
  });

  test.each([
    ['/biblioteca', 'Biblioteca'],
    ['/check-in', 'Check-in'],
  ])('%s waits for them', async (path, title) => {
    await renderLoadingApp(path);
    expect(screen.queryByRole('heading', { name: title })).toBeNull();

    await act(async () => finishReads());

    expect(await screen.findByRole('heading', { name: title })).toBeVisible();
  });
});

test('tables that fail to load can be retried', async () => {
  const beforeRead = jest.fn().mockRejectedValue(new Error('I/O error'));
  await renderWithTableReadHook('/', beforeRead);
  const retryButton = await findRetryButton();

  beforeRead.mockResolvedValue(undefined);
  await userEvent.press(retryButton);

  expect(await findHomeTab()).toBeVisible();
});

test('a new device shows progress, not onboarding, until its first pull ends', async () => {
  await renderApp({
    isSynced: false,
    replies: { 'GET /sync': () => new Promise(() => undefined) },
  });

  expect(await screen.findByText('Baixando seu diário…')).toBeVisible();
});

test('a first sync that starts offline finishes on reconnection', async () => {
  const network = new Observable('offline');
  await renderApp({ isSynced: false, services: { network } });
  await screen.findByText('Sem conexão');

  await act(async () => network.setValue('unmetered'));

  expect(await findHomeTab()).toBeVisible();
});

test('the first sync can be left by signing out', async () => {
  await renderApp({ isSynced: false, services: { network: new Observable('offline') } });

  await userEvent.press(await screen.findByRole('button', { name: 'Sair' }));

  expect(await screen.findByRole('button', { name: 'Entrar' })).toBeVisible();
});

test('a store that fails to open can be retried', async () => {
  const openStore = jest.fn().mockRejectedValue(new Error('disk full'));
  await renderApp({ services: { openStore } });

  openStore.mockResolvedValue(createMemoryStore());
  await userEvent.press(await findRetryButton());

  expect(await findHomeTab()).toBeVisible();
});

test('a render error shows a Portuguese message and can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const clock = { now: jest.fn(() => new Date(NaN)) };
  await renderApp({ services: { clock } });
  await screen.findByText('Não foi possível mostrar esta tela');
  consoleError.mockRestore();

  clock.now.mockImplementation(() => new Date(NOW));
  await userEvent.press(await findRetryButton());

  expect(await findHomeTab()).toBeVisible();
});

test('a link survives until the account has a profile', async () => {
  const { client, services } = await renderApp({ path: '/biblioteca', profile: null });
  expect(screen.queryByRole('tab', { name: 'Biblioteca' })).toBeNull();

  await client.call(profileRoutes.save, { displayName: 'Ana Costa', weeklyGoal: 3 });
  // A change of network triggers a pull.
  await act(async () => services.network.setValue('metered'));

  expect(await screen.findByRole('tab', { name: 'Biblioteca' })).toBeSelected();
});

test("the profile's theme is applied to the system", async () => {
  const { services } = await renderApp({ profile: { theme: 'dark' } });

  expect(services.applyAppearance).toHaveBeenLastCalledWith('dark', '#121317');
});
