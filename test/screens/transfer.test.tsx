import { OfflineError } from '@diario/core/api/errors';
import { importRoutes } from '@diario/core/api/imports';
import { act, screen, waitFor } from '@testing-library/react-native';
import { listSentInputs, pressControl, waitForSentInputs } from './support/actions';
import { renderApp } from './support/render-app';

const UPLOAD_ID = '6f1d2c3b-4a59-4e68-9b7a-0c1d2e3f4a5b';
const IMPORT_ID = '7a2e3d4c-5b6a-4f79-8c8b-1d2e3f4a5b6c';

const PREVIEW = {
  id: null,
  uploadId: UPLOAD_ID,
  checkins: [{ localDate: '2026-01-06', discipline: 'Boxe', durationMin: 90, note: null }],
  duplicates: 0,
  duplicateCheckins: [],
  problems: [{ line: 3, message: 'A data “31/02/2026” não é válida.' }],
  layout: {
    sheetNames: [''],
    selectedSheetNames: [''],
    columns: ['Dia', 'Boxe', 'Aikidô'].map((title) => ({ title, example: '', values: null })),
    settings: {
      dateColumn: 0,
      monthColumn: -1,
      dateOrder: 'dayFirst',
      filterColumn: -1,
      filterValues: [],
      tickColumns: [1],
    },
    ignoredTickColumns: [2],
    excludedRowCount: 0,
  },
};

async function pickFile({
  status = 200,
  body = PREVIEW,
  createImport = () => ({ ...PREVIEW, id: IMPORT_ID }),
} = {}) {
  const upload = async () => ({ status, body: JSON.stringify(body) });
  const app = await renderApp({
    path: '/importar',
    replies: { 'GET /imports': () => ({ items: [], next: null }), 'POST /imports': createImport },
    services: { pickDocument: async () => ({ name: 'treinos.csv', upload }) },
  });
  await pressControl('Escolher arquivo');
  return app;
}

describe('import', () => {
  test('the preview names each unreadable line before anything is saved', async () => {
    const { client } = await pickFile();

    expect(await screen.findByText('Linha 3')).toBeOnTheScreen();
    expect(screen.getByText(PREVIEW.problems[0].message)).toBeOnTheScreen();
    expect(listSentInputs(client, importRoutes.create)).toEqual([]);
  });

  test('the import is saved with the corrections that were previewed', async () => {
    const { client } = await pickFile();
    await pressControl(/^Colunas/);
    await pressControl('Mês/dia', 'radio');
    await pressControl('Pronto');

    await pressControl('Importar 1 treino');

    const [{ dryRun, ...previewed }, saved] = await waitForSentInputs(
      client,
      importRoutes.create,
      2,
    );
    expect(previewed).toMatchObject({ uploadId: UPLOAD_ID, dateOrder: 'monthFirst' });
    expect(saved).toEqual({ ...previewed, id: expect.any(String) });
    expect(await screen.findByText('Importação concluída')).toBeOnTheScreen();
  });

  test.each([
    ['Aikidô', [1, 2]],
    ['Boxe', [-1]],
  ])('toggling the tick column %s requests the columns %j', async (title, tickColumns) => {
    const { client } = await pickFile();
    await pressControl(/^Colunas/);

    await pressControl(title, 'checkbox');

    expect(await waitForSentInputs(client, importRoutes.create)).toMatchObject([{ tickColumns }]);
  });

  test("a refused file shows the server's reason", async () => {
    await pickFile({ status: 413, body: { code: 'too_large', message: 'Passa de 20 MB.' } });

    expect(await screen.findByText('Passa de 20 MB.')).toBeOnTheScreen();
  });

  test('a lost connection keeps the preview for another try', async () => {
    await pickFile({ createImport: () => Promise.reject(new OfflineError()) });

    await pressControl('Importar 1 treino');

    expect(await screen.findByText(/A conexão caiu/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Importar 1 treino' })).toBeEnabled();
  });
});

describe('export', () => {
  async function startDownload() {
    const saveDownload = jest.fn(() => new Promise(() => undefined));
    await renderApp({
      path: '/exportar',
      replies: { 'GET /export/signature': () => ({ signature: 'abc' }) },
      services: { saveDownload },
    });
    await pressControl('Exportar');
    await waitFor(() => expect(saveDownload).toHaveBeenCalled());
    return saveDownload.mock.calls[0][0];
  }

  test('shows how much has arrived', async () => {
    const download = await startDownload();

    act(() => download.onProgress(3 * 1024 * 1024));

    expect(screen.getByText(/^3 MB/)).toBeOnTheScreen();
  });

  test('cancelling aborts the download', async () => {
    const download = await startDownload();

    await pressControl('Cancelar');

    expect(download.signal.aborted).toBe(true);
  });
});
