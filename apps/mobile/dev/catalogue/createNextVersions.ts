import type { SourceCollection } from '../../../catalogue/src/readCollections';

/**
 * Increments each collection's version and replaces its last word with the first catalogue word
 * that it lacks. The added word comes from the catalogue so that it has a clip.
 */
export function createNextVersions(collections: SourceCollection[]): SourceCollection[] {
  const catalogueWords = collections.flatMap(collection => collection.words);
  return collections.map(collection => {
    const thaiTexts = new Set(collection.words.map(word => word.thai));
    const addedWords = catalogueWords.filter(word => !thaiTexts.has(word.thai)).slice(0, 1);
    return {
      ...collection,
      version: collection.version + 1,
      words: [...collection.words.slice(0, -1), ...addedWords],
    };
  });
}
