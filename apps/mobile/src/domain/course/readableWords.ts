import range from 'lodash/range';
import wordCharacters from '../../data/course/wordCharacters.json';

/**
 * Returns the ascending indices into commonWords.json of the words whose written grid characters
 * are all in `knownCharacterIds`. A compound vowel counts as one character. Signs and unwritten
 * vowels are ignored.
 */
export function listReadableWordIndices(knownCharacterIds: ReadonlySet<string>): number[] {
  const isReadable = new Array<boolean>(wordCharacters.wordCount).fill(true);
  for (const [characterId, wordIndices] of Object.entries(
    wordCharacters.wordIndicesByCharacterId,
  )) {
    if (!knownCharacterIds.has(characterId)) {
      for (const wordIndex of wordIndices) {
        isReadable[wordIndex] = false;
      }
    }
  }
  return range(wordCharacters.wordCount).filter(wordIndex => isReadable[wordIndex]);
}

/** Returns the ascending indices of the words that are written with the character. */
export function listWordIndicesWithCharacter(characterId: string): number[] {
  const wordIndicesByCharacterId: Record<string, number[]> =
    wordCharacters.wordIndicesByCharacterId;
  return wordIndicesByCharacterId[characterId] ?? [];
}
