import uniqBy from 'lodash/uniqBy';
import { readCollections } from '../../apps/catalogue/src/readCollections';
import { SOURCE_DIRECTORY } from '../../apps/catalogue/src/sourceDirectory';
import commonWords from '../../apps/mobile/src/data/commonWords.json';

export interface WordEntry {
  thai: string;
  romanization: string;
  meaning: string;
}

/** Returns the common words and then the catalogue's, with identical entries counted once. */
export function readAllWords(): WordEntry[] {
  const topicWords = readCollections(SOURCE_DIRECTORY).flatMap(collection => collection.words);
  return uniqBy<WordEntry>([...commonWords, ...topicWords], word =>
    [word.thai, word.romanization, word.meaning].join('\t'),
  );
}
