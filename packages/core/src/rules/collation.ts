const collator = new Intl.Collator('pt-BR');

/** Alphabetical order in Portuguese, where "Álvaro" precedes "Ana". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
