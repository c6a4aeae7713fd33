export const MAX_WORD_COUNT = 2000;
export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;

export const WORD_COUNT_LIMIT_MESSAGE = 'A collection file can hold up to 2,000 words';
export const FILE_SIZE_LIMIT_MESSAGE = 'A collection file can be up to 50 MB';

// Lengths are counted in code points, after normalisation.
export const MAX_THAI_LENGTH = 60;
export const MAX_ROMANIZATION_LENGTH = 300;
export const MAX_MEANING_LENGTH = 200;
export const MAX_COLLECTION_NAME_LENGTH = 100;
