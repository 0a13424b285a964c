import { CLOSE_CODES } from '@diario/core/api/wall-socket';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openSocket } from '../../support/wall-socket';
import { defineBadJson, defineBadText } from './support/bad-values';
import { defineMutatedRequest } from './support/mutations';
import { ACCOUNTS, ALLOWED } from './support/outcomes';
import { setUpAccessSuite } from './support/suite';

const REQUEST_COUNT = Number(process.env.BAD_INPUT_COUNT ?? 1_000);
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const MESSAGE_TOO_BIG = 1009;
const ENGLISH_WORDS =
  /(?<!\p{L})(be|cannot|error|failed|invalid|is|must|not|of|required|the|undefined|unexpected)(?!\p{L})/iu;

const { server, fixture, cases, buildCaseRequest, sendRequest } = await setUpAccessSuite();
const knownIds = [...Object.values(fixture), ...Object.values(fixture.actors)].flatMap(
  (row) => row.id ?? [],
);
const numRuns = Math.ceil(REQUEST_COUNT / cases.length);

function expectPortugueseError({ status, body }) {
  expect(status).toBeLessThan(500);
  const { code, message, fields = {} } = JSON.parse(body);
  expect(code).toMatch(/^[a-z_]+$/);
  for (const text of [message, ...Object.values(fields)]) expect(text).not.toMatch(ENGLISH_WORDS);
}

test.each(cases)('$routeId accepts or clearly refuses variants of row %#', async (accessCase) => {
  const actorName =
    ACCOUNTS.findLast((name) => accessCase.outcomes[name] === ALLOWED) ?? 'otherOwner';
  const validRequest = buildCaseRequest(accessCase, actorName);

  await fc.assert(
    fc.asyncProperty(defineMutatedRequest(accessCase, validRequest, knownIds), async (request) => {
      const reply = await sendRequest(request);
      if (reply.status >= 400) expectPortugueseError(reply);
    }),
    {
      seed: SEED * cases.length + cases.indexOf(accessCase),
      numRuns,
      unbiased: true,
      endOnFailure: true,
    },
  );
});

test('the socket refuses an ill-formed first message', async () => {
  const badJson = defineBadJson(defineBadText(knownIds));
  const badMessage = fc.oneof(
    badJson,
    badJson.map((json) => `{"token":${json}}`),
    fc.uint8Array(),
  );

  await fc.assert(
    fc.asyncProperty(badMessage, async (message) => {
      const { socket, closeCode } = await openSocket(server, fixture.academy.id);
      socket.send(message);
      expect(await closeCode).toBeOneOf([
        CLOSE_CODES.unreadable,
        CLOSE_CODES.unauthorized,
        MESSAGE_TOO_BIG,
      ]);
    }),
    { seed: SEED, numRuns, unbiased: true },
  );
});
