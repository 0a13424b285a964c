import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { screen } from '@testing-library/react-native';
import {
  buildCheckInInput,
  buildDisciplineInput,
  buildPastCheckInInput,
  NOW,
  TODAY,
} from '../support/inputs';
import { ACADEMY, SESSION, STUDENT_REPLIES } from './support/academy-replies';
import { fillField, listSentInputs, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

function renderSheet({ checkIns = [], ...options } = {}) {
  const writes = [
    [disciplineRoutes.create, buildDisciplineInput()],
    ...checkIns.map((input) => [checkInRoutes.create, input]),
  ];
  return renderApp({ path: '/check-in', writes, replies: STUDENT_REPLIES, ...options });
}

async function saveAndReadInput(client, route = checkInRoutes.create) {
  await pressControl('Salvar');
  const [input] = await waitForSentInputs(client, route);
  return input;
}

test('the default is the class about to start, private and linked to its academy', async () => {
  const { client } = await renderSheet();
  await screen.findByRole('radio', { name: '19:30 Fundamentos', checked: true });

  expect(screen.getByText(/Conta como presença do dia/)).toBeVisible();
  expect(await saveAndReadInput(client)).toMatchObject({
    sessionId: SESSION.id,
    academyId: ACADEMY.id,
    durationMin: 90,
    attire: 'gi',
    visibility: 'private',
    localDate: TODAY,
    recordedAt: NOW,
  });
});

test('the sessionId parameter preselects a class outside the default window', async () => {
  const morningClass = { ...SESSION, startTime: '06:00' };
  const replies = { ...STUDENT_REPLIES, 'GET /sessions': () => ({ items: [morningClass] }) };
  await renderSheet({ path: `/check-in?sessionId=${SESSION.id}`, replies });

  expect(await screen.findByRole('radio', { name: /06:00/, checked: true })).toBeVisible();
});

test('a new sheet does not show the confirmation of the previous one', async () => {
  await renderSheet();
  await pressControl('Salvar');
  await screen.findByText('Check-in salvo.');

  await pressControl('Check-in');

  expect(screen.queryByText('Check-in salvo.')).toBeNull();
});

describe('a note typed before the app was killed', () => {
  const NOTE = 'Raspagem de gancho';
  let store;

  async function restartInSheet() {
    screen.unmount();
    return renderSheet({ services: { openStore: async () => store } });
  }

  beforeEach(async () => {
    ({ store } = await renderSheet());
    await pressControl('19:30 Fundamentos', 'radio');
    await pressControl('Mural da academia', 'radio');
    await fillField('Anotação', NOTE);
  });

  test('is restored, with the default class and visibility', async () => {
    const { client } = await restartInSheet();
    await screen.findByText(/Recuperamos a anotação/);

    expect(await saveAndReadInput(client)).toMatchObject({
      note: NOTE,
      sessionId: SESSION.id,
      visibility: 'private',
    });
  });

  test.each([
    ['saved', ['Salvar']],
    ['discarded', ['Fechar', 'Descartar']],
  ])('is not restored again once %s', async (_outcome, buttonNames) => {
    await restartInSheet();
    await screen.findByDisplayValue(NOTE);

    for (const name of buttonNames) await pressControl(name);

    expect(await store.load('drafts/')).toEqual(new Map());
  });
});

test('a saved note leaves no draft', async () => {
  const { store } = await renderSheet();
  await fillField('Anotação', 'Raspagem de gancho');

  await pressControl('Salvar');

  expect(await store.load('drafts/')).toEqual(new Map());
});

test('an edited note that is typed back to its saved text leaves no draft', async () => {
  const checkIn = buildCheckInInput({ note: 'Raspagem' });
  const { store } = await renderSheet({ path: `/check-in?id=${checkIn.id}`, checkIns: [checkIn] });
  await fillField('Anotação', 'Raspagem de gancho');

  await fillField('Anotação', 'Raspagem');

  expect(await store.load('drafts/')).toEqual(new Map());
});

test('choosing the wall says what members see', async () => {
  const { client } = await renderSheet();
  await pressControl('Mural da academia', 'radio');

  expect(screen.getByText(/Os membros veem a modalidade/)).toBeVisible();
  expect(await saveAndReadInput(client)).toMatchObject({ visibility: 'academy' });
});

test('"Sem academia" drops the class and the wall', async () => {
  const { client } = await renderSheet();
  await pressControl('Mural da academia', 'radio');
  await pressControl('Sem academia', 'radio');

  expect(await saveAndReadInput(client)).toMatchObject({
    sessionId: null,
    academyId: null,
    visibility: 'private',
  });
});

test('"Sem academia" holds when the discipline changes', async () => {
  await renderSheet();
  await pressControl('Sem academia', 'radio');
  await pressControl('Mais modalidades');
  await pressControl('Muay Thai', 'radio');

  expect(screen.getByRole('radio', { name: 'Sem academia' })).toBeChecked();
});

test('another discipline drops the class and the attire', async () => {
  const { client } = await renderSheet();
  await pressControl('Mais modalidades');
  await pressControl('Muay Thai', 'radio');

  expect(await saveAndReadInput(client)).toMatchObject({
    sessionId: null,
    academyId: ACADEMY.id,
    attire: null,
  });
});

test.each([
  ['601', 'O máximo é 600.'],
  ['1h', 'Digite um número.'],
])('a duration of "%s" is refused beside its field', async (text, expectedMessage) => {
  await renderSheet();
  await pressControl('Outra duração', 'radio');
  await fillField('Minutos', text);
  await pressControl('Salvar');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a sixth check-in is refused on the device, and its note stays', async () => {
  const { client } = await renderSheet({
    checkIns: Array.from({ length: 5 }, () => buildCheckInInput()),
  });
  await fillField('Anotação', 'Sexto treino');
  await pressControl('Salvar');

  expect(await screen.findByText(/já tem 5 check-ins/)).toBeVisible();
  expect(screen.getByLabelText('Anotação')).toHaveDisplayValue('Sexto treino');
  expect(listSentInputs(client, checkInRoutes.create)).toEqual([]);
});

test('editing a check-in from years ago sends only the changed field', async () => {
  const checkIn = buildPastCheckInInput('2020-05-04');
  const { client } = await renderSheet({ path: `/check-in?id=${checkIn.id}`, checkIns: [checkIn] });
  await fillField('Anotação', 'Primeira aula');

  expect(await saveAndReadInput(client, checkInRoutes.update)).toEqual({
    id: checkIn.id,
    note: 'Primeira aula',
  });
});

test('closing with a typed note asks first', async () => {
  await renderSheet();
  await fillField('Anotação', 'Rascunho');
  await pressControl('Fechar');

  expect(await screen.findByText('Descartar alterações?')).toBeVisible();
});
