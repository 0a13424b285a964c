import { createRuleError } from '@diario/core/api/errors';
import { validateMediaCount } from '@diario/core/rules/media-limits';
import { formatFileSize, MEGABYTE } from '@diario/core/rules/media-text';
import type { Services } from '../../services';
import type { MediaKey } from './storage-paths';

/** Holds only while the caller has the lock on the diary of `userId`. */
export async function validateQuota(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  userId: string,
  addedBytes: number,
): Promise<void> {
  const { usedBytes } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('usedBytes'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const quotaBytes = settings.MEDIA_QUOTA_MB * MEGABYTE;
  if ((usedBytes ?? 0) + addedBytes <= quotaBytes) return;
  throw createRuleError(
    'quota_exceeded',
    `Não há espaço para essa mídia: cada conta guarda até ${formatFileSize(quotaBytes)}. É preciso excluir mídias antigas.`,
  );
}

/** Checks the technique's media limit and its owner's quota. */
export async function validateCapacity(
  services: Pick<Services, 'db' | 'settings'>,
  { userId, techniqueId }: Omit<MediaKey, 'id'>,
  addedBytes: number,
  addedCount = 1,
): Promise<void> {
  const siblings = await services.db
    .selectFrom('media')
    .select('id')
    .where('techniqueId', '=', techniqueId)
    .execute();
  validateMediaCount(siblings.length + addedCount);
  await validateQuota(services, userId, addedBytes);
}
