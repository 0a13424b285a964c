import { ApiError, createNotFoundError } from '@diario/core/api/errors';
import parseRange from 'range-parser';
import type { PublicContext } from '../../http/router';
import type { ByteRange } from './media-store';
import { getContentType } from './storage-paths';

const UNSATISFIABLE_RANGE = -1;

/** Undefined means the whole file, which HTTP allows for a malformed or multipart range. */
function readRange({ request, reply }: PublicContext, sizeBytes: number): ByteRange | undefined {
  const header = request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError(416, {
      code: 'invalid_range',
      message: 'Esse trecho não existe no arquivo.',
    });
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Sets the reply's status and headers for the file at `path`, and returns its body. */
export async function sendFile(context: PublicContext, path: string) {
  const { mediaStore, request, reply } = context;
  const file = await mediaStore.findFile(path);
  if (!file) throw createNotFoundError('O arquivo dessa mídia não está no servidor.');

  // "no-cache" lets a browser keep the file, but only for as long as each revalidation is allowed.
  const etag = `"${file.sizeBytes}-${file.modifiedAt.getTime()}"`;
  reply.headers({ etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' });
  if (request.headers['if-none-match'] === etag) {
    reply.code(304);
    return '';
  }

  const range = readRange(context, file.sizeBytes);
  const body = await mediaStore.openFile(path, range);
  reply.type(getContentType(path));
  reply.header('content-length', range ? range.end - range.start + 1 : file.sizeBytes);
  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  return body;
}
