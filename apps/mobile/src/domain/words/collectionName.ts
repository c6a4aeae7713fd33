import { MAX_COLLECTION_NAME_LENGTH, toComparisonKey } from '@akson/collection-format';

/** Returns `name`, or "name (2)", "name (3)" and so on if it is taken, within the length limit. */
export function createUniqueName(name: string, takenNames: string[]): string {
  const takenKeys = new Set(takenNames.map(toComparisonKey));
  let candidate = name;
  for (let copyNumber = 2; takenKeys.has(toComparisonKey(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const stem = Array.from(name).slice(0, MAX_COLLECTION_NAME_LENGTH - suffix.length);
    candidate = stem.join('') + suffix;
  }
  return candidate;
}
