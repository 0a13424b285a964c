import { expect, onTestFinished } from 'vitest';

/** Holds the row locks that `lockQuery` takes until `releaseLock` is called. */
export async function holdRowLock(server, lockQuery, parameters) {
  const { pool } = server.services;
  const client = await pool.connect();
  onTestFinished(() => client.release());
  await client.query('begin');
  await client.query(lockQuery, parameters);

  async function countBlockedWrites() {
    const { rowCount } = await pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    waitForBlockedWrites: (count) => expect.poll(countBlockedWrites).toBe(count),
    releaseLock: () => client.query('commit'),
  };
}

/** Blocks every write to the diary of `user`. */
export function holdDiaryLock(server, user) {
  return holdRowLock(server, 'select from diaries where "userId" = $1 for update', [user.id]);
}
