export function hasMajority<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => unknown,
): boolean {
  return items.filter(isMatch).length > items.length / 2;
}
