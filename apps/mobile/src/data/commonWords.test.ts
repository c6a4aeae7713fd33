import {
  formatPronunciation,
  isThaiText,
  normalizeThaiText,
  parsePronunciation,
} from '@akson/thai';
import commonWords from './commonWords.json';

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

const findWord = (thai: string) => commonWords.find(word => word.thai === thai);

describe('common words', () => {
  it('has 2,000 entries', () => {
    expect(commonWords).toHaveLength(2000);
  });

  it.each(['id', 'thai', 'meaning'] as const)('has no repeated %s', field => {
    expect(new Set(commonWords.map(word => word[field].toLowerCase())).size).toBe(2000);
  });

  it('identifies each entry by a UUID', () => {
    expect(commonWords.filter(word => !UUID.test(word.id))).toEqual([]);
  });

  it('keeps the ids that installed databases refer to', () => {
    expect(findWord('สวัสดี')?.id).toBe('57345444-a309-440f-8184-bb9088de25d3');
    expect(findWord('น้ำ')?.id).toBe('414e2d1a-ce7b-4a61-8264-32ec7a6a82a8');
  });

  it('spells each word in normalized Thai', () => {
    expect(
      commonWords.filter(({ thai }) => !isThaiText(thai) || normalizeThaiText(thai) !== thai),
    ).toEqual([]);
  });

  it('spells each romanized syllable in its canonical form', () => {
    const invalidSyllables = commonWords
      .flatMap(word => word.romanization.split(/[- ]/))
      .filter(syllable => {
        const pronunciation = parsePronunciation(syllable);
        return pronunciation === null || formatPronunciation(pronunciation) !== syllable;
      });
    expect(invalidSyllables).toEqual([]);
  });

  it('writes each meaning in at most 30 ASCII characters', () => {
    expect(commonWords.filter(word => !/^[ -~]{1,30}$/.test(word.meaning))).toEqual([]);
  });

  it('puts everyday words that corpora rank low in the first band', () => {
    expect(commonWords.slice(0, 100).map(word => word.thai)).toEqual(
      expect.arrayContaining(['สวัสดี', 'ขอบคุณ', 'อร่อย', 'ห้องน้ำ']),
    );
  });

  it.each([
    ['น้ำ', 'náam'],
    ['ข้าว', 'kâao'],
    ['ได้', 'dâai'],
    ['เขา', 'káo'],
    ['ไหม', 'mái'],
  ])('romanizes %s as its spoken variant %s', (thai, expected) => {
    expect(findWord(thai)?.romanization).toBe(expected);
  });
});
