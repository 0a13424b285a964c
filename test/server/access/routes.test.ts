import { subscribe } from 'node:diagnostics_channel';
import { CLOSE_CODES, WALL_SOCKET_PATH } from '@diario/core/api/wall-socket';
import { expect, test } from 'vitest';
import { sendToken } from '../../support/wall-socket';
import { ALLOWED, allowOnly, EVERYONE, MEMBERS } from './support/outcomes';
import { setUpAccessSuite } from './support/suite';

// Asks Fastify rather than the router, to also see a route that bypasses the router.
const registeredRouteIds = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (!['HEAD', 'OPTIONS'].includes(method)) registeredRouteIds.add(`${method} ${url}`);
  }),
);

const { server, fixture, cases, buildCaseRequest, sendRequest } = await setUpAccessSuite();

test('every route has a row', () => {
  const testedRouteIds = [...cases.map(({ routeId }) => routeId), `GET ${WALL_SOCKET_PATH}`];

  expect(new Set(testedRouteIds)).toEqual(registeredRouteIds);
});

test.each(cases)('$routeId answers each actor as in row %#', async (accessCase) => {
  const outcomes = {};
  for (const actorName of EVERYONE) {
    const { status } = await sendRequest(buildCaseRequest(accessCase, actorName));
    outcomes[actorName] = status === accessCase.route.reply.status ? ALLOWED : status;
  }

  expect(outcomes).toEqual(accessCase.outcomes);
});

test('the socket is ready only for active members', async () => {
  const outcomes = {};
  for (const [actorName, actor] of Object.entries(fixture.actors)) {
    const { readMessage, closeCode } = await sendToken(server, actor, fixture.academy);
    outcomes[actorName] = (await readMessage())?.type === 'ready' ? ALLOWED : await closeCode;
  }

  expect(outcomes).toEqual(
    allowOnly(MEMBERS, CLOSE_CODES.forbidden, { anonymous: CLOSE_CODES.unauthorized }),
  );
});
