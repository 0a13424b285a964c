import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { buildRequest } from '@diario/core/api/http-client';
import { createSignature } from '@diario/server/features/media/signed-address';
import * as academyCases from '../academy-cases';
import * as diaryCases from '../diary-cases';
import * as wallCases from '../wall-cases';

const REPLY_TIMEOUT_MS = 10_000;
const CASE_LISTS = Object.values({ ...diaryCases, ...academyCases, ...wallCases });

/**
 * The table of cases for `fixture`, and functions that send them. A row of the table is `[route id,
 * outcome by actor, valid input, { file, headers, signedPath }]`.
 */
export function createCaseClient(server, fixture) {
  const cases = CASE_LISTS.flatMap((listCases) => listCases(fixture)).map(
    ([routeId, outcomes, input = {}, options]) => ({
      routeId,
      route: server.routes.get(routeId),
      outcomes,
      input,
      ...options,
    }),
  );

  /** Signs without asking the server, as if `actor` had been given the address earlier. */
  function signPath({ token }, path) {
    if (!token) return 'forged';
    const signInId = server.services.tokens.verifyToken(token, server.clock.now());
    return createSignature(server.services, signInId, path);
  }

  function buildCaseRequest({ route, input, file, headers, signedPath }, actorName) {
    const actor = fixture.actors[actorName];
    const signature = signedPath && signPath(actor, signedPath);
    const { method, path, body } = buildRequest(route, { ...input, signature });
    return {
      method,
      path,
      body: file ?? body,
      headers: {
        ...(actor.token && !signature && { authorization: `Bearer ${actor.token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
    };
  }

  /** Unlike `fetch`, it sends `path` as it is. */
  async function sendRequest({ body = '', headers, ...target }, timeoutMs = REPLY_TIMEOUT_MS) {
    const outgoing = request(server.url, {
      ...target,
      headers: { ...headers, 'content-length': Buffer.byteLength(body) },
      timeout: timeoutMs,
    });
    outgoing.on('timeout', () => outgoing.destroy(new Error(`No reply in ${timeoutMs} ms`)));
    const [response] = await once(outgoing.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  return { cases, buildCaseRequest, sendRequest };
}
