import { expect, onTestFinished } from 'vitest';

/** Blocks every write to the diary of `user` until `releaseLock` is called. */
export async function holdDiaryLock(server, user) {
  const { pool } = server.services;
  const client = await pool.connect();
  onTestFinished(() => client.release());
  await client.query('begin');
  await client.query('select from diaries where "userId" = $1 for update', [user.id]);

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
