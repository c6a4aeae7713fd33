import { romanizeWord } from './analyzeWord';
import { IRREGULAR_WORDS } from './irregularWords';

const ENTRIES = Object.entries(IRREGULAR_WORDS);

test('the table has at most 100 entries', () => {
  expect(ENTRIES.length).toBeLessThanOrEqual(100);
});

test('every word is read as listed', () => {
  const words = ENTRIES.filter(([entry]) => !entry.endsWith('-'));
  expect(words.map(([word]) => [word, romanizeWord(word)])).toEqual(words);
});

test('every combining form is read as listed before another syllable', () => {
  const forms = ENTRIES.filter(([entry]) => entry.endsWith('-'));
  expect(forms.map(([form]) => romanizeWord(form.replace('-', 'ภาพ')))).toEqual(
    forms.map(([, romanization]) => `${romanization}-pâap`),
  );
});
