import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { profileRoutes } from '@diario/core/api/profile';
import { screen } from '@testing-library/react-native';
import { buildDisciplineInput, buildPastCheckInInput } from '../support/inputs';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

const DISCIPLINE = buildDisciplineInput();

const writes = [
  [disciplineRoutes.create, DISCIPLINE],
  [checkInRoutes.create, buildPastCheckInInput('2025-12-20', { discipline: 'Judô' })],
  [checkInRoutes.create, buildPastCheckInInput('2026-03-08', { note: 'Defesa de mata-leão' })],
  [checkInRoutes.create, buildPastCheckInInput('2026-03-09', { durationMin: 90 })],
];

/** Starts and ends on Profile. */
async function saveCheckInFromHome() {
  await pressControl('Treino', 'tab');
  await pressControl('Check-in');
  await pressControl('Salvar');
  await pressControl('Perfil', 'tab');
}

test('Profile shows the totals, the weekly chart and the history by month', async () => {
  await renderApp({ path: '/perfil', writes });

  expect(await screen.findByText('3 treinos · 3h30 no tatame')).toBeVisible();
  expect(screen.getByLabelText(/02\/03: 1 dia; 09\/03: 1 dia$/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Dezembro de 2025' })).toBeVisible();
});

test('a check-in saved while Profile is hidden is there on return', async () => {
  await renderApp({ path: '/perfil', writes });
  await saveCheckInFromHome();

  expect(await screen.findByText('4 treinos · 4h30 no tatame')).toBeVisible();
});

test('the weekly chart counts a day trained while Profile is hidden', async () => {
  await renderApp({ path: '/perfil', writes });
  await saveCheckInFromHome();

  expect(await screen.findByLabelText(/09\/03: 2 dias$/)).toBeVisible();
});

test('the history is searched by note', async () => {
  await renderApp({ path: '/historico', writes });
  await fillField('Buscar treinos e anotações', 'mata leao');

  expect(await screen.findByText('Defesa de mata-leão')).toBeVisible();
  expect(screen.queryByText('Judô · 1h')).toBeNull();
});

test('a search of the history counts its matches across months', async () => {
  await renderApp({ path: '/historico', writes });
  await fillField('Buscar treinos e anotações', 'd');

  expect(await screen.findByText('2 treinos')).toBeVisible();
});

test('Evolução totals by year and discipline, and describes the calendar', async () => {
  await renderApp({ path: '/evolucao', writes });

  expect(await screen.findByLabelText('Melhor sequência: 2 dias')).toBeVisible();
  expect(screen.getByLabelText('2026: 2 treinos · 2h30')).toBeVisible();
  expect(screen.getByLabelText('Judô: 1 treino · 1h')).toBeVisible();
  expect(screen.getByLabelText('Março de 2026: treino em 8, 9')).toBeVisible();
});

test('Home mentions weeks in a row at goal', async () => {
  await renderApp({ profile: { weeklyGoal: 1 }, writes });

  expect(await screen.findByText('2 semanas seguidas na meta')).toBeVisible();
});

test('editing the goal sends only the goal', async () => {
  const { client } = await renderApp({ path: '/editar-perfil', writes });
  await pressControl('Aumentar');
  await pressControl('Salvar');

  expect(await waitForSentInputs(client, profileRoutes.update)).toEqual([{ weeklyGoal: 4 }]);
});

test.each([
  [1, 'Diminuir'],
  [7, 'Aumentar'],
])('a weekly goal of %i disables "%s"', async (weeklyGoal, name) => {
  await renderApp({ path: '/editar-perfil', profile: { weeklyGoal } });

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('swapping a discipline removes one and adds the other with its belt', async () => {
  const { client } = await renderApp({ path: '/editar-perfil', writes });
  await pressControl('Jiu-Jitsu', 'checkbox');
  await pressControl('Karatê', 'checkbox');
  await pressControl('Preta', 'radio');
  await pressControl('Salvar');

  expect(await waitForSentInputs(client, disciplineRoutes.remove)).toEqual([{ id: DISCIPLINE.id }]);
  expect(await waitForSentInputs(client, disciplineRoutes.create)).toMatchObject([
    { discipline: 'Karatê', currentBelt: 'Preta', currentDegree: 1 },
  ]);
});
