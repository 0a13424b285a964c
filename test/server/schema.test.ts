import { expect, test } from 'vitest';
import { setUpServer } from '../support/server-fixture';

const server = await setUpServer();

test('every foreign key is the first column of an index, so no cascade scans a table', async () => {
  const { rows: unindexedKeys } = await server.services.pool.query(`
    select conname from pg_constraint
    where contype = 'f'
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);

  expect(unindexedKeys).toEqual([]);
});
