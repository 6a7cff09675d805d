/** A reason not to start, worded as one sentence that says what to do. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
