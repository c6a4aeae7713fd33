import range from 'lodash/range';
import { CHARACTERS } from '../../data/characters';
import commonWords from '../../data/commonWords.json';
import { listReadableWordIndices } from './readableWords';

function listReadableWords(...characterIds: string[]): string[] {
  return listReadableWordIndices(new Set(characterIds)).map(index => commonWords[index].thai);
}

test('returns no index when no character is known', () => {
  expect(listReadableWordIndices(new Set())).toEqual([]);
});

test('returns every index in ascending order when all characters are known', () => {
  expect(listReadableWordIndices(new Set(CHARACTERS.map(({ id }) => id)))).toEqual(range(2000));
});

test('requires the tone mark of a word', () => {
  expect(listReadableWords('mo_ma', 'sara_aa')).toEqual(['มา']);
  expect(listReadableWords('mo_ma', 'sara_aa', 'mai_tho')).toEqual(['มา', 'ม้า']);
});

test('requires a compound vowel as a whole, not its parts', () => {
  expect(listReadableWords('ro_ruea', 'sara_ee', 'sara_aa')).not.toContain('เรา');
  expect(listReadableWords('ro_ruea', 'sara_ao')).toContain('เรา');
});

test('ignores signs', () => {
  expect(listReadableWords('wo_waen', 'no_nu')).toContain('วัน');
});

test('ignores unwritten vowels', () => {
  expect(listReadableWords('kho_khwai', 'no_nu')).toContain('คน');
});
