import path from 'node:path';

/** The directory that holds the catalogue's `collections/` and `audio/`. */
export const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
