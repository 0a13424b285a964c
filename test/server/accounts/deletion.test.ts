import { computeKeyedHash } from '@diario/server/features/accounts/keyed-hash';
import { expect, test } from 'vitest';
import { createAcademy } from '../../support/academies';
import { requestCode, signUp } from '../../support/accounts';
import { requireSuccess } from '../../support/api-client';
import { listTablesContaining } from '../../support/database-scan';
import {
  buildCheckInInput,
  buildDisciplineInput,
  buildGradingInput,
  buildTechniqueInput,
  TODAY,
} from '../../support/inputs';
import { downloadMedia, uploadMedia } from '../../support/media-api';
import { listFiles, readFixture } from '../../support/media-files';
import { setUpServer } from '../../support/server-fixture';

const server = await setUpServer();

function createRow(user, path, fields) {
  return requireSuccess(user.post(path, { id: crypto.randomUUID(), ...fields }));
}

/** An academy whose founder has used every feature, and has a second owner so that she can leave. */
async function createActiveFounder() {
  const academy = await createAcademy(server);
  const { id: academyId, owner: founder } = academy;
  const partner = await academy.addMember('Bruno Nunes', 'owner');
  const { id: sessionId } = await academy.addSession();
  const shared = { academyId, visibility: 'academy' };

  await createRow(founder, '/disciplines', buildDisciplineInput());
  await createRow(founder, '/gradings', buildGradingInput());
  await createRow(founder, '/checkins', buildCheckInInput(shared));
  const technique = await createRow(founder, '/techniques', buildTechniqueInput(shared));
  await createRow(founder, '/notes', { techniqueId: technique.id, kind: 'class', text: 'Quadril' });
  await requireSuccess(
    uploadMedia(server.url, founder, technique.id, 'audio', await readFixture('audio.m4a')),
  );

  for (const [author, { id: userId }] of [
    [founder, partner],
    [partner, founder],
  ]) {
    await createRow(author, '/buddies', { addresseeId: userId });
    await createRow(
      author,
      '/gradings',
      buildGradingInput({ userId, academyId, postToWall: true }),
    );
    await createRow(author, '/marks', { academyId, sessionId, userId, localDate: TODAY });
    await createRow(author, '/posts', {
      academyId,
      kind: 'praise',
      targetUserId: userId,
      text: 'Boa!',
    });
  }
  const post = await createRow(partner, '/posts', {
    academyId,
    kind: 'announcement',
    text: 'Aviso',
  });
  await createRow(founder, '/comments', { postId: post.id, text: 'Oss' });
  await createRow(founder, `/techniques/${technique.id}/copies`, { toUserId: partner.id });
  return { founder, partner };
}

test("no table holds a deleted account's id or address", async () => {
  const { founder } = await createActiveFounder();
  expect(await listTablesContaining(server, founder.id)).toEqual(
    expect.arrayContaining(['users', 'media', 'posts']),
  );

  await requireSuccess(founder.delete('/account'));

  expect(await listTablesContaining(server, founder.id)).toEqual([]);
  expect(await listTablesContaining(server, founder.email)).toEqual([]);
});

test('a deleted account leaves no file', async () => {
  const { founder } = await createActiveFounder();
  const listOwnFiles = async () =>
    (await listFiles(server.services.settings.MEDIA_DIR)).filter((path) =>
      path.includes(founder.id),
    );
  expect(await listOwnFiles()).toHaveLength(1);

  await requireSuccess(founder.delete('/account'));

  expect(await listOwnFiles()).toEqual([]);
});

test("a buddy's copy and its media survive", async () => {
  const { founder, partner } = await createActiveFounder();

  await requireSuccess(founder.delete('/account'));

  const { rows } = await requireSuccess(partner.get('/sync'));
  expect(rows.techniques).toHaveLength(1);
  expect((await downloadMedia(server.url, partner, rows.media[0].storagePath)).status).toBe(200);
});

test("a confirmed grading survives, and the student's next pull clears `recordedBy`", async () => {
  const { founder, partner } = await createActiveFounder();
  const { cursor } = await requireSuccess(partner.get('/sync'));

  await requireSuccess(founder.delete('/account'));

  const { rows } = await requireSuccess(partner.get(`/sync?cursor=${cursor}`));
  expect(rows.gradings).toMatchObject([{ confirmed: true, recordedBy: null }]);
});

test("a deleted account's code and rate limits are removed", async () => {
  const user = await server.createUser();
  await requestCode(server, user.email);
  const emailHash = computeKeyedHash(server.services, 'email', user.email);
  expect(await listTablesContaining(server, emailHash)).toEqual(['email_codes', 'rate_limits']);

  await requireSuccess(user.delete('/account'));

  expect(await listTablesContaining(server, emailHash)).toEqual([]);
});

test("a deleted account's address starts a new account", async () => {
  const user = await signUp(server);

  await requireSuccess(user.delete('/account'));

  expect((await signUp(server, { email: user.email })).id).not.toBe(user.id);
  expect((await user.get('/account')).status).toBe(401);
});

test('a sole owner is refused and keeps the account', async () => {
  const { owner } = await createAcademy(server);

  const { status, body } = await owner.delete('/account');

  expect([status, body.code]).toEqual([409, 'sole_owner']);
  expect((await owner.get('/account')).status).toBe(200);
});

test.each([
  ['deletes their account', (owner) => owner.delete('/account')],
  ['steps down', (owner) => owner.patch(`/memberships/${owner.membershipId}`, { role: 'student' })],
])(
  'one request is refused when the other owner %s at the same time',
  async (_action, leaveOwnership) => {
    for (let round = 0; round < 5; round++) {
      const academy = await createAcademy(server);
      const otherOwner = await academy.addMember('Bruno Nunes', 'owner');

      const responses = await Promise.all([
        academy.owner.delete('/account'),
        leaveOwnership(otherOwner),
      ]);

      expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    }
  },
);
