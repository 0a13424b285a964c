import { createNotFoundError } from '@diario/core/api/errors';
import { definePolicy } from './define-policy';

/** Grants the import, or undefined when it does not exist, so that undoing twice succeeds. */
export const allowImportOwner = definePolicy(async ({ id }: { id: string }, { db, caller }) => {
  const record = await db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
  if (record && record.userId !== caller.userId) throw createNotFoundError();
  return record;
});
