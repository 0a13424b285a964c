import { randomBytes } from 'node:crypto';
import { openChromiumStore, openSqliteStore, STORE_QUOTA_BYTES } from '../support/device-stores';
import { expect, test as base } from './fixtures';

const STORE_FIXTURES = {
  IndexedDB: async ({ page, server }, use) => use(await openChromiumStore(page, server.url)),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  SQLite: async ({}, use) => use(await openSqliteStore()),
};

function commitEntries(store, entries) {
  return store.commit(new Map(Object.entries(entries)));
}

async function loadEntries(store, prefix = '') {
  return Object.fromEntries(await store.load(prefix));
}

for (const [storeName, storeFixture] of Object.entries(STORE_FIXTURES)) {
  const test = base.extend({ store: storeFixture });

  test.describe(storeName, () => {
    test('load returns only the keys with the prefix', async ({ store }) => {
      await commitEntries(store, { a: '0', 'a/': '1', 'a/🥋': '2', 'A/x': '3', a0: '4' });

      expect(await loadEntries(store, 'a/')).toEqual({ 'a/': '1', 'a/🥋': '2' });
    });

    test('a prefix is not a pattern', async ({ store }) => {
      await commitEntries(store, { '%_/1': 'literal', 'ab/1': 'other' });

      expect(await loadEntries(store, '%_/')).toEqual({ '%_/1': 'literal' });
    });

    test('values are stored unchanged', async ({ store }) => {
      const entries = { empty: '', numeric: '007', text: `Finalização "d'arce" 🥋\n` };
      await commitEntries(store, entries);

      expect(await loadEntries(store)).toEqual(entries);
    });

    test('one commit inserts, replaces and deletes', async ({ store }) => {
      await commitEntries(store, { replaced: 'old', deleted: 'old' });
      await commitEntries(store, {
        inserted: 'new',
        replaced: 'new',
        deleted: null,
        missing: null,
      });

      expect(await loadEntries(store)).toEqual({ inserted: 'new', replaced: 'new' });
    });

    test('clear deletes only the keys with the prefix', async ({ store }) => {
      await commitEntries(store, { 'cache/1': '1', 'queue/1': '2' });
      await store.clear('cache/');

      expect(await loadEntries(store)).toEqual({ 'queue/1': '2' });
    });

    test('concurrent commits apply in call order', async ({ store }) => {
      await Promise.all(
        ['1', '2', '3'].map((value) => commitEntries(store, { a: value, b: value })),
      );

      expect(await loadEntries(store)).toEqual({ a: '3', b: '3' });
    });

    test('a commit that exceeds the quota applies none of its changes', async ({ store }) => {
      await commitEntries(store, { small: 'old' });
      const large = randomBytes(2 * STORE_QUOTA_BYTES).toString('base64');

      await expect(commitEntries(store, { small: 'new', large })).rejects.toThrow();

      expect(await loadEntries(store)).toEqual({ small: 'old' });
    });
  });
}
