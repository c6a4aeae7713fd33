import { scoreOneSyllableTones, scoreWholeWords, type DictionaryEntry } from './scoreRomanization';

const ENTRIES: DictionaryEntry[] = [
  ['เขา', ['káo', 'kǎo']],
  ['ตลาด', ['dtà-làat']],
  ['หอย', ['hɔ̌i']],
  ['ไหม', ['mái']],
  ['๑', ['nʉ̀ng']],
];

test('a whole word counts if it equals any variant, and an unread word is wrong', () => {
  expect(scoreWholeWords(ENTRIES)).toEqual({ correctCount: 2, totalCount: 5 });
});

test('the tone score ignores vowel length and words of several syllables', () => {
  expect(scoreOneSyllableTones(ENTRIES)).toEqual({ correctCount: 2, totalCount: 4 });
});
