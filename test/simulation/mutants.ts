import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const DIARY = 'packages/core/src/sync/diary.ts';
const SYNCHRONIZER = 'packages/core/src/sync/synchronizer.ts';
const TRANSACTION = 'apps/server/src/features/sync/diary-transaction.ts';
const PULL = 'apps/server/src/features/sync/pull.ts';

/** Each takes one safeguard out, by replacing text that occurs exactly once in the file at `path`. */
export const MUTANTS = [
  {
    name: 'idempotency-key',
    path: TRANSACTION,
    replacements: { 'rows.some((row) => !row.isRecorded)': 'false' },
  },
  {
    name: 'tombstones',
    path: 'apps/server/src/features/sync/locked-diary.ts',
    replacements: { 'from deleted`': 'from deleted where false`', 'Number(numAffectedRows)': '1' },
  },
  {
    // Versions are reserved before the transaction, as a sequence would give them.
    name: 'counter-lock',
    path: TRANSACTION,
    replacements: {
      'lockDiaries(db, options)': 'lockDiaries(db, { ...options, pool })',
      'if (otherUserIds.length > 0) {': `
        const reserved = await sql\`update diaries set version = version + 20
          where "userId" = any(\${userIds}) returning "userId", version - 19 as version, stamp
        \`.execute(options.pool);
        if (false) {`,
      'update diaries set version = version + 1, stamp = ${crypto.randomUUID().slice(-12)}':
        'select * from json_populate_recordset(null::diaries, ${JSON.stringify(reserved.rows)})',
      'returning "userId", version, stamp': '',
      'await lockedDiary.storeCounter()': 'continue',
    },
  },
  { name: 'snapshot', path: PULL, replacements: { 'repeatable read': 'read committed' } },
  {
    name: 'dequeue-on-listed-key',
    path: SYNCHRONIZER,
    replacements: { 'this.acknowledgedKeys.add(key)': 'await diary.removeWrite(key)' },
  },
  {
    name: 'durable-before-shown',
    path: DIARY,
    replacements: { 'await this.options.store.commit(': 'void this.options.store.commit(' },
  },
  {
    name: 'atomic-local-commit',
    path: DIARY,
    replacements: {
      'await this.options.store.commit(new Map(changes))':
        'for (const change of changes) await this.options.store.commit(new Map([change]))',
    },
  },
  {
    name: 'queue-order',
    path: SYNCHRONIZER,
    replacements: { 'of unsentWrites)': 'of unsentWrites.reverse())' },
  },
  {
    name: 'pull-before-later-writes',
    path: SYNCHRONIZER,
    replacements: { 'this.acknowledgedKeys.size > 0': 'false' },
  },
  {
    name: 'cancel-refused-key',
    path: SYNCHRONIZER,
    replacements: { 'await client.call(syncRoutes.cancelWrite, { key });': '' },
  },
  {
    name: 'keep-queue-at-sign-out',
    path: DIARY,
    replacements: { 'queue.filter((write) => !write.appliedAt)': '[]' },
  },
  {
    name: 'undo-window',
    path: SYNCHRONIZER,
    replacements: { 'getRemainingUndoMs(write, now) > 0': 'false' },
  },
  {
    // A tab reads the store only on a broadcast and before a sync cycle.
    name: 'tab-lock',
    path: DIARY,
    replacements: {
      'const { tabs } = this.options;': 'const tabs = undefined;',
      'this.runExclusive(() => undefined)': 'this.mutex.runExclusive(() => this.refreshView())',
    },
  },
  {
    name: 'merge-earlier-edits',
    path: 'packages/core/src/sync/queue.ts',
    replacements: { '!edits.has(write)': 'true' },
  },
  {
    name: 'rebuild-view',
    path: 'packages/core/src/sync/diary-view.ts',
    replacements: { 'write === queue[index]': 'index < queue.length' },
  },
  {
    name: 'preview-on-each-change',
    path: DIARY,
    replacements: { 'nextView.tables !== view.tables': 'nextView.replica !== view.replica' },
  },
  {
    name: 'clock-correction',
    path: 'packages/core/src/rules/check-in-limits.ts',
    replacements: { 'Math.min(recordedMs, now.getTime())': 'recordedMs' },
  },
];

export async function readMutatedSource({ name, path, replacements }) {
  let source = await readFile(join(ROOT_DIRECTORY, path), 'utf8');
  for (const [text, replacement] of Object.entries(replacements)) {
    const parts = source.split(text);
    if (parts.length !== 2) {
      throw new Error(`Mutant ${name}: "${text}" occurs ${parts.length - 1} times in ${path}`);
    }
    source = parts.join(replacement);
  }
  return source;
}
