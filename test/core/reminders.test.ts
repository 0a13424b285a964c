import { planReminders } from '@diario/core/rules/reminders';
import { lightFormat } from 'date-fns/lightFormat';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => void vi.stubEnv('TZ', 'America/Sao_Paulo'));
afterEach(() => vi.unstubAllEnvs());

function listPlannedTimes(localNow, conditions = {}) {
  const defaults = { reminderTime: '19:00', hasTrainedToday: false, now: new Date(localNow) };
  return planReminders({ ...defaults, ...conditions }).map((instant) =>
    lightFormat(instant, 'dd/MM HH:mm'),
  );
}

test('the plan starts today while the time is still ahead', () => {
  expect(listPlannedTimes('2026-03-12T18:59').slice(0, 2)).toEqual(['12/03 19:00', '13/03 19:00']);
});

test('the plan starts tomorrow once the time has come', () => {
  expect(listPlannedTimes('2026-03-12T19:00')[0]).toBe('13/03 19:00');
});

test('a check-in skips only today, also after midnight in UTC', () => {
  const conditions = { reminderTime: '23:00', hasTrainedToday: true };
  expect(listPlannedTimes('2026-03-12T22:00', conditions)[0]).toBe('13/03 23:00');
});

test('nothing is planned without a reminder time', () => {
  expect(listPlannedTimes('2026-03-12T12:00', { reminderTime: null })).toEqual([]);
});

test('the local time holds across a day of 25 hours', () => {
  expect(listPlannedTimes('2019-02-16T12:00').slice(0, 2)).toEqual(['16/02 19:00', '17/02 19:00']);
});

test("the plan fits iOS's limit of 64 notifications", () => {
  expect(listPlannedTimes('2026-03-12T12:00').length).toBeLessThanOrEqual(64);
});
