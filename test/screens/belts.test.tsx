import { disciplineRoutes } from '@diario/core/api/disciplines';
import { gradingRoutes } from '@diario/core/api/gradings';
import { screen } from '@testing-library/react-native';
import { buildDisciplineInput, buildGradingInput } from '../support/inputs';
import { ACADEMY, STUDENT_REPLIES } from './support/academy-replies';
import { pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

const GRADING = buildGradingInput();

function renderBelts(gradings = []) {
  const writes = [
    [disciplineRoutes.create, buildDisciplineInput()],
    ...gradings.map((input) => [gradingRoutes.create, input]),
  ];
  return renderApp({ path: '/faixas', writes, replies: STUDENT_REPLIES });
}

test('a new grading sets the current belt and stays off the wall', async () => {
  const { client } = await renderBelts();
  await pressControl('Registrar graduação');
  await pressControl('Azul', 'radio');
  await pressControl('Salvar');

  expect(await screen.findByText('Graduação recebida hoje')).toBeVisible();
  const [input] = await waitForSentInputs(client, gradingRoutes.create);
  expect(input.belt).toBe('Azul');
  expect(input).not.toHaveProperty('postToWall');
});

test('a new grading proposes the rank after the current one', async () => {
  const { client } = await renderBelts([GRADING]);
  await pressControl('Registrar graduação');
  await pressControl('Salvar');

  expect(await waitForSentInputs(client, gradingRoutes.create)).toMatchObject([
    { belt: 'Azul', degree: 1 },
  ]);
});

test('ticking the option posts the grading to that academy', async () => {
  const { client } = await renderBelts();
  await pressControl('Registrar graduação');
  await pressControl(/Publicar no mural/, 'checkbox');
  await pressControl('Salvar');

  expect(await waitForSentInputs(client, gradingRoutes.create)).toMatchObject([
    { postToWall: true, academyId: ACADEMY.id },
  ]);
});

test('editing a grading sends only the changed field', async () => {
  const { client } = await renderBelts([GRADING]);
  await pressControl('Opções de Azul');
  await pressControl('Editar');
  await pressControl('1', 'radio');
  await pressControl('Salvar');

  expect(await waitForSentInputs(client, gradingRoutes.update)).toEqual([
    { id: GRADING.id, degree: 1 },
  ]);
});

test('deleting the only grading restores the baseline', async () => {
  await renderBelts([GRADING]);
  await pressControl('Opções de Azul');
  await pressControl('Excluir');

  expect(await screen.findByRole('img', { name: 'Jiu-Jitsu: Branca' })).toBeVisible();
});

test('the baseline can be corrected', async () => {
  await renderBelts();
  await pressControl('Corrigir faixa de Jiu-Jitsu');
  await pressControl('Roxa', 'radio');
  await pressControl('Salvar');

  expect(await screen.findByRole('img', { name: 'Jiu-Jitsu: Roxa' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Salvar' })).toBeNull();
});
