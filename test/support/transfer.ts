import { buffer } from 'node:stream/consumers';
import { ZipArchive } from 'archiver';
import yauzl from 'yauzl';

/** `POST /imports` as an outside client sends it. `query` is what `URLSearchParams` takes. */
export async function sendImport(serverUrl, user, file, query = {}, headers = {}) {
  const response = await fetch(`${serverUrl}/imports?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, ...headers },
    body: file,
  });
  return { status: response.status, body: await response.json() };
}

export function requestExport(serverUrl, user) {
  return fetch(`${serverUrl}/export`, { headers: { authorization: `Bearer ${user.token}` } });
}

export async function downloadExport(serverUrl, user) {
  const response = await requestExport(serverUrl, user);
  if (!response.ok) throw new Error(`GET /export failed with status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** The contents of each entry, by path. */
export async function unpackZip(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const files = {};
  for await (const entry of zip.eachEntry()) {
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return files;
}

export async function packZip(files, options?) {
  const archive = new ZipArchive(options);
  for (const [name, content] of Object.entries(files)) archive.append(content, { name });
  const [bytes] = await Promise.all([buffer(archive), archive.finalize()]);
  return bytes;
}
