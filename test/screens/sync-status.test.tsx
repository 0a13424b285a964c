import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { createRuleError } from '@diario/core/api/errors';
import { Observable } from '@diario/core/sync/observable';
import { screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../dev/stand-ins/memory-store';
import { buildCheckInInput, buildDisciplineInput } from '../support/inputs';
import { createTestClock } from '../support/test-clock';
import { openTestDevice } from '../support/test-device';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp, USER_ID } from './support/render-app';

const refuseWrite = () => Promise.reject(createRuleError('daily_limit', 'Limite do dia.'));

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

test('the editor of a refused check-in shows the edit that was queued after it', async () => {
  const store = createMemoryStore();
  const { diary } = await openTestDevice({ clock: createTestClock() }, { id: USER_ID }, { store });
  const input = buildCheckInInput({ note: 'Rascunho' });
  await diary.saveWrite(checkInRoutes.create, input);
  await diary.saveWrite(checkInRoutes.update, { id: input.id, note: 'Final' });
  await renderApp({ store, isSynced: false, replies: { 'POST /checkins': refuseWrite } });

  await pressControl(/não enviados? · Revisar/);
  await pressControl('Editar');

  expect(await screen.findByLabelText('Anotação')).toHaveDisplayValue('Final');
});
