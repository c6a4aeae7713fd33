/** Prints the result of one check, and sets a failing exit code when `errors` is not empty. */
export function reportErrors(checkName: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) {
    console.log(`  ${error}`);
    process.exitCode = 1;
  }
}
