import { existsSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { createNotFoundError } from '@diario/core/api/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** In the web build: the first URL segment of each of the app's routes. */
export const ROUTE_SEGMENTS_FILE_NAME = 'route-segments.json';

/** Empty when the web app has not been built. */
function readRouteSegments(webDirectory: string): string[] {
  const filePath = join(webDirectory, ROUTE_SEGMENTS_FILE_NAME);
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as string[]) : [];
}

/** Link previews and uptime monitors request the app's paths without asking for HTML. */
function isNavigation({ method, url, headers }: FastifyRequest, routeSegments: string[]): boolean {
  if (!['GET', 'HEAD'].includes(method)) return false;
  const [, firstSegment = ''] = url.split(/[/?]/);
  return routeSegments.includes(firstSegment) || (headers.accept ?? '').includes('text/html');
}

function getCacheControl(filePath: string, webDirectory: string): string {
  const [topDirectory = ''] = relative(webDirectory, filePath).split(sep);
  return HASHED_DIRECTORIES.includes(topDirectory)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

/** Answers what no API route does: files in `webDirectory`, the app's paths, or a JSON 404. */
export function registerWebApp(app: FastifyInstance, webDirectory?: string): void {
  // Encapsulated, so that the media routes can configure `sendFile` separately.
  void app.register(async (scope) => {
    if (webDirectory) {
      // @fastify/static picks a precompressed file without telling shared caches what it varies by.
      scope.addHook('onRequest', (_request, reply, done) => {
        reply.header('vary', 'Origin, Accept-Encoding');
        done();
      });
      await scope.register(fastifyStatic, {
        root: webDirectory,
        wildcard: false,
        globIgnore: ['**/*.{br,gz,map}'],
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, filePath) {
          response.setHeader('cache-control', getCacheControl(filePath, webDirectory));
        },
      });
    }
    const routeSegments = webDirectory ? readRouteSegments(webDirectory) : [];
    scope.setNotFoundHandler((request, reply) => {
      if (webDirectory && isNavigation(request, routeSegments)) return reply.sendFile('index.html');
      throw createNotFoundError('Esse endereço não existe.');
    });
  });
}
