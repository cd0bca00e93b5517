/** Runs `main`. On failure it prints the error's message, without a stack trace, and exits with 1. */
export function runScript(main: () => Promise<unknown>): void {
  // `then` turns an error that `main` throws synchronously into a rejection.
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
