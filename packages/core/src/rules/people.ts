const nameCollator = new Intl.Collator('pt-BR');

export function sortByDisplayName<Item extends { displayName: string }>(
  people: readonly Item[],
): Item[] {
  return [...people].sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName),
  );
}
