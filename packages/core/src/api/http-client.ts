import type { CallOptions, DataClient, RouteReference } from './data-client';
import { ApiError, OfflineError, type ErrorBody } from './errors';
import { hasJsonBody, parseRouteId, type Route } from './route';

const DEFAULT_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  serverUrl: string;
  getToken: () => string | null;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/** Splits `input` into the path, the query and the JSON body of a request. */
export function buildRequest(route: Pick<Route, 'id' | 'hasFileBody'>, input: object) {
  const { method, path: pathTemplate } = parseRouteId(route.id);
  const fields = new Map<string, unknown>(Object.entries(input));
  const path = pathTemplate.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  if (hasJsonBody(route)) return { method, path, body: JSON.stringify(Object.fromEntries(fields)) };

  const queryEntries = [...fields]
    .filter(([, value]) => value !== undefined && value !== null)
    // An array repeats its parameter.
    .flatMap(([name, value]) =>
      [value].flat().map((item): [string, string] => [name, String(item)]),
    );
  const query = new URLSearchParams(queryEntries).toString();
  return { method, path: query ? `${path}?${query}` : path, body: undefined };
}

function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = (body ?? {}) as Partial<ErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}

/** A reply that is not in the server's format came from a captive portal or a proxy: offline. */
export function parseReply(status: number, text: string, retryAfter?: string | null): unknown {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch (cause) {
    throw new OfflineError({ cause });
  }
  if (status >= 200 && status < 300) return body;
  if (!isErrorBody(body)) throw new OfflineError();
  throw new ApiError(status, body, Number(retryAfter) || undefined);
}

export function createHttpClient({ serverUrl, getToken, fetch }: HttpClientOptions): DataClient {
  async function fetchText(path: string, init: RequestInit, timeoutMs: number) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(serverUrl + path, { ...init, signal: controller.signal });
      return { response, text: await response.text() };
    } catch (cause) {
      throw new OfflineError({ cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async call<Input extends object, Reply>(
      route: RouteReference<Input, Reply>,
      input: Input,
      { idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
    ) {
      const { method, path, body } = buildRequest(route, input);
      const token = getToken();
      const headers: Record<string, string> = { accept: 'application/json' };
      if (body) headers['content-type'] = 'application/json';
      if (token) headers.authorization = `Bearer ${token}`;
      if (idempotencyKey) headers['idempotency-key'] = idempotencyKey;

      const { response, text } = await fetchText(path, { method, headers, body }, timeoutMs);
      return parseReply(response.status, text, response.headers.get('retry-after')) as Reply;
    },
  };
}
