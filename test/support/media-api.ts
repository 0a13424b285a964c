import { pullRows, requireSuccess } from './api-client';
import { buildTechniqueInput } from './inputs';

/** `PUT /media` as an outside client sends it. */
export async function uploadMedia(serverUrl, user, techniqueId, kind, bytes, options = {}) {
  const { id = crypto.randomUUID(), createdAt, headers } = options;
  const query = createdAt ? `?createdAt=${createdAt}` : '';
  const response = await fetch(`${serverUrl}/media/${techniqueId}/${id}${query}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${user.token}`, kind, sizeBytes: bytes.length, ...headers },
    body: bytes,
  });
  return { id, status: response.status, body: await response.json() };
}

export function downloadMedia(serverUrl, user, path, headers = {}) {
  return fetch(`${serverUrl}/media?${new URLSearchParams({ path })}`, {
    headers: { authorization: `Bearer ${user.token}`, ...headers },
  });
}

/** A new account with one technique. */
export async function createTechniqueOwner(server) {
  const user = await server.createUser();
  const { id: techniqueId } = await requireSuccess(user.post('/techniques', buildTechniqueInput()));
  return {
    ...user,
    techniqueId,
    upload: (kind, bytes, options?) =>
      uploadMedia(server.url, user, techniqueId, kind, bytes, options),
    download: (path, headers?) => downloadMedia(server.url, user, path, headers),
    listMedia: async () => (await pullRows(user)).media,
  };
}
