import { once } from 'node:events';
import { CLOSE_CODES } from '@diario/core/api/wall-socket';
import { DAY_MS } from '@diario/core/rules/clock';
import {
  AUTHENTICATION_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  MAX_MESSAGE_BYTES,
  MAX_SOCKETS_PER_ACCOUNT,
} from '@diario/server/features/wall/socket/route';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { createAcademy } from '../support/academies';
import { setUpServer } from '../support/server-fixture';
import { postAnnouncement, postTechnique } from '../support/wall';
import { openSocket, sendToken, subscribeToWall } from '../support/wall-socket';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;

vi.useFakeTimers({
  toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  shouldAdvanceTime: true,
});
afterAll(() => vi.useRealTimers());

const server = await setUpServer();
let academy;

beforeEach(async () => {
  academy = await createAcademy(server);
});

function getNewestServerSocket() {
  return [...server.app.websocketServer.clients].at(-1);
}

it('closes a socket that sends no token in time', async () => {
  const { closeCode } = await openSocket(server, academy.id);
  vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);
  expect(await closeCode).toBe(CLOSE_CODES.timeout);
});

it.each(['not json', 'null', '[]', '{"token":{}}'])('closes on the message %s', async (message) => {
  const { socket, closeCode } = await openSocket(server, academy.id);
  socket.send(message);
  expect(await closeCode).toBe(CLOSE_CODES.unreadable);
});

it('closes on a message above the size limit', async () => {
  const { socket, closeCode } = await openSocket(server, academy.id);
  socket.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
  expect(await closeCode).toBe(MESSAGE_TOO_BIG);
});

it("refuses a socket above the account's limit", async () => {
  for (let index = 0; index < MAX_SOCKETS_PER_ACCOUNT; index++) {
    await subscribeToWall(server, academy.owner, academy);
  }
  const { closeCode } = await sendToken(server, academy.owner, academy);
  expect(await closeCode).toBe(CLOSE_CODES.tooManySockets);
});

it('drops a socket that does not answer a ping', async () => {
  const { closeCode } = await subscribeToWall(server, academy.owner, academy, { autoPong: false });
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(await closeCode).toBe(ABNORMAL_CLOSURE);
});

it('keeps a socket that answers pings', async () => {
  const { readMessage } = await subscribeToWall(server, academy.owner, academy);
  for (let index = 0; index < 2; index++) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(getNewestServerSocket(), 'pong');
    const { id } = await postAnnouncement(academy);
    expect(await readMessage()).toMatchObject({ id });
  }
});

it('closes an idle socket whose token has expired', async () => {
  const { closeCode } = await subscribeToWall(server, academy.owner, academy);
  server.clock.advanceTime(90 * DAY_MS);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
});

it('drops a socket that stops reading, instead of buffering for it', async () => {
  const post = await postTechnique(academy.owner, academy, { description: '🥋'.repeat(10_000) });
  const { socket } = await subscribeToWall(server, academy.owner, academy);
  const serverSocket = getNewestServerSocket();
  socket.pause();
  // 40 kB a message: the kernel's buffers take a few megabytes first.
  for (let index = 0; index < 1000 && serverSocket.readyState === serverSocket.OPEN; index++) {
    await server.db.updateTable('posts').set({ pinned: false }).where('id', '=', post.id).execute();
  }
  expect(serverSocket.readyState).not.toBe(serverSocket.OPEN);
});
