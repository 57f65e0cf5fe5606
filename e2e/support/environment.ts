type StackVariable = 'E2E_DATABASE_URL' | 'E2E_DIRECTORY' | 'E2E_PREVIEW_URL' | 'SERVER_URL';

/** Reads a value that the global set-up passed to the workers. */
export function getStackVariable(name: StackVariable): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set: run the tests with e2e/playwright.config.ts`);
  }
  return value;
}
