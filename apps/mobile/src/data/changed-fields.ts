/** The fields of `edited` that differ from `original`, so that edits from two devices merge. */
export function pickChangedFields<Values extends object>(
  original: NoInfer<Partial<Values>>,
  edited: Values,
): Partial<Values> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) =>
      JSON.stringify(value ?? null) !== JSON.stringify(original[name as keyof Values] ?? null),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
