import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

const PREFLIGHT_MAX_AGE_SEC = 7_200;

export function registerSecurityHeaders(app: FastifyInstance, { PUBLIC_URL }: Settings): void {
  const { origin, protocol } = new URL(PUBLIC_URL);

  // @fastify/helmet would parse these options again on every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web injects its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Google's popup returns to this origin, where any policy would sever its `window.opener`.
    crossOriginOpenerPolicy: false,
    // The page may be on another port than the media that it shows.
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: protocol === 'https:' && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });

  // With no `allowedHeaders`, the headers that `origin` requests are allowed.
  void app.register(cors, {
    origin: [origin],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition', 'content-range'],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
    strictPreflight: false,
  });
}
