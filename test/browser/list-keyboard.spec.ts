import { addRosterEntry } from '../support/attendance';
import { getButton } from '../support/page-controls';
import { expect, test } from './panel-fixtures';

// More than twice the rows that a list mounts, so that every cell is recycled.
const ROSTER_NAMES = Array.from({ length: 40 }, (_, index) => `Bruno ${index + 10}`);
const ROW_NAMES = ['Ana Costa', ...ROSTER_NAMES];

/** Focuses the first of `names`, and checks that each press of `key` focuses the next. */
async function traverseRows(page, [firstName, ...names], key) {
  await page.getByRole('checkbox', { name: firstName }).focus();
  for (const name of names) {
    const row = page.getByRole('checkbox', { name });
    await row.waitFor();
    await page.keyboard.press(key);
    await expect(row).toBeFocused();
  }
}

let page;

test.beforeEach(async ({ academy, openPath }) => {
  await Promise.all(ROSTER_NAMES.map((name) => addRosterEntry(academy, name)));
  page = await openPath('/painel/chamada');
});

test('Tab visits every row of a long list, and then leaves it', async () => {
  await traverseRows(page, ROW_NAMES, 'Tab');

  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Técnica da aula')).toBeFocused();
});

test('Shift+Tab returns through every row of a long list', async () => {
  await traverseRows(page, ROW_NAMES, 'Tab');

  await traverseRows(page, ROW_NAMES.toReversed(), 'Shift+Tab');
});
