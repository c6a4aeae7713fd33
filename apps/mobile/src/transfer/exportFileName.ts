import { COLLECTION_FILE_EXTENSION } from '@akson/collection-format';

const DEFAULT_STEM = 'collection';
/** File systems allow 255 bytes in a name, and a Thai character takes three. */
const MAX_STEM_LENGTH = 60;
/** ASCII letters and digits, accented Latin letters and Thai. */
const SAFE_CHARACTER_RUN = /[A-Za-z0-9\u00C0-\u024F\u0E00-\u0E7F]+/g;

/** A collection's name may come from a file, so only known safe characters reach the path. */
export function toExportFileName(collectionName: string): string {
  const stem = collectionName.match(SAFE_CHARACTER_RUN)?.join('-') ?? DEFAULT_STEM;
  return stem.slice(0, MAX_STEM_LENGTH) + COLLECTION_FILE_EXTENSION;
}
