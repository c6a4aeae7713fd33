import { analyzeWord } from '@akson/thai';
import commonWords from '../../apps/mobile/src/data/commonWords.json';

const MINIMUM_EXPLAINED_SHARE = 0.99;

const readings = commonWords.map(word => analyzeWord(word.thai, word.romanization));

test('at least 99% of the common words are explained by their own romanization', () => {
  const explainedCount = readings.filter(reading => reading?.basis === 'checked').length;
  expect(explainedCount / commonWords.length).toBeGreaterThanOrEqual(MINIMUM_EXPLAINED_SHARE);
});

test('the explanation of each common word gives every letter a role', () => {
  const incompleteWords = commonWords.filter(({ thai }, index) => {
    const explainedLetters = (readings[index]?.syllables ?? [])
      .flatMap(({ initial, vowel, toneMark, final, silentLetters }) => [
        initial.letters,
        vowel.form,
        toneMark,
        final?.letter,
        silentLetters,
      ])
      .join('');
    return [...thai.replace(/[ ๆฯ]/g, '')].some(letter => !explainedLetters.includes(letter));
  });
  expect(incompleteWords).toEqual([]);
});
