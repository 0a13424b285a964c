import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { handleClientError, registerBodyTimeout } from './connection-limits';
import { sendError } from './errors';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

/** `TRUST_PROXY` is "true", "false", or the proxies' addresses separated by commas. */
function parseTrustProxy(value = 'false') {
  if (['false', '0'].includes(value)) return false;
  // Fastify's `true` would also trust the part of X-Forwarded-For that the client wrote.
  if (['true', '1'].includes(value)) return (_address: string, hop: number) => hop === 0;
  return value;
}

// Many clients send `Content-Type: application/json` on requests that have no body.
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null);
      else void parseJson(request, body, done);
    },
  );
}

export function createApp({ settings, logStream }: Services): FastifyInstance {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream },
    // Fastify would log each URL, whose query can hold search text or a signature.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: parseTrustProxy(settings.TRUST_PROXY),
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: handleClientError,
  });
  app.setErrorHandler(sendError);
  acceptEmptyJsonBody(app);
  registerBodyTimeout(app);
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'request',
    );
    done();
  });
  return app;
}
