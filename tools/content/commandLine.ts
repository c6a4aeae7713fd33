/** Returns the script's first argument. Without one, prints the usage of `command` and exits. */
export function readPathArgument(command: string): string {
  if (process.argv.length !== 3) {
    console.error(`Usage: npm run ${command} -- PATH`);
    process.exit(2);
  }
  return process.argv[2];
}

export function formatShare(count: number, totalCount: number): string {
  return `${count} of ${totalCount} (${((100 * count) / totalCount).toFixed(1)}%)`;
}

/** Prints `count / totalCount`, and sets a failing exit code if it is below `minimumShare`. */
export function enforceMinimumShare(
  label: string,
  count: number,
  totalCount: number,
  minimumShare: number,
): void {
  console.log(`${label}: ${formatShare(count, totalCount)}`);
  if (totalCount === 0 || count / totalCount < minimumShare) {
    console.error(`The share is below the minimum of ${100 * minimumShare}%`);
    process.exitCode = 1;
  }
}
