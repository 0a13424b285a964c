import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

/** Clicks the buttons one after another. */
export async function clickButtons(page, ...names) {
  for (const name of names) await clickButton(page, name);
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Drags a finger down a phone's screen. Playwright's own touchscreen can only tap. */
export async function pullDown(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', { x: 195, y: 300 });
  for (const y of [350, 400, 450, 500]) await dispatchTouch('touchMove', { x: 195, y });
  await dispatchTouch('touchEnd');
}

/** `page.goBack` would wait for the navigation that the app cancels. */
export async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

/** Scrolls the list that holds `locator` until that element has left the viewport. */
export async function scrollPast(locator) {
  await locator.hover();
  // Retried, since `mouse.wheel` does not wait until the list can scroll.
  await expect(async () => {
    await locator.page().mouse.wheel(0, 2_000);
    await expect(locator).not.toBeInViewport({ timeout: 1000 });
  }).toPass();
}
