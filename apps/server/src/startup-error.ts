function listMessages(error: unknown): string[] {
  // Node reports a refused connection as one error for each of the host's addresses.
  if (error instanceof AggregateError) return error.errors.flatMap(listMessages);
  return error instanceof Error ? [error.message, ...listMessages(error.cause)] : [];
}

/** Prints the messages of `error` and its causes, with no stack trace, and ends the process. */
export function exitWithError(error: unknown): never {
  process.stderr.write(`${listMessages(error).join('\n  ')}\n`);
  process.exit(1);
}
