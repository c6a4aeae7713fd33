import { formatClipName } from './formatClipName';

it.each([
  ['sà-wàt-dii kráp', 'sa1-wat1-dii0-krap3.m4a'],
  ['kɔ̀ɔp-kun', 'kaawp1-kun0.m4a'],
  ['pʉ̂ʉan', 'puuean2.m4a'],
  ['kɛ̌ng', 'kaeng4.m4a'],
  ['ləəi', 'looei0.m4a'],
  ['hǐu', 'hiu4.m4a'],
])('names the clip of %s %s', (romanization, expected) => {
  expect(formatClipName(romanization)).toBe(expected);
});

it('gives every vowel a different ASCII name', () => {
  const vowels = [
    ...'a aa i ii ʉ ʉʉ u uu e ee ɛ ɛɛ o oo ɔ ɔɔ ə əə ia iia ʉa ʉʉa ua uua'.split(' '),
    ...'ai aai ao aao iu ui eo eeo ɛo ɛɛo ooi ɔi ɔɔi əəi iao ʉai uai'.split(' '),
  ];

  const clipNames = vowels.map(formatClipName);

  expect(new Set(clipNames).size).toBe(41);
  expect(clipNames.join('')).toMatch(/^[a-z0-9.]+$/);
});

it.each([
  ['sawasdee', 'Invalid syllable "sawasdee" in romanization "sawasdee"'],
  ['dii ../a', 'Invalid syllable "../a" in romanization "dii ../a"'],
  ['', 'Invalid syllable "" in romanization ""'],
])('rejects "%s"', (romanization, message) => {
  expect(() => formatClipName(romanization)).toThrow(message);
});
