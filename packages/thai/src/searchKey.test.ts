import { toRomanizationSearchKey } from './searchKey';

function isMatch(query: string, romanization: string): boolean {
  return toRomanizationSearchKey(romanization).includes(toRomanizationSearchKey(query));
}

test.each([
  ['nam', 'náam'],
  ['naam', 'náam'],
  ['NÁAM', 'náam'],
  ['sawatdi', 'sà-wàt-dii'],
  ['sawatdee', 'sà-wàt-dii'],
  ['sawasdee', 'sà-wàt-dii'],
  ['aroy', 'à-rɔ̀i'],
  ['pad thai', 'pàt-tai'],
  ['sa wat dee khrap', 'sà-wàt-dii kráp'],
  ['khao', 'kâao'],
  ['phuean', 'pʉ̂ʉan'],
  ['puean', 'pʉ̂ʉan'],
  ['puan', 'pʉ̂ʉan'],
  ['gin', 'gin'],
  ['kin', 'gin'],
  ['dtalaat', 'dtà-làat'],
  ['talat', 'dtà-làat'],
  ['bplaa', 'bplaa'],
  ['pla', 'bplaa'],
  ['mae', 'mɛ̂ɛ'],
  ['me', 'mɛ̂ɛ'],
  ['khop khun', 'kɔ̀ɔp-kun'],
  ['chai', 'jai'],
  ['ngen', 'ngən'],
])('%s finds %s at every keystroke', (query, romanization) => {
  const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
  expect(prefixes.filter(prefix => !isMatch(prefix, romanization))).toEqual([]);
});

test.each([
  ['ahan', 'ráan-aa-hǎan'],
  ['ngoen', 'ngən'],
])('%s finds %s', (query, romanization) => {
  expect(isMatch(query, romanization)).toBe(true);
});

test.each([
  ['nom', 'náam'],
  ['pit', 'pèt'],
  ['dam', 'tam'],
  ['ban', 'pan'],
  ['%', 'náam'],
  ['n_m', 'náam'],
])('%s does not find %s', (query, romanization) => {
  expect(isMatch(query, romanization)).toBe(false);
});
