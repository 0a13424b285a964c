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
