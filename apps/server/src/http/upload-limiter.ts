import { ApiError } from '@diario/core/api/errors';

/** Bounds the temporary files that one account can hold, which its quota does not count. */
export const MAX_UPLOADS_PER_USER = 32;
const RETRY_AFTER_SEC = 60;

/** The returned function runs `upload`, or throws a 429 when the user has too many in progress. */
export function createUploadLimiter() {
  const uploadCounts = new Map<string, number>();
  const getCount = (userId: string) => uploadCounts.get(userId) ?? 0;

  return async function runUpload<Result>(userId: string, upload: () => Promise<Result>) {
    if (getCount(userId) >= MAX_UPLOADS_PER_USER) {
      const message = 'Há envios demais em andamento. Aguarde e tente de novo.';
      throw new ApiError(429, { code: 'rate_limited', message }, RETRY_AFTER_SEC);
    }
    uploadCounts.set(userId, getCount(userId) + 1);
    try {
      return await upload();
    } finally {
      uploadCounts.set(userId, getCount(userId) - 1);
      if (getCount(userId) === 0) uploadCounts.delete(userId);
    }
  };
}
