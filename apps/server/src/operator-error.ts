/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Runs an entry point and turns an `OperatorError` into its message and exit code 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
