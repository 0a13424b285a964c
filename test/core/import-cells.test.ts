import { normalizeTitle } from '@diario/core/rules/import/column-titles';
import { parseDateCell, resolveDate } from '@diario/core/rules/import/date-cells';
import { detectDateOrder } from '@diario/core/rules/import/date-order';
import {
  detectDurationFormat,
  findDurationMin,
  validateDuration,
} from '@diario/core/rules/import/duration-cells';
import { countTicks } from '@diario/core/rules/import/tick-cells';
import { findTimeOfDay } from '@diario/core/rules/import/time-cells';
import { describe, expect, test } from 'vitest';

function readDates(texts) {
  const cells = texts.map(parseDateCell);
  return cells.map((cell) => resolveDate(cell, detectDateOrder(cells)));
}

function readDurations(title, cells) {
  const format = detectDurationFormat(normalizeTitle(title), cells);
  return cells.map((cell) => validateDuration(findDurationMin(cell, format), cell));
}

describe('dates', () => {
  test.each([
    '05/02/2026',
    '5/2/26',
    '05.02.2026',
    '05-02-2026',
    '2026-02-05',
    '2026/2/5',
    '20260205',
    '46058',
    '46.058',
    '4,6058E+04',
    '2026-02-05 19:30:00',
    '2026-02-05T19:30:00.000-03:00',
    '05/02/2026 às 19h30',
    '05/fev/26',
    '05Feb2026',
    'qui., 05/02/2026',
    'quinta-feira, 5 de fevereiro de 2026',
    '5 de fev. de 2026 22:30:00',
    'Feb 5, 2026, 10:30:00\u202fPM',
    'Thursday, February 5th, 2026',
    '05/02/2026 19:30 (BRT)',
    'February 5, 2026 7:30 PM (GMT-3)',
  ])('%s is the fifth of February', (text) => {
    expect(readDates([text])).toEqual(['2026-02-05']);
  });

  test('the month comes first when the column proves it', () => {
    expect(readDates(['01/02/2026', '01/13/2026'])).toEqual(['2026-01-02', '2026-01-13']);
  });

  test.each([
    [['31/02/2026'], '“31/02/2026” não é válida'],
    [['4,61E+04'], '“4,61E+04” não é válida'],
    [['05/02/2026 07:00-08:30'], '“05/02/2026 07:00-08:30” não é válida'],
    [['05/02'], '“05/02” não tem ano'],
    [[''], 'Falta a data'],
    [['13/01/2026', '01/14/2026'], '“01/14/2026” não segue a ordem dia/mês/ano'],
  ])('%j is refused with its cause', (texts, expectedMessage) => {
    expect(() => readDates(texts)).toThrow(expectedMessage);
  });

  test.each([
    ['19h', 19 * 60],
    ['19h30', 19 * 60 + 30],
    ['7:30 PM', 19 * 60 + 30],
    ['12:15 am', 15],
  ])('the time %s is minute %i of the day', (text, minuteOfDay) => {
    expect(findTimeOfDay(text)).toEqual({ minuteOfDay });
  });
});

describe('durations', () => {
  test.each([
    ...['90', '1:30', '1h30', '1h 30m', '90 min', '01:30:00', '1:29:48.5', '1:30h'],
    ...['1,5 h', '1 hora e 30 minutos', "90'", 'PT1H30M', '5400s', '90,00'],
    ...['9,00E+01', '0,0625', '6.25E-02', '1,30h'],
  ])('%s is 90 minutes', (text) => {
    expect(readDurations('Duração', [text])).toEqual([90]);
  });

  test.each([
    ['Horas', ['1,5'], [90]],
    ['Horas', ['1,30', '1.3', '0,45', '2'], [90, 90, 45, 120]],
    ['Horas', ['1,3', '1,5'], [78, 90]],
    ['Duração (h)', ['6', '1.5'], [360, 90]],
    ['Duração', ['1', '1,5', '2'], [60, 90, 120]],
    ['Elapsed Time', ['5400', '3612', '480'], [90, 60, 8]],
    ['durationSeconds', ['600', '5.400'], [10, 90]],
    ['Time', ['45:00', '12:10', '1:30:00'], [45, 12, 90]],
  ])('a column "%s" of %j is %j minutes', (title, cells, expectedMinutes) => {
    expect(readDurations(title, cells)).toEqual(expectedMinutes);
  });

  test.each([
    [['60', '90', '1,5'], '“1,5” está fora do limite'],
    [['601'], '“601” está fora do limite'],
    [['19:30'], '“19:30” está fora do limite'],
    [['5.400'], '“5.400” não está clara'],
    [['1E+02'], '“1E+02” não está clara'],
    [['-60'], '“-60” não está clara'],
    [['bastante'], '“bastante” não está clara'],
  ])('%j is refused with its cause', (cells, expectedMessage) => {
    expect(() => readDurations('Duração', cells)).toThrow(expectedMessage);
  });
});

describe('ticks', () => {
  test.each(['1E+00', '1,00E+00', '100%', 'R$ 1,00', '+1', '01', '1.', '="1"', '=TRUE()'])(
    '%s is one class',
    (cell) => {
      expect(countTicks(cell)).toBe(1);
    },
  );

  test.each(['0E+00', '0,00E+00', '0%', 'R$ -', '00', '="0"', '=FALSE()'])(
    '%s is no class',
    (cell) => {
      expect(countTicks(cell)).toBe(0);
    },
  );
});
