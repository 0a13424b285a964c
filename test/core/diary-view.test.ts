import { checkInRoutes } from '@diario/core/api/check-ins';
import { disciplineRoutes } from '@diario/core/api/disciplines';
import { gradingRoutes } from '@diario/core/api/gradings';
import { noteRoutes } from '@diario/core/api/notes';
import { techniqueRoutes } from '@diario/core/api/techniques';
import { buildDiaryView } from '@diario/core/sync/diary-view';
import { createEmptyReplica } from '@diario/core/sync/replica';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildDisciplineInput,
  buildGradingInput,
  buildNoteInput,
  buildPastCheckInInput,
  buildTechniqueInput,
  NOW,
  TODAY,
} from '../support/inputs';

const USER_ID = crypto.randomUUID();
const REFUSAL = { code: 'invalid', message: 'Inválido.' };

const replica = createEmptyReplica();
const technique = buildTechniqueInput();
const checkIn = buildPastCheckInInput(TODAY, { techniqueIds: [technique.id] });
const grading = buildGradingInput();

const WRITES = [
  [checkInRoutes.create, checkIn],
  [techniqueRoutes.create, technique],
  [checkInRoutes.update, { id: checkIn.id, techniqueIds: [] }],
  [checkInRoutes.remove, { id: checkIn.id }],
  [techniqueRoutes.remove, { id: technique.id }],
  [noteRoutes.create, buildNoteInput(technique.id)],
  [disciplineRoutes.create, buildDisciplineInput()],
  [gradingRoutes.create, grading],
  [gradingRoutes.remove, { id: grading.id }],
].map(([route, input]) => ({ routeId: route.id, input, savedAt: NOW }));

const queueArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...WRITES), fc.constantFrom(undefined, undefined, REFUSAL))
    .map(([write, refusal]) => ({ ...write, refusal })),
);

function buildView(queue, previous?) {
  return buildDiaryView({ revision: null, replica, queue }, USER_ID, previous);
}

test('a view built on the previous one equals a view built from the replica', () => {
  fc.assert(
    fc.property(queueArbitrary, queueArbitrary, queueArbitrary, (kept, removed, appended) => {
      const queue = [...kept, ...appended];
      expect(buildView(queue, buildView([...kept, ...removed]))).toEqual(buildView(queue));
    }),
    { seed: 312, numRuns: 500 },
  );
});

test('appending a write does not apply the earlier ones again', () => {
  const [createCheckIn, createTechnique] = WRITES;
  const previous = buildView([createCheckIn]);
  const view = buildView([createCheckIn, createTechnique], previous);
  expect(view.tables.checkins).toBe(previous.tables.checkins);
});
