/** Runs a script's main function, and reports a failure in one line instead of a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(String(error));
    process.exit(1);
  });
}
