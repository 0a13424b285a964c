import { CLOSE_CODES } from '@diario/core/api/wall-socket';
import type { WebSocket } from '@fastify/websocket';

/** Counts what the kernel has not taken, so a client that keeps reading stays near zero. */
const MAX_BUFFERED_BYTES = 64 * 1024;

/** A socket whose token is verified. */
export interface Subscriber {
  socket: WebSocket;
  academyId: string;
  userId: string;
  signInId: string;
  tokenExpiresAtMs: number;
  /** Undefined until the database has confirmed the sign-in and the membership. */
  blockedUserIds?: readonly string[];
  hasAnsweredPing: boolean;
}

function closeIfExpired({ socket, tokenExpiresAtMs }: Subscriber, now: Date): void {
  if (tokenExpiresAtMs <= now.getTime()) socket.close(CLOSE_CODES.unauthorized);
}

/** `json` is a buffer so that a broadcast encodes its text once. */
export function sendJson(subscriber: Subscriber, json: Buffer, now: Date): void {
  const { socket } = subscriber;
  closeIfExpired(subscriber, now);
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(json, { binary: false });
}

export function sendHeartbeat(subscriber: Subscriber, now: Date): void {
  if (!subscriber.hasAnsweredPing) return subscriber.socket.terminate();
  subscriber.hasAnsweredPing = false;
  subscriber.socket.ping();
  closeIfExpired(subscriber, now);
}
