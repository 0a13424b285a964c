/** Calls `compute` once for each input, which must be immutable, as diary rows and tables are. */
export function memoizeByIdentity<Input extends object, Result extends object | string>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
