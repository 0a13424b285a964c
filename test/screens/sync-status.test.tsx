import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { createRuleError } from '@diario/core/api/errors';
import { Observable } from '@diario/core/sync/observable';
import { screen } from '@testing-library/react-native';
import { buildDisciplineInput } from '../support/inputs';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

async function saveCheckIn(options) {
  const app = await renderApp({
    writes: [[disciplineRoutes.create, buildDisciplineInput()]],
    ...options,
  });
  await pressControl('Check-in');
  await fillField('Anotação', 'Treino duro');
  await pressControl('Salvar');
  return app;
}

async function openRefusedCheckIn() {
  const refuseWrite = () => Promise.reject(createRuleError('daily_limit', 'Limite do dia.'));
  const app = await saveCheckIn({ replies: { 'POST /checkins': refuseWrite } });
  await pressControl('1 registro não enviado · Revisar');
  return app;
}

test('the offline banner counts the queued check-ins', async () => {
  await saveCheckIn({ services: { network: new Observable('offline') } });

  expect(await screen.findByText('Sem conexão · 1 check-in aguardando envio')).toBeVisible();
});

test('a refused write shows its text and the reason', async () => {
  await openRefusedCheckIn();

  expect(await screen.findByText('Limite do dia.')).toBeVisible();
  expect(screen.getByText(/12\/03\/2026\sTreino duro/)).toBeVisible();
});

test('an edited write is sent again with its other fields', async () => {
  const { client } = await openRefusedCheckIn();
  await pressControl('Editar');
  await fillField('Duração em minutos', '75');
  await pressControl('Salvar e reenviar');

  const [refused, retried] = await waitForSentInputs(client, checkInRoutes.create, 2);
  expect(retried).toEqual({ ...refused, durationMin: 75 });
});
