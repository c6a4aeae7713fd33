import { readFileSync } from 'node:fs';

/** Reads the data rows of the tab-separated file at `path`, whose header must be `columnNames`. */
export function readTsvRows(path: string, columnNames: readonly string[]): string[][] {
  const [header, ...lines] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  if (header !== columnNames.join('\t')) {
    throw new Error(`${path} must have the tab-separated columns ${columnNames.join(', ')}`);
  }
  return lines.map(line => line.split('\t'));
}
