/** Runs an entry point. A failure is one plain message for the operator, and exit code 1. */
export function run(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
