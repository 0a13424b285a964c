import { on, once } from 'node:events';
import WebSocket from 'ws';

/** An open socket that has sent nothing. `closeCode` resolves when it closes. */
export async function openSocket(server, academyId, options?) {
  const socket = new WebSocket(`${server.url}/ws/academy/${academyId}`, options);
  const messages = on(socket, 'message', { close: ['close'] });
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  /** Resolves with undefined once the socket is closed. */
  async function readMessage() {
    const { value } = await messages.next();
    return value && JSON.parse(value[0]);
  }
  return { socket, closeCode, readMessage };
}

export async function sendToken(server, user, academy, options?) {
  const connection = await openSocket(server, academy.id, options);
  connection.socket.send(JSON.stringify({ token: user.token }));
  return connection;
}

/** Resolves after the `ready` message. */
export async function subscribeToWall(server, user, academy, options?) {
  const connection = await sendToken(server, user, academy, options);
  const message = await connection.readMessage();
  if (message?.type !== 'ready') {
    throw new Error(`Socket closed with code ${await connection.closeCode} before "ready"`);
  }
  return connection;
}
