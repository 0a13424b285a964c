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
  ])('under "%s", each of %j is a check-in', async (title, cells) => {
    expect((await previewSheet(buildDailySheet(title, cells))).dates).toHaveLength(cells.length);
  });

  test.each(['2', 'lesão', 'Sim, atrasado', '■'])('the value "%s" is a problem', async (cell) => {
    expect(await previewSheet(buildDailySheet('Treinei', ['1', '0', cell]))).toMatchObject({
      dates: ['2025-01-01'],
      problems: [{ line: 4, message: expect.stringContaining(`“${cell}” em “Treinei”`) }],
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

  test('applies beside a filter on another column', async () => {
    const file = buildDailySheet('Habit;Value', ['Boxe;1', 'Boxe;0', 'Ler;1']);

    const { dates } = await previewSheet(file, { filterColumn: 1, filterValues: 'Boxe' });

    expect(dates).toEqual(['2025-01-01']);
  });

  test('does not apply once the filter is removed', async () => {
    const file = buildDailySheet('Treino', ['Sim', 'Não']);

    expect((await previewSheet(file, { filterColumn: -1 })).dates).toHaveLength(2);
  });

  test('applies with more values than a filter can list', async () => {
    const file = buildDailySheet(
      'Treino',
      repeatRows(60, (index) => [`Queda ${index}`, 'Descanso']),
    );

    expect((await previewSheet(file)).dates).toHaveLength(60);
  });

  test("in a habit tracker's numeric codes, only 2 is a check-in", async () => {
    expect(await previewSheet(buildDailySheet('Judô', ['2', '1', '0', '-1', '3']))).toMatchObject({
      dates: ['2025-01-01'],
      problems: [],
    });
  });
});

describe('a note that suggests a day off', () => {
  test('is a problem in a row with nothing else', async () => {
    expect((await previewSheet(buildDailySheet('Obs', ['Faltei']))).problems).toEqual([
      { line: 2, message: expect.stringContaining('“Faltei” sugere um dia sem treino') },
    ]);
  });

  test.each([
    ['Duração', '90'],
    ['Treinei', 'Sim'],
  ])('is kept where "%s" is "%s"', async (title, cell) => {
    const { checkins } = await previewSheet(buildDailySheet(`${title};Obs`, [`${cell};Feriado`]));

    expect(checkins).toMatchObject([{ note: 'Feriado' }]);
  });
});

describe('a sheet with a row for every day', () => {
  test.each([
    ['Modalidade;Duração', ['Boxe;', ';'], 15],
    ['Duração', ['1:30', '0:00'], 15],
    ['Obs', ['Quedas', ''], 15],
    ['Modalidade;Obs', ['Boxe;Sparring', 'Corrida;'], 30],
    ['O que fiz;Obs', ['Quedas;', 'Solo;Cansado', ';'], 30],
    ['Obs', ['', ''], 30],
  ])('under "%s", 15 times %j is %i check-ins', async (titles, rows, expectedCount) => {
    const { dates, problems } = await previewSheet(
      buildDailySheet(
        titles,
        repeatRows(15, () => rows),
      ),
    );

    expect(dates).toHaveLength(expectedCount);
    expect(problems).toEqual([]);
  });
});

describe('a column of tags', () => {
  const FILE = buildDailySheet('activities', [
    'amigos | boxe | judô',
    'amigos | tatame',
    'tatame',
    '',
  ]);

  test('gives a check-in for each discipline among the tags', async () => {
    expect((await previewSheet(FILE)).classes).toEqual(['Boxe 60', 'Judô 60']);
  });

  test('is filtered by single tags', async () => {
    const { dates } = await previewSheet(FILE, { filterColumn: 1, filterValues: 'tatame' });

    expect(dates).toEqual(['2025-01-02', '2025-01-03']);
  });
});
