import { disciplineRoutes } from '@diario/core/api/disciplines';
import { screen } from '@testing-library/react-native';
import { TODAY } from '../support/inputs';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

async function startOnboarding(discipline) {
  const app = await renderApp({ profile: null });
  await fillField('Nome', 'Ana Costa');
  await pressControl(discipline, 'checkbox');
  return app;
}

test('onboarding saves the baseline and opens Home with the goal', async () => {
  const { client } = await startOnboarding('Jiu-Jitsu');
  await pressControl('Aumentar');
  await pressControl('Continuar');
  await pressControl('Roxa', 'radio');
  await pressControl('2', 'radio');
  await pressControl('Começar');

  expect(await screen.findByText('0/4')).toBeVisible();
  expect(await waitForSentInputs(client, disciplineRoutes.create)).toMatchObject([
    { discipline: 'Jiu-Jitsu', currentBelt: 'Roxa', currentDegree: 2, baselineDate: TODAY },
  ]);
});

test('a name and a discipline are required', async () => {
  await renderApp({ profile: null });
  await pressControl('Continuar');

  expect(await screen.findByText('Digite seu nome.')).toBeVisible();
  expect(screen.getByText('Escolha pelo menos uma modalidade.')).toBeVisible();
});

test('a boxer is not asked for a belt', async () => {
  await startOnboarding('Boxe');
  await pressControl('Continuar');

  expect(await screen.findByLabelText('0 dias seguidos')).toBeVisible();
});

test('another discipline takes a free-text name and belt', async () => {
  const { client } = await startOnboarding('Outra');
  await fillField('Nome da modalidade', 'Kung');
  await fillField('Nome da modalidade', 'Kung Fu ');
  await pressControl('Continuar');
  await fillField('Faixa', 'Dourada');
  await pressControl('Começar');

  expect(await waitForSentInputs(client, disciplineRoutes.create)).toMatchObject([
    { discipline: 'Kung Fu', currentBelt: 'Dourada' },
  ]);
});

test("a children's belt is kept after going back a step", async () => {
  await startOnboarding('Jiu-Jitsu');
  await pressControl('Continuar');
  await pressControl('Infantil', 'radio');
  await pressControl('Verde e preta', 'radio');
  await pressControl('Voltar');
  await pressControl('Continuar');

  expect(await screen.findByRole('radio', { name: 'Verde e preta' })).toBeChecked();
});

test('a blank belt does not block the first step', async () => {
  await startOnboarding('Capoeira');
  await pressControl('Continuar');
  await fillField('Corda', '');
  await pressControl('Voltar');
  await pressControl('Continuar');

  expect(await screen.findByText('Informe a graduação.')).toBeVisible();
});
