import { hasStatus } from '@diario/core/api/errors';
import { idSchema } from '@diario/core/api/fields';
import { CLOSE_CODES, WALL_SOCKET_PATH, type WallMessage } from '@diario/core/api/wall-socket';
import websocket, { type WebSocket } from '@fastify/websocket';
import { createDecoder } from 'fast-jwt';
import { object, string, ValidationError } from 'yup';
import { requireMember } from '../../../access/roles';
import { describeError } from '../../../http/errors';
import type { Router } from '../../../http/router';
import type { Services } from '../../../services';
import { authenticateToken } from '../../accounts/sign-ins';
import { listBlockedUserIds } from '../../moderation/blocks';
import { WallHub } from './hub';
import type { Subscriber } from './subscriber';

export const MAX_MESSAGE_BYTES = 2 * 1024;
export const MAX_SOCKETS_PER_ACCOUNT = 20;
export const AUTHENTICATION_TIMEOUT_MS = 5_000;
export const HEARTBEAT_INTERVAL_MS = 30_000;

const firstMessageSchema = object({ token: string() }).strict().required();

const decodeToken: (token: string) => { sub: string; exp: number } = createDecoder();

function getCloseCode(error: unknown): number {
  if (error instanceof SyntaxError || ValidationError.isError(error)) return CLOSE_CODES.unreadable;
  if (hasStatus(error, 401)) return CLOSE_CODES.unauthorized;
  return hasStatus(error, 403) ? CLOSE_CODES.forbidden : CLOSE_CODES.reconnect;
}

async function subscribeSocket(
  services: Services,
  hub: WallHub,
  { socket, academyId, token }: { socket: WebSocket; academyId: string; token: string },
): Promise<void> {
  const signInId = services.tokens.verifyToken(token, services.clock.now());
  const { sub: userId, exp } = decodeToken(token);
  if (hub.listUserSubscribers(userId).length >= MAX_SOCKETS_PER_ACCOUNT) {
    return socket.close(CLOSE_CODES.tooManySockets);
  }

  // Subscribing before reading the database leaves no interval in which a revocation is missed.
  const subscriber: Subscriber = {
    socket,
    academyId,
    userId,
    signInId,
    tokenExpiresAtMs: exp * 1000,
    hasAnsweredPing: true,
  };
  hub.addSubscriber(subscriber);
  socket.on('close', () => hub.removeSubscriber(subscriber));
  socket.on('pong', () => (subscriber.hasAnsweredPing = true));
  await hub.listener.ensureListening();

  requireMember(await authenticateToken(services, token), academyId);
  subscriber.blockedUserIds = await listBlockedUserIds(services.db, userId);
  socket.send(JSON.stringify({ type: 'ready' } satisfies WallMessage));
}

export function registerWallSocket({ app, services }: Router): void {
  const hub = new WallHub(services, app.log);
  const heartbeatTimer = setInterval(() => hub.sendHeartbeats(), HEARTBEAT_INTERVAL_MS).unref();

  async function handleFirstMessage(socket: WebSocket, params: unknown, message: Buffer) {
    try {
      const { id: academyId } = idSchema.validateSync(params);
      const { token = '' } = firstMessageSchema.validateSync(JSON.parse(message.toString()));
      await subscribeSocket(services, hub, { socket, academyId, token });
    } catch (error) {
      const code = getCloseCode(error);
      if (code === CLOSE_CODES.reconnect) {
        app.log.error({ error: describeError(error) }, 'wall subscription failed');
      }
      socket.close(code);
    }
  }

  app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // ws closes the socket itself after a protocol error, which is the client's fault.
    errorHandler: (error) => app.log.debug({ error: describeError(error) }, 'wall socket error'),
    // A closing handshake would let one unresponsive client delay the shutdown.
    async preClose() {
      clearInterval(heartbeatTimer);
      for (const socket of app.websocketServer.clients) socket.terminate();
      await hub.listener.close();
    },
  });

  app.register((scope, _options, done) => {
    scope.get(WALL_SOCKET_PATH, { websocket: true }, (socket, { params }) => {
      const timer = setTimeout(() => socket.close(CLOSE_CODES.timeout), AUTHENTICATION_TIMEOUT_MS);
      socket.on('close', () => clearTimeout(timer));
      socket.once('message', (message: Buffer) => {
        clearTimeout(timer);
        socket.on('message', () => socket.close(CLOSE_CODES.unreadable));
        void handleFirstMessage(socket, params, message);
      });
    });
    done();
  });
}
