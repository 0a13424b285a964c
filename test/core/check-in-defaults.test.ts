import {
  buildCheckInTimes,
  findDefaultClass,
  getCheckInDefaults,
} from '@diario/core/rules/check-in-defaults';
import { assertWithinBackdateWindow, resolveOccurredAt } from '@diario/core/rules/check-in-limits';
import { addDays, toLocalDate } from '@diario/core/rules/dates';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildCheckInRow } from '../support/diary-rows';
import { TODAY } from '../support/inputs';

const CONTEXT = {
  checkIns: [],
  marks: [],
  disciplines: ['Jiu-Jitsu', 'Boxe'],
  academies: [
    { id: 'north', disciplines: ['Jiu-Jitsu'] },
    { id: 'south', disciplines: ['Jiu-Jitsu', 'Judô'] },
  ],
};

function buildClass(startTime, overrides = {}) {
  const academy = { timeZone: 'America/Sao_Paulo' };
  const details = { academyId: 'south', discipline: 'Jiu-Jitsu', durationMin: 90, ...overrides };
  return { id: startTime, startTime, localDate: TODAY, academy, ...details };
}

describe('findDefaultClass', () => {
  const classes = [
    buildClass('07:00', { discipline: 'Judô' }),
    buildClass('12:00'),
    buildClass('18:00'),
    buildClass('19:30'),
  ];
  const findClassId = (time, checkIns = [], marks = []) =>
    findDefaultClass(classes, { ...CONTEXT, checkIns, marks }, new Date(`${TODAY}T${time}-03:00`))
      ?.id;

  test.each([
    ["another discipline's class is running", '07:30', undefined],
    ['a class starts in 31 minutes', '11:29', undefined],
    ['a class starts in 30 minutes', '11:30', '12:00'],
    ['a class ended two hours ago', '15:30', '12:00'],
    ['a class ended over two hours ago', '15:31', undefined],
    ['one class is running and another is about to start', '19:15', '18:00'],
    ['one class has ended and another is running', '19:45', '18:00'],
    ['two classes have ended', '21:10', '19:30'],
  ])('when %s', (_name, time, expected) => {
    expect(findClassId(time)).toBe(expected);
  });

  test.each([
    ['the running class', '19:30', TODAY, '19:30'],
    ['the running class, last week', '19:30', '2026-03-05', '18:00'],
    ['a class that ended over two hours ago', '12:00', TODAY, '18:00'],
  ])('with a mark for %s', (_name, sessionId, localDate, expected) => {
    expect(findClassId('19:45', [], [{ sessionId, localDate }])).toBe(expected);
  });

  test('skips a class logged today', () => {
    expect(findClassId('19:45', [buildCheckInRow(TODAY, { sessionId: '18:00' })])).toBe('19:30');
  });

  test('offers a class logged last week', () => {
    expect(findClassId('19:45', [buildCheckInRow('2026-03-05', { sessionId: '18:00' })])).toBe(
      '18:00',
    );
  });
});

describe('getCheckInDefaults', () => {
  /** `history` holds the fields of past check-ins, newest first. */
  function getDefaults(history, session?) {
    const checkIns = history.map((fields, index) =>
      buildCheckInRow(addDays(TODAY, -1 - index), fields),
    );
    return getCheckInDefaults(session, { ...CONTEXT, checkIns });
  }

  test('a class gives its academy and duration', () => {
    expect(getDefaults([], buildClass('12:00'))).toMatchObject({
      academyId: 'south',
      durationMin: 90,
    });
  });

  test('a first check-in takes the first discipline and 60 minutes', () => {
    expect(getDefaults([])).toMatchObject({
      sessionId: null,
      discipline: 'Jiu-Jitsu',
      durationMin: 60,
    });
  });

  test('the last discipline is reused, with no academy when none teaches it', () => {
    expect(getDefaults([{ discipline: 'Boxe' }, {}])).toMatchObject({
      discipline: 'Boxe',
      academyId: null,
      attire: null,
    });
  });

  test('of several academies, the last used is chosen', () => {
    expect(getDefaults([{}, { academyId: 'south' }, { academyId: 'north' }]).academyId).toBe(
      'south',
    );
  });

  test('an academy that the user has left is not chosen', () => {
    expect(getDefaults([{ academyId: 'former' }]).academyId).toBe('north');
  });

  test('a class takes the attire last worn to it', () => {
    const history = [{ attire: 'gi' }, { attire: 'nogi', sessionId: '12:00' }];
    expect(getDefaults(history, buildClass('12:00')).attire).toBe('nogi');
  });
});

test.each([
  ['2026-03-13', 'in_future'],
  ['2026-03-04', 'too_old'],
])('on 12/03 the device refuses %s as %s', (localDate, code) => {
  expect(() => assertWithinBackdateWindow(localDate, TODAY)).toThrow(
    expect.objectContaining({ code }),
  );
});

test('the server accepts every date that the device allows, across daylight saving changes', () => {
  const instants = fc.date({
    min: new Date('2018-10-28'),
    max: new Date('2019-02-25'),
    noInvalidDate: true,
  });
  const startTimes = fc.constantFrom(undefined, '00:00', '12:00', '23:59');
  fc.assert(
    fc.property(instants, fc.nat(7), startTimes, (now, ageInDays, startTime) => {
      const localDate = addDays(toLocalDate(now), -ageInDays);
      const occurredAt = resolveOccurredAt(
        { localDate, ...buildCheckInTimes(localDate, startTime, now) },
        now,
      );
      expect(toLocalDate(new Date(occurredAt))).toBe(localDate);
    }),
    { seed: 312, numRuns: 2000 },
  );
});
