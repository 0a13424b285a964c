import { addDays } from '@diario/core/rules/dates';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../../support/server-fixture';
import { createSheetPreviewer } from './sheet-preview';

const server = await setUpServer();
const previewSheet = createSheetPreviewer(server, await server.createUser());

/** A row for each of `rows`, on consecutive days from 01/01/2025. */
function buildDailySheet(titles, rows) {
  const lines = rows.map((cells, index) => `${addDays('2025-01-01', index)};${cells}`);
  return [`Data;${titles}`, ...lines].join('\n');
}

function repeatRows(count, buildRows) {
  return Array.from({ length: count }, (_, index) => buildRows(index)).flat();
}

describe('a column that marks the days off', () => {
  test.each([
    ['Treinei', '1', '0'],
    ['Treinei', '1E+00', '0E+00'],
    ['Judô', '100%', '0%'],
    ['Treino', 'Sim', 'Não'],
    ['Aula', 'x', ''],
    ['Foi ao treino?', 'TRUE', 'FALSE'],
    ['Situação', 'Realizado', 'Cancelado'],
    ['Treinei', 'De manhã', 'Não'],
    ['Faltei', '', 'x'],
    ['Modalidade', 'Judô', 'Descanso'],
  ])('under "%s", "%s" is a check-in and "%s" is a day off', async (title, trained, rested) => {
    expect(await previewSheet(buildDailySheet(title, [trained, rested]))).toMatchObject({
      dates: ['2025-01-01'],
      classes: ['Judô 60'],
      problems: [],
    });
  });

  test.each([
    ['Treino', ['ok', 'pesado']],
    ['Aula', ['1', '2']],
    ['Presença', ['1', '2', '3']],
    ['Sparring', ['Sim', 'Não']],
    ['Treino', ['ok', 'ok', 'pesado', '']],
    ['Aula', ['1', '1', '2']],
    ['Aula', ['M', 'T', 'N']],
    ['Treino', ['-1', '0', '2', '3']],
    ['Valor', ['R$ 50,00', 'R$ 0,00']],
    ['Situação', ['OK', 'Pendente', '']],
    ['Obs', ['Quedas', 'Feriado']],
  ])('under "%s", each of %j is a check-in', async (title, cells) => {
    expect((await previewSheet(buildDailySheet(title, cells))).dates).toHaveLength(cells.length);
  });

  test.each(['2', 'lesão', 'Sim, atrasado', '■'])('the value "%s" is a problem', async (cell) => {
    expect(await previewSheet(buildDailySheet('Treinei', ['1', '0', cell]))).toMatchObject({
      dates: ['2025-01-01'],
      problems: [{ line: 4, message: expect.stringContaining(`“${cell}” em “Treinei”`) }],
    });
  });

  test('other text among "Sim" and "Não" under "Treino" is a problem', async () => {
    expect(await previewSheet(buildDailySheet('Treino', ['Sim', 'Não', 'lesão']))).toMatchObject({
      dates: ['2025-01-01'],
      problems: [{ line: 4 }],
    });
  });

  test('an unclear value is a check-in once the filter keeps it', async () => {
    const file = buildDailySheet('Treinei', ['■', '□']);

    expect(await previewSheet(file, { filterColumn: 1, filterValues: '■' })).toMatchObject({
      dates: ['2025-01-01'],
      problems: [],
    });
  });

  test('"2x" is two check-ins', async () => {
    const { dates } = await previewSheet(buildDailySheet('Treinei', ['2x', '']));

    expect(dates).toEqual(['2025-01-01', '2025-01-01']);
  });

  test('is replaced by a filter on another column', async () => {
    const file = buildDailySheet('Modalidade;Status', ['Boxe;Sim', 'Boxe;Não', 'Corrida;Sim']);

    const { dates } = await previewSheet(file, { filterColumn: 1, filterValues: 'Boxe' });

    expect(dates).toEqual(['2025-01-01', '2025-01-02']);
  });

  test('does not apply once the filter is removed', async () => {
    const file = buildDailySheet('Treino', ['Sim', 'Não']);

    expect((await previewSheet(file, { filterColumn: -1 })).dates).toHaveLength(2);
  });

  test('with more values than a filter can list, "Descanso" is a problem', async () => {
    const topics = repeatRows(60, (index) => `Queda ${index}`);

    const { dates, problems } = await previewSheet(
      buildDailySheet('Treino', ['Descanso', ...topics]),
    );

    expect(dates).toHaveLength(60);
    expect(problems).toEqual([{ line: 2, message: expect.stringContaining('dia sem treino') }]);
  });
});

describe('a sheet with a row for every day', () => {
  const CALENDAR_FILE = buildDailySheet(
    'Modalidade;Duração',
    repeatRows(15, () => ['Boxe;', ';0:00']),
  );

  test('is filtered by its disciplines', async () => {
    expect((await previewSheet(CALENDAR_FILE)).layout).toMatchObject({
      settings: { filterColumn: 1, filterValues: ['Boxe'] },
      excludedRowCount: 15,
    });
  });

  test('is not filtered once a day is missing', async () => {
    const { layout } = await previewSheet(`${CALENDAR_FILE}\n2025-02-01;Boxe`);

    expect(layout.excludedRowCount).toBe(0);
  });

  test.each([
    ['Modalidade;Duração', ['Boxe;', ';90']],
    ['Duração', ['90', '']],
    ['Obs', ['Quedas', '']],
    ['Sparring', ['x', '']],
  ])('under "%s", each of %j is a check-in', async (titles, rows) => {
    const file = buildDailySheet(
      titles,
      repeatRows(15, () => rows),
    );

    expect((await previewSheet(file)).dates).toHaveLength(30);
  });
});
