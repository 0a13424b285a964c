import { expect } from '@playwright/test';

async function listStoredRecords(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins
    .flatMap(({ indexedDB }) => indexedDB)
    .flatMap(({ stores }) => stores)
    .flatMap(({ records }) => records)
    .map(({ key, value }) => `${key} ${value}`);
}

/** Waits until IndexedDB has committed a record whose key, a space and value match `pattern`. */
export function waitForStoredRecord(page, pattern) {
  return expect.poll(() => listStoredRecords(page)).toContainEqual(expect.stringMatching(pattern));
}
