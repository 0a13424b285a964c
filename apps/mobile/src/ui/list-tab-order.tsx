import type { KeyboardEvent } from 'react';
import { View, type ViewProps } from 'react-native';

function IndexedCell({ index, ...props }: ViewProps & { index: number }) {
  return <View {...props} {...{ dataSet: { itemIndex: index } }} />;
}

/** Undefined for a control in the header or the footer. */
function getItemIndex(control: HTMLElement): string | undefined {
  return control.closest<HTMLElement>('[data-item-index]')?.dataset.itemIndex;
}

function listControls(list: HTMLElement): HTMLElement[] {
  const descendants = Array.from(list.querySelectorAll<HTMLElement>(':not(:disabled)'));
  return [list, ...descendants].filter(({ tabIndex }) => tabIndex >= 0);
}

/** The controls of the header and the footer keep their indexes. */
function sortByItemIndex(controls: HTMLElement[]): HTMLElement[] {
  const itemControls = controls
    .filter(getItemIndex)
    .sort((first, second) => Number(getItemIndex(first)) - Number(getItemIndex(second)));
  return controls.map((control) => (getItemIndex(control) && itemControls.shift()) || control);
}

function handleTabKey(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== 'Tab') return;
  const focusedControl = event.target as HTMLElement;
  const controls = listControls(event.currentTarget);
  if (!controls.includes(focusedControl)) return;

  const findNextControl = (order: HTMLElement[]) =>
    order[order.indexOf(focusedControl) + (event.shiftKey ? -1 : 1)];
  const nextControl = findNextControl(sortByItemIndex(controls));
  if (nextControl === findNextControl(controls)) return;
  if (nextControl) {
    event.preventDefault();
    nextControl.focus();
  } else {
    // The key's default action then moves the focus out of the list.
    controls.at(-1)?.focus({ preventScroll: true });
  }
}

/**
 * FlashList props that make a browser's Tab key follow the items. Recycled cells keep their order in
 * the document, so it would otherwise leave the list after about one screen.
 */
export const TAB_ORDER_PROPS = {
  CellRendererComponent: IndexedCell,
  onKeyDownCapture: handleTabKey,
};
