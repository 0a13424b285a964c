import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyInstance } from 'fastify';
import { createUnreadableError } from './errors';

export const JSON_BODY_TIMEOUT_MS = 30_000;

declare module 'fastify' {
  interface FastifyContextConfig {
    hasFileBody?: boolean;
  }
}

/** Node's `requestTimeout` would also end uploads, which may last for as long as they progress. */
export function registerBodyTimeout(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const { method, raw } = request;
    if (method === 'GET' || request.routeOptions.config.hasFileBody) return done();

    const timer = setTimeout(() => {
      if (!raw.complete) raw.destroy();
    }, JSON_BODY_TIMEOUT_MS).unref();
    raw.once('close', () => clearTimeout(timer));
    done();
  });
}

/** Answers a request that Node cannot parse. Fastify's own reply is in another format. */
export function handleClientError({ code }: ConnectionError, socket: Socket): void {
  if (socket.writable && code?.startsWith('HPE_')) {
    const status = code === 'HPE_HEADER_OVERFLOW' ? 431 : 400;
    const body = JSON.stringify(createUnreadableError().toBody());
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'connection: close',
      'content-type: application/json; charset=utf-8',
      `content-length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
