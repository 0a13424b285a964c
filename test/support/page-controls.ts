export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}
