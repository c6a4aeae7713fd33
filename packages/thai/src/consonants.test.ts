import { getConsonantClass, getFinalSound, getInitialSound } from './consonants';

const THAI_BLOCK = Array.from({ length: 128 }, (_, offset) => String.fromCharCode(0x0e00 + offset));

test.each([
  ['mid', 9],
  ['high', 11],
  ['low', 24],
])('the %s class has %i letters', (consonantClass, count) => {
  expect(THAI_BLOCK.filter(letter => getConsonantClass(letter) === consonantClass)).toHaveLength(
    count,
  );
});

test('all 44 consonants have an initial sound', () => {
  expect(THAI_BLOCK.filter(letter => getInitialSound(letter) !== null)).toHaveLength(44);
});

test.each([
  ['ก', 'g', 'k'],
  ['ญ', 'y', 'n'],
  ['ส', 's', 't'],
  ['ว', 'w', 'o'],
  ['อ', '', null],
  ['ฤ', null, null],
])('%s starts a syllable with %j and ends one with %j', (letter, initialSound, finalSound) => {
  expect([getInitialSound(letter), getFinalSound(letter)]).toEqual([initialSound, finalSound]);
});
