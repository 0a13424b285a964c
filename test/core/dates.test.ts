import { getWeekStart, listMonthDates, toLocalDate } from '@diario/core/rules/dates';
import {
  formatDate,
  formatLongDate,
  formatRelativeDate,
  formatTimeSpan,
} from '@diario/core/rules/format';
import { countStreakDays } from '@diario/core/rules/streak';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test('Sunday at 21:30 is in the week that began on Monday, though UTC has moved on', () => {
  const localDate = toLocalDate(new Date('2026-03-09T00:30:00Z'));
  expect(localDate).toBe('2026-03-08');
  expect(getWeekStart(localDate)).toBe('2026-03-02');
});

test.each(['America/Sao_Paulo', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  '2026-06-12 is shown as 12/06 in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDate('2026-06-12')).toBe('12/06/2026');
    expect(formatLongDate('2026-06-12')).toBe('Sexta-feira, 12 de junho');
    expect(formatRelativeDate('2026-06-12', '2026-07-01')).toBe('Sex, 12/06');
  },
);

test('a check-in at 23:50 reads "Ontem" at 00:10, and the streak holds', () => {
  const localDate = toLocalDate(new Date('2026-03-11T23:50:00-03:00'));
  const today = toLocalDate(new Date('2026-03-12T00:10:00-03:00'));
  expect(formatRelativeDate(localDate, today)).toBe('Ontem');
  expect(countStreakDays(new Set([localDate]), today)).toBe(1);
});

test('three days saved in Lisbon keep their dates and streak in Manaus', () => {
  vi.stubEnv('TZ', 'Europe/Lisbon');
  const dates = [10, 11, 12].map((day) => toLocalDate(new Date(`2026-03-${day}T01:00:00Z`)));

  vi.stubEnv('TZ', 'America/Manaus');
  const today = toLocalDate(new Date('2026-03-13T02:00:00Z'));

  expect(dates.map((date) => formatDate(date, 'dd/MM'))).toEqual(['10/03', '11/03', '12/03']);
  expect(countStreakDays(new Set(dates), today)).toBe(3);
});

test.each([
  ['2024-02-10', 29],
  ['2026-02-28', 28],
  ['2026-12-01', 31],
])('the month of %s has %i dates', (date, expected) => {
  expect(listMonthDates(date)).toHaveLength(expected);
});

test.each([
  ['2026-03-11', '2026-03-12', '1 dia'],
  ['2026-02-13', '2026-03-12', '27 dias'],
  ['2026-02-12', '2026-03-12', '1 mês'],
  ['2025-03-12', '2026-03-12', '1 ano'],
  ['2023-12-01', '2026-03-12', '2 anos e 3 meses'],
  ['2018-11-04', '2018-12-04', '1 mês'],
])('from %s to %s is "%s"', (from, to, expected) => {
  expect(formatTimeSpan(from, to)).toBe(expected);
});
