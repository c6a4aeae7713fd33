import { buildWord } from '../../test/fixtures/practiceFixtures';
import { toWordItem } from '../domain/practice/items';
import { toUtterance } from './toUtterance';

test.each([
  ['catalogueSynthetic', true],
  ['catalogueRecorded', false],
  ['recording', false],
  ['file', false],
] as const)('audio from %s has allowsPhoneVoice %s', (audioSource, isAllowed) => {
  const item = toWordItem(buildWord('ชะนี', { audioPath: '/clip.m4a', audioSource }));

  expect(toUtterance(item, true)?.allowsPhoneVoice).toBe(isAllowed);
});

test('a lesson word has a bundled clip', () => {
  expect(toUtterance(toWordItem(buildWord('นา')), false)?.clip).toEqual({
    kind: 'bundled',
    fileName: 'word_1932.m4a',
  });
});

test('a word without a clip is silent on a phone without a Thai voice', () => {
  expect(toUtterance(toWordItem(buildWord('ชะนี')), false)).toBeNull();
});
