import { CLOSE_CODES } from '@diario/core/api/wall-socket';
import { DAY_MS } from '@diario/core/rules/clock';
import { createSignIn } from '@diario/server/features/accounts/sign-ins';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAcademy } from '../support/academies';
import { signUp } from '../support/accounts';
import { requireSuccess } from '../support/api-client';
import { buildCheckInInput } from '../support/inputs';
import { setUpServer } from '../support/server-fixture';
import { blockUser, postAnnouncement, postCheckIn, postComment } from '../support/wall';
import { sendToken, subscribeToWall } from '../support/wall-socket';

// Writes go to `server` and sockets to `socketServer`: they share only the database.
const server = await setUpServer();
const { DATABASE_URL, JWT_SECRET } = server.services.settings;
const socketServer = await setUpServer({ environment: { DATABASE_URL, JWT_SECRET } });
let academy, student, connection;

beforeEach(async () => {
  academy = await createAcademy(server);
  student = await academy.addMember();
  connection = await subscribeToWall(socketServer, student, academy);
});

describe('messages', () => {
  it('delivers a new post as a page shows it', async () => {
    const post = await postAnnouncement(academy);
    expect(await connection.readMessage()).toEqual({
      type: 'post',
      action: 'created',
      id: post.id,
      kind: 'announcement',
      post,
    });
  });

  it("delivers an edit of a post's source", async () => {
    const { refId } = await postCheckIn(academy.owner, academy);
    await connection.readMessage();
    await academy.owner.patch(`/checkins/${refId}`, { note: 'Corrigido' });
    expect(await connection.readMessage()).toMatchObject({
      action: 'updated',
      post: { checkIn: { note: 'Corrigido' } },
    });
  });

  it('delivers a deletion when the source becomes private', async () => {
    const { id, refId } = await postCheckIn(academy.owner, academy);
    await connection.readMessage();
    await academy.owner.patch(`/checkins/${refId}`, { visibility: 'private' });
    expect(await connection.readMessage()).toMatchObject({ type: 'post', action: 'deleted', id });
  });

  it('delivers a comment and its deletion, each with the count', async () => {
    const post = await postAnnouncement(academy);
    await connection.readMessage();
    const comment = await postComment(academy.owner, post);
    expect(await connection.readMessage()).toMatchObject({ comment, commentCount: 1 });
    await academy.owner.delete(`/comments/${comment.id}`);
    expect(await connection.readMessage()).toMatchObject({ action: 'deleted', commentCount: 0 });
  });

  it('delivers a text larger than a NOTIFY payload', async () => {
    const text = '🥋'.repeat(2000);
    await postAnnouncement(academy, { text });
    expect((await connection.readMessage()).post.text).toBe(text);
  });

  it("delivers nothing of a private check-in or another academy's post", async () => {
    await academy.owner.post('/checkins', buildCheckInInput({ academyId: academy.id }));
    await postAnnouncement(await createAcademy(server));
    const { id } = await postAnnouncement(academy);
    expect((await connection.readMessage()).id).toBe(id);
  });

  it('delivers nothing from a blocked member', async () => {
    const blocked = await academy.addMember('Bruno Nunes');
    const post = await postAnnouncement(academy);
    await blockUser(student, blocked);
    await connection.closeCode;
    const { readMessage } = await subscribeToWall(socketServer, student, academy);
    await postCheckIn(blocked, academy);
    await postComment(blocked, post);
    const { id } = await postComment(academy.owner, post);
    expect(await readMessage()).toMatchObject({ id, commentCount: 1 });
  });

  it('sends nothing for the posts of a closed academy', async () => {
    await postCheckIn(student, academy);
    await connection.readMessage();
    await requireSuccess(academy.owner.delete(`/academies/${academy.id}`));
    expect(await connection.readMessage()).toBeUndefined();
  });

  it('reads the database once for all listeners', async () => {
    const listeners = await Promise.all(
      Array.from({ length: 10 }, () => subscribeToWall(socketServer, student, academy)),
    );
    const onAcquire = vi.fn();
    socketServer.services.pool.on('acquire', onAcquire);
    await postAnnouncement(academy);
    await Promise.all(listeners.map((listener) => listener.readMessage()));
    expect(onAcquire).toHaveBeenCalledOnce();
  });
});

describe('access', () => {
  it.each(['pending', 'removed'])('refuses a %s member', async (state) => {
    const member = await academy.addMember('Bruno Nunes', state);
    const { closeCode, readMessage } = await sendToken(socketServer, member, academy);
    expect([await readMessage(), await closeCode]).toEqual([undefined, CLOSE_CODES.forbidden]);
  });

  it('refuses an invalid token', async () => {
    const { closeCode } = await sendToken(socketServer, { token: 'invalid' }, academy);
    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('closes on removal from the academy', async () => {
    await academy.owner.patch(`/memberships/${student.membershipId}`, { status: 'removed' });
    expect(await connection.closeCode).toBe(CLOSE_CODES.forbidden);
  });

  it('closes when the academy closes', async () => {
    await requireSuccess(academy.owner.delete(`/academies/${academy.id}`));
    expect(await connection.closeCode).toBe(CLOSE_CODES.forbidden);
  });

  it('closes on sign-out', async () => {
    await requireSuccess(student.post('/auth/logout'));
    expect(await connection.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it("stays open on another device's sign-out", async () => {
    const otherDevice = await createSignIn(server.services, student.id);
    const { readMessage } = await subscribeToWall(socketServer, otherDevice, academy);
    await requireSuccess(student.post('/auth/logout'));
    const { id } = await postAnnouncement(academy);
    expect(await readMessage()).toMatchObject({ id });
  });

  it('closes on a new password', async () => {
    await signUp(server, { email: student.email });
    expect(await connection.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('closes on account deletion', async () => {
    await requireSuccess(student.delete('/account'));
    expect(await connection.readMessage()).toBeUndefined();
  });

  it('closes instead of delivering once the token has expired', async () => {
    socketServer.clock.advanceTime(90 * DAY_MS);
    await postAnnouncement(academy);
    expect(await connection.readMessage()).toBeUndefined();
    expect(await connection.closeCode).toBe(CLOSE_CODES.unauthorized);
  });
});

it('closes its sockets when LISTEN is lost, and delivers again after they reconnect', async () => {
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'wall-listener'`.execute(server.db);
  expect(await connection.closeCode).toBe(CLOSE_CODES.reconnect);

  const { readMessage } = await subscribeToWall(socketServer, student, academy);
  const { id } = await postAnnouncement(academy);
  expect(await readMessage()).toMatchObject({ id });
});
