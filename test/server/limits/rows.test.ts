import { ROW_LIMITS } from '@diario/server/db/row-limits';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildAcademyInput, buildSessionInput, createAcademy } from '../../support/academies';
import { requireSuccess } from '../../support/api-client';
import {
  buildDisciplineInput,
  buildGradingInput,
  buildTechniqueInput,
  TODAY,
} from '../../support/inputs';
import { setUpServer } from '../../support/server-fixture';
import { requestBuddy } from '../../support/wall';

const server = await setUpServer();
let academy;

beforeEach(async () => {
  academy = await createAcademy(server);
});

afterEach(() => vi.restoreAllMocks());

function setLimit(code, maxCount) {
  vi.spyOn(ROW_LIMITS[code], 'maxCount', 'get').mockReturnValue(maxCount);
}

function createRow(path, fields, user = academy.owner) {
  return user.post(path, { id: crypto.randomUUID(), academyId: academy.id, ...fields });
}

async function createLesson() {
  const technique = await requireSuccess(createRow('/techniques', buildTechniqueInput()));
  const { id: sessionId } = await academy.addSession();
  return createRow('/lessons', { sessionId, localDate: TODAY, techniqueId: technique.id });
}

function saveRequirement(belt) {
  return academy.owner.put('/belt-requirements', {
    academyId: academy.id,
    discipline: 'Judô',
    belt,
    classCount: 80,
  });
}

// Each `maxCount` leaves room for one row: the owner's membership already counts.
test.each([
  ['academy_limit', 'an academy', 2, () => createRow('/academies', buildAcademyInput())],
  [
    'academy_limit',
    'a request',
    2,
    async () => createRow('/memberships', { academyId: (await createAcademy(server)).id }),
  ],
  [
    'member_limit',
    'a request',
    2,
    async () => createRow('/memberships', {}, await server.createUser()),
  ],
  ['member_limit', 'a roster entry', 2, (displayName) => createRow('/roster', { displayName })],
  [
    'block_limit',
    'a block',
    1,
    async () => createRow('/blocks', { userId: (await academy.addMember()).id }),
  ],
  [
    'buddy_limit',
    'a request',
    1,
    async () => requestBuddy(academy.owner, await academy.addMember()),
  ],
  [
    'discipline_limit',
    'a discipline',
    1,
    (discipline) => createRow('/disciplines', buildDisciplineInput({ discipline })),
  ],
  ['grading_limit', 'a grading', 1, () => createRow('/gradings', buildGradingInput())],
  ['lesson_limit', 'a lesson', 1, createLesson],
  ['requirement_limit', 'a requirement', 1, saveRequirement],
  ['session_limit', 'a class', 1, () => createRow('/sessions', buildSessionInput(academy.id))],
])('%s refuses %s past the limit', async (code, _name, maxCount, sendRequest) => {
  setLimit(code, maxCount);
  await requireSuccess(sendRequest('Primeiro'));

  expect(await sendRequest('Segundo')).toMatchObject({ status: 422, body: { code } });
});

test('a repeated create succeeds at the limit', async () => {
  setLimit('grading_limit', 1);
  const input = buildGradingInput();
  await requireSuccess(createRow('/gradings', input));

  expect((await createRow('/gradings', input)).status).toBe(201);
});
