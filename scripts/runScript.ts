/** Ends a failed script with its message, not a stack trace. */
export function runScript(steps: () => Promise<unknown>): void {
  steps().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
