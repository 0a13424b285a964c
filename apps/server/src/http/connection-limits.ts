import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '@diario/core/api/errors';
import { MINUTE_MS } from '@diario/core/rules/clock';
import type { ConnectionError, FastifyInstance } from 'fastify';
import { createUnreadableError } from './errors';

export const JSON_BODY_TIMEOUT_MS = 30_000;
export const DOWNLOAD_STALL_TIMEOUT_MS = 5 * MINUTE_MS;
export const MAX_PARALLEL_UPLOADS = 32;
const UPLOAD_RETRY_AFTER_SEC = 10;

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

/** Bounds the temporary files that one account can hold open on this server. */
export class UploadLimiter {
  private readonly countsByUserId = new Map<string, number>();

  async runUpload<Result>(userId: string, upload: () => Promise<Result>): Promise<Result> {
    try {
      if (this.addToCount(userId, 1) > MAX_PARALLEL_UPLOADS) {
        const message = 'Há muitos envios em andamento. Aguarde algum terminar.';
        throw new ApiError(429, { code: 'rate_limited', message }, UPLOAD_RETRY_AFTER_SEC);
      }
      return await upload();
    } finally {
      this.addToCount(userId, -1);
    }
  }

  private addToCount(userId: string, increment: number): number {
    const count = (this.countsByUserId.get(userId) ?? 0) + increment;
    if (count === 0) this.countsByUserId.delete(userId);
    else this.countsByUserId.set(userId, count);
    return count;
  }
}
