import { formatPronunciation, parsePronunciation, type Pronunciation } from './romanization';

const EXAMPLES: [string, Pronunciation][] = [
  ['à', { onset: '', nucleus: 'a', length: 'short', coda: '', tone: 'low' }],
  ['bplàao', { onset: 'bpl', nucleus: 'a', length: 'long', coda: 'o', tone: 'low' }],
  ['pʉ̂ʉan', { onset: 'p', nucleus: 'ʉa', length: 'long', coda: 'n', tone: 'falling' }],
  ['sǔai', { onset: 's', nucleus: 'ua', length: 'long', coda: 'i', tone: 'rising' }],
  ['níu', { onset: 'n', nucleus: 'i', length: 'short', coda: 'o', tone: 'high' }],
  ['nguu', { onset: 'ng', nucleus: 'u', length: 'long', coda: '', tone: 'mid' }],
];

test.each(EXAMPLES)('parses %s', (syllable, pronunciation) => {
  expect(parsePronunciation(syllable)).toEqual(pronunciation);
});

test.each(EXAMPLES)('formats %s', (syllable, pronunciation) => {
  expect(formatPronunciation(pronunciation)).toBe(syllable);
});

test.each(['', 'khao', 'sà-wàt', 'ng', 'nām'])('does not parse %j', syllable => {
  expect(parsePronunciation(syllable)).toBeNull();
});
