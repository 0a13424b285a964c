import { gradingRoutes } from '@diario/core/api/gradings';
import { rosterRoutes } from '@diario/core/api/roster';
import { applyStudentWrite } from '@diario/core/sync/overlays/class-progress';
import { describe, expect, test } from 'vitest';
import { NOW, TODAY } from '../support/inputs';

const academyId = 'academy';
const discipline = 'Jiu-Jitsu';
const grey = { belt: 'Cinza', degree: 4 };
const yellow = { belt: 'Amarela', degree: 0 };
const stored = {
  discipline,
  rank: grey,
  hasGrading: true,
  classCount: 19,
  markCount: 12,
  monthCount: 6,
};

function buildWrite(route, input) {
  return { routeId: route.id, input, savedAt: NOW };
}

function applyWrites(progress, queuedWrites) {
  const { items } = queuedWrites.reduce(
    (reply, write) => applyStudentWrite(reply, write, { academyId, queuedWrites }),
    { items: [{ userId: 'davi', progress: [progress] }] },
  );
  return items[0].progress[0];
}

describe('a queued grading', () => {
  const item = { ...yellow, id: 'grading', userId: 'davi' };
  const buildCreate = (date = TODAY) =>
    buildWrite(gradingRoutes.create, { ...item, academyId, discipline, date });
  const undo = buildWrite(gradingRoutes.remove, { id: item.id });

  test('sets the belt when it is dated after the last one', () => {
    expect(applyWrites(stored, [buildCreate('2026-01-10')])).toMatchObject({
      rank: yellow,
      monthCount: 2,
    });
  });

  test('changes nothing when it is dated before the last one', () => {
    expect(applyWrites(stored, [buildCreate('2025-01-10')])).toEqual(stored);
  });

  test('takes its correction', () => {
    const correction = buildWrite(gradingRoutes.update, { id: item.id, degree: 1 });
    expect(applyWrites(stored, [buildCreate(), correction]).rank).toEqual({ ...yellow, degree: 1 });
  });

  test('changes nothing once undone', () => {
    expect(applyWrites(stored, [buildCreate(), undo])).toEqual(stored);
  });

  test('of a batch changes nothing once undone', () => {
    const batch = buildWrite(gradingRoutes.createBatch, {
      academyId,
      discipline,
      date: TODAY,
      items: [item],
    });
    expect(applyWrites(stored, [batch, undo])).toEqual(stored);
  });

  test('survives the undo of another', () => {
    const otherUndo = buildWrite(gradingRoutes.remove, { id: 'other' });
    expect(applyWrites(stored, [buildCreate(), otherUndo]).rank).toEqual(yellow);
  });
});

describe('a queued starting rank', () => {
  const write = buildWrite(rosterRoutes.saveStartingRank, {
    ...yellow,
    id: 'davi',
    academyId,
    discipline,
    gradedOn: '2025-11-12',
    classCount: 10,
  });

  test('replaces the previous one, and keeps the marks', () => {
    expect(applyWrites({ ...stored, hasGrading: false }, [write])).toMatchObject({
      rank: yellow,
      classCount: 22,
      markCount: 12,
      monthCount: 4,
    });
  });

  test('changes nothing after a grading', () => {
    expect(applyWrites(stored, [write])).toEqual(stored);
  });
});
