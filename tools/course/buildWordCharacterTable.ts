import { CHARACTERS } from '../../apps/mobile/src/data/characters';
import { listWordCharacters, type RomanizedWord } from './wordCharacters';

interface WordCharacterTable {
  wordCount: number;
  wordIndicesByCharacterId: Record<string, number[]>;
}

/** Builds an inverted index from each character id to the indices of the `words` that contain it. */
export function buildWordCharacterTable(words: readonly RomanizedWord[]): WordCharacterTable {
  const wordIndicesByCharacterId = Object.fromEntries<number[]>(
    CHARACTERS.map(({ id }) => [id, []]),
  );
  words.forEach((word, wordIndex) => {
    for (const { id } of listWordCharacters(word)) {
      wordIndicesByCharacterId[id].push(wordIndex);
    }
  });
  return { wordCount: words.length, wordIndicesByCharacterId };
}
