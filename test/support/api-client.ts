/** Plain HTTP, as an outside client would send it. Each method resolves with `{ status, body, headers }`. */
export function createApiClient(serverUrl, token?) {
  async function request(method, path, body?, headers = {}) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json(), headers: response.headers };
  }

  return {
    request,
    get: (path) => request('GET', path),
    post: (path, body?, headers?) => request('POST', path, body, headers),
    put: (path, body, headers?) => request('PUT', path, body, headers),
    patch: (path, body, headers?) => request('PATCH', path, body, headers),
    delete: (path, headers?) => request('DELETE', path, undefined, headers),
  };
}

/** For setup steps: resolves with the body, and throws on a refusal. */
export async function requireSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300)
    throw new Error(`Setup request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The first page of a pull, which holds the whole of a small diary. */
export async function pullRows(user) {
  return (await requireSuccess(user.get('/sync'))).rows;
}
