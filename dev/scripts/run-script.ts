/** Prints the message of a failure and exits, which also closes the servers that have started. */
export async function runScript(script: () => Promise<void>): Promise<void> {
  try {
    await script();
  } catch (error) {
    // A refused connection to `localhost` is an AggregateError with an empty message.
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
}
