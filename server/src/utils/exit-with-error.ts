/** Ends an entry point with the error's message alone, since a stack hides a configuration error. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
