import { isInProgress, listClassesOn } from '@diario/core/rules/timetable';
import { expect, test } from 'vitest';

const weekly = {
  id: 'weekly',
  weekday: 4,
  date: null,
  startTime: '23:30',
  durationMin: 90,
  cancelledDates: ['2026-03-19'],
};
const seminar = { ...weekly, id: 'seminar', date: '2026-03-12', startTime: '09:00' };

test.each([
  ['2026-03-12', ['seminar', 'weekly']],
  ['2026-03-13', []],
  ['2026-03-26', ['weekly']],
])('the classes on %s are %j', (date, expectedIds) => {
  expect(listClassesOn([weekly, seminar], date).map(({ id }) => id)).toEqual(expectedIds);
});

test('a cancellation applies to its date only', () => {
  const classes = ['2026-03-19', '2026-03-26'].flatMap((date) => listClassesOn([weekly], date));
  expect(classes.map(({ isCancelled }) => isCancelled)).toEqual([true, false]);
});

test.each([
  ['2026-03-12T23:29:00-04:00', false],
  ['2026-03-12T23:30:00-04:00', true],
  ['2026-03-13T00:15:00-04:00', true],
  ['2026-03-13T01:00:00-04:00', false],
])('at %s, a 23:30 class in Manaus is in progress: %s', (instant, expected) => {
  const [scheduledClass] = listClassesOn([weekly], '2026-03-12');
  expect(isInProgress(scheduledClass, new Date(instant), 'America/Manaus')).toBe(expected);
});
