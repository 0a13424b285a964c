import { techniqueRoutes } from '@diario/core/api/techniques';
import { createIncompleteFileError } from '@diario/core/rules/media-limits';
import { act, screen } from '@testing-library/react-native';
import { createMemoryFileStore } from '../../dev/stand-ins/memory-file-store';
import { buildTechniqueInput, NOW } from '../support/inputs';
import { fillField, listSentInputs, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

const technique = buildTechniqueInput({ tags: ['básico'] });
const writes = [[techniqueRoutes.create, technique]];

describe('a new technique', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ path: '/biblioteca', writes });
    await pressControl('Nova técnica');
    await fillField('Nome', 'Americana');
  });

  async function saveTechnique() {
    await pressControl('Salvar');
    const [input] = await waitForSentInputs(app.client, techniqueRoutes.create);
    return input;
  }

  async function restartInEditor() {
    screen.unmount();
    await renderApp({ path: '/tecnica/nova', services: { openStore: async () => app.store } });
  }

  test('needs only a name', async () => {
    await pressControl('Salvar');

    expect(await screen.findByRole('heading', { name: 'Americana' })).toBeVisible();
  });

  test('is refused without a name', async () => {
    await fillField('Nome', ' ');
    await pressControl('Salvar');

    expect(await screen.findByText('Dê um nome à técnica.')).toBeVisible();
  });

  test("is dated by the device's clock, however late it is sent", async () => {
    expect(await saveTechnique()).toMatchObject({ createdAt: NOW });
  });

  test('takes a suggested position', async () => {
    await fillField('Posição', 'meia');
    await pressControl('Meia-guarda');

    expect(await saveTechnique()).toMatchObject({ position: 'Meia-guarda' });
  });

  test('keeps the tag that was still being typed, in its known spelling', async () => {
    await fillField('Tags', 'ombro, BASICO');

    expect(await saveTechnique()).toMatchObject({ tags: ['ombro', 'básico'] });
  });

  test.each([
    ['a,b,c,d,e,f,g,h,i,j,k', 'Escolha no máximo 10.'],
    [`ombro,${'a'.repeat(81)}`, 'Use no máximo 80 caracteres.'],
  ])('shows why its tags are refused (case %#)', async (typedText, expectedMessage) => {
    await fillField('Tags', typedText);
    await pressControl('Salvar');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('stays on screen when the storage is full', async () => {
    jest.spyOn(app.store, 'commit').mockRejectedValue(new Error('Disk full'));

    await pressControl('Salvar');

    expect(await screen.findByText(/Não foi possível salvar neste aparelho/)).toBeVisible();
    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Americana');
  });

  test('is restored from its draft after a restart', async () => {
    await restartInEditor();

    expect(await screen.findByLabelText('Nome')).toHaveDisplayValue('Americana');
  });

  test.each([
    ['saved', ['Salvar']],
    ['discarded', ['Voltar', 'Descartar']],
  ])('leaves no draft once %s', async (_outcome, buttonNames) => {
    for (const name of buttonNames) await pressControl(name);

    await restartInEditor();

    expect(await screen.findByLabelText('Nome')).toHaveDisplayValue('');
  });
});

describe('a new technique whose video is still being compressed', () => {
  const video = { kind: 'video', extension: 'mp4', uri: 'file:///a', sizeBytes: 9, durationSec: 5 };
  let app, files, compression;

  beforeEach(async () => {
    files = { ...createMemoryFileStore(), importFile: jest.fn(), deleteFile: jest.fn() };
    const prepare = () => new Promise((resolve, reject) => (compression = { resolve, reject }));
    const media = { openFileStore: () => files, captureMedia: async () => [{ prepare }] };
    app = await renderApp({ path: '/biblioteca', services: { media } });
    await pressControl('Nova técnica');
    await pressControl('Vídeo');
    await fillField('Nome', 'Americana');
  });

  test('is saved once the video is attached', async () => {
    await pressControl('Salvar');
    expect(listSentInputs(app.client, techniqueRoutes.create)).toEqual([]);

    await act(async () => compression.resolve(video));

    expect(await screen.findByRole('button', { name: 'Reproduzir Vídeo 1' })).toBeVisible();
  });

  test('stays in the editor when the video is refused', async () => {
    await pressControl('Salvar');

    await act(async () => compression.reject(createIncompleteFileError()));

    expect(screen.getByText(/O arquivo está incompleto/)).toBeVisible();
    expect(screen.getByText(/Uma mídia não foi anexada/)).toBeVisible();
    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Americana');
  });

  test('is saved without the refused video at the next press', async () => {
    await pressControl('Salvar');
    await act(async () => compression.reject(createIncompleteFileError()));

    await pressControl('Salvar');

    const [input] = await waitForSentInputs(app.client, techniqueRoutes.create);
    expect(input.name).toBe('Americana');
  });

  test('shows an invalid field without waiting for the video', async () => {
    await fillField('Nome', 'a'.repeat(81));

    await pressControl('Salvar');

    expect(screen.getByText('Use no máximo 80 caracteres.')).toBeVisible();
  });

  test('leaves no file when it is discarded', async () => {
    await pressControl('Voltar');
    await pressControl('Descartar');

    await act(async () => compression.resolve(video));

    expect(files.deleteFile).toHaveBeenCalledWith(expect.stringMatching(/\.mp4$/));
  });
});

test('an edit sends only the changed fields', async () => {
  const { client } = await renderApp({ path: `/tecnica/${technique.id}/editar`, writes });

  await fillField('Nome', 'Kimura invertida');
  await pressControl('Salvar');

  expect(await waitForSentInputs(client, techniqueRoutes.update)).toEqual([
    {
      id: technique.id,
      name: 'Kimura invertida',
    },
  ]);
});
