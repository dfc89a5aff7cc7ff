/** Ends a command that fails with one line and a failing exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  });
}
