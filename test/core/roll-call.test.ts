import { getPresetRange } from '@diario/core/rules/attendance';
import { findNearestClass, listUnloggedMarks } from '@diario/core/rules/roll-call';
import { describe, expect, test } from 'vitest';
import { TODAY } from '../support/inputs';

test.each([
  ['last30', '2026-02-11', TODAY],
  ['thisMonth', '2026-03-01', TODAY],
  ['lastMonth', '2026-02-01', '2026-02-28'],
])('the %s range runs from %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, TODAY)).toEqual({ from, to });
});

test.each([
  ['13:20', '12:00'],
  ['17:00', '18:00'],
  ['18:59', '18:00'],
  ['19:00', '19:00'],
])('at %s the nearest class is the one at %s', (time, expected) => {
  const classes = ['12:00', '18:00', '19:00'].map((startTime) => ({
    startTime,
    localDate: TODAY,
    durationMin: 60,
  }));
  const now = new Date(`${TODAY}T${time}-04:00`);
  expect(findNearestClass(classes, now, 'America/Manaus').startTime).toBe(expected);
});

describe('unlogged marks', () => {
  const mark = { sessionId: 'evening', localDate: TODAY };

  test.each([
    ['the same class', ['evening'], []],
    ['no class', [null], []],
    ['another class', ['noon'], [mark]],
    ['other classes up to the daily limit', Array(5).fill('noon'), []],
  ])('with check-ins for %s', (_case, sessionIds, expected) => {
    const checkIns = sessionIds.map((sessionId) => ({ sessionId, localDate: TODAY }));
    expect(listUnloggedMarks([mark], checkIns, TODAY)).toEqual(expected);
  });

  test('a mark is offered for seven days', () => {
    expect(listUnloggedMarks([mark], [], '2026-03-19')).toEqual([mark]);
    expect(listUnloggedMarks([mark], [], '2026-03-20')).toEqual([]);
  });
});
