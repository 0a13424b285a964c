import { checkInRoutes } from '@diario/core/api/check-ins';
import { mediaRoutes } from '@diario/core/api/media';
import { noteRoutes } from '@diario/core/api/notes';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildNoteInput, buildPastCheckInInput, buildTechniqueInput } from '../support/inputs';
import { fillField, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

const technique = buildTechniqueInput({
  position: 'Guarda fechada',
  description: 'Domine o punho.',
  tags: ['básico'],
});
const path = `/tecnica/${technique.id}`;
const note = buildNoteInput(technique.id, {
  text: 'Anotação antiga',
  url: 'youtu.be/x',
  createdAt: '2026-03-11T15:00:00.000Z',
});
const writes = [
  [techniqueRoutes.create, technique],
  [noteRoutes.create, note],
  ...['2026-01-20', '2026-02-05'].map((date) => [
    checkInRoutes.create,
    buildPastCheckInInput(date, { techniqueIds: [technique.id] }),
  ]),
];

test('Home offers the technique left longest for review', async () => {
  await renderApp({ writes });

  await pressControl(/Treinada há 5 semanas/);

  expect(await screen.findByText('Treinada 2 vezes, a última há 5 semanas')).toBeVisible();
});

test('a copy says why its late media cannot be delivered', async () => {
  const refusal = { code: 'quota_exceeded', message: 'Não há espaço.' };
  await renderApp({
    path,
    writes: [[techniqueRoutes.create, { ...technique, copiedFromId: crypto.randomUUID() }]],
    replies: { [mediaRoutes.getDeliveryRefusal.id]: () => ({ refusal }) },
  });

  expect(await screen.findByText(/^Não há espaço/)).toBeVisible();
});

describe("a technique's screen", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ path, writes });
  });

  async function typeNewNote() {
    await pressControl('Adicionar anotação');
    await fillField('Anotação', 'Anotação nova');
  }

  test('shares a summary without the notes', async () => {
    await pressControl('Compartilhar resumo');

    expect(app.services.shareText).toHaveBeenCalledWith(
      'Kimura da guarda\nJiu-Jitsu · Finalização · Guarda fechada\n\nDomine o punho.\n\nTags: básico',
    );
  });

  test('puts a new note at the top of the timeline', async () => {
    await typeNewNote();
    await pressControl('Salvar');

    await screen.findByText('Anotação nova');
    expect(screen.getAllByText(/^Anotação (nova|antiga)$/)[0]).toHaveTextContent('Anotação nova');
  });

  test('restores the draft of a note after a restart', async () => {
    await typeNewNote();
    screen.unmount();
    await renderApp({ path, services: { openStore: async () => app.store } });

    await pressControl('Adicionar anotação');

    expect(await screen.findByLabelText('Anotação')).toHaveDisplayValue('Anotação nova');
  });

  test('edits a note', async () => {
    await pressControl('Opções da anotação: Sparring, ontem');
    await pressControl('Editar anotação');
    await fillField('Anotação', 'Texto corrigido');
    await pressControl('Salvar');

    expect(await screen.findByText('Texto corrigido')).toBeVisible();
    expect(screen.queryByText('Anotação antiga')).toBeNull();
  });

  test('deletes a note and can undo that', async () => {
    await pressControl(/^Opções da anotação/);
    await pressControl('Excluir anotação');
    expect(screen.queryByText('Anotação antiga')).toBeNull();

    await pressControl('Desfazer');

    expect(await screen.findByText('Anotação antiga')).toBeVisible();
  });

  test("opens a note's link", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await pressControl('https://youtu.be/x', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://youtu.be/x');
  });

  test('marks a favourite', async () => {
    await pressControl('Favorita', 'switch');

    expect(await waitForSentInputs(app.client, techniqueRoutes.update)).toEqual([
      {
        id: technique.id,
        isFavorite: true,
      },
    ]);
  });

  test('links a follow-up created in place, which links back', async () => {
    await pressControl('Adicionar continuação');
    await fillField('Buscar ou criar técnica', 'Guilhotina');
    await pressControl('Criar “Guilhotina”');

    await pressControl('Guilhotina');

    expect(await screen.findByRole('button', { name: 'Leva a esta técnica' })).toBeVisible();
  });

  test('deletes the technique after asking', async () => {
    await pressControl('Mais opções');
    await pressControl('Excluir técnica');
    await pressControl('Excluir');

    await pressControl('Biblioteca', 'tab');

    expect(await screen.findByText('Registre sua primeira técnica')).toBeVisible();
  });
});
