import { createRuleError } from '@diario/core/api/errors';
import { formatFileSize, MEGABYTE } from '@diario/core/rules/media-text';
import type { Services } from '../../services';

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
