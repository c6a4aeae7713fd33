import fc from 'fast-check';
import { analyzeWord } from './analyzeWord';

function getSyllables(thai: string, romanization?: string) {
  return analyzeWord(thai, romanization)?.syllables;
}

describe('the explanation', () => {
  test('gives every part of a syllable', () => {
    expect(analyzeWord('ข้าว', 'kâao')).toEqual({
      romanization: 'kâao',
      basis: 'checked',
      syllables: [
        {
          spelling: 'ข้าว',
          romanization: 'kâao',
          initial: { letters: 'ข', sound: 'k', role: 'single' },
          consonantClass: 'high',
          classCarriedFrom: null,
          vowel: { form: '◌า', isUnwritten: false, sound: 'aa', length: 'long', glyph: '◌า' },
          final: { letter: 'ว', sound: 'o', startsNextSyllable: false },
          silentLetters: '',
          ending: 'live',
          toneMark: '\u0E49',
          tone: 'falling',
          toneRule: { consonantClass: 'high', condition: 'maiTho', tone: 'falling' },
          isRepetition: false,
          irregularities: [],
        },
      ],
    });
  });

  test.each([
    ['ปลา', { letters: 'ปล', sound: 'bpl', role: 'trueCluster' }, 'mid'],
    ['ทราบ', { letters: 'ทร', sound: 's', role: 'falseCluster' }, 'low'],
    ['หมา', { letters: 'หม', sound: 'm', role: 'leadingHo' }, 'high'],
    ['อยู่', { letters: 'อย', sound: 'y', role: 'leadingO' }, 'mid'],
    ['ฤทธิ์', { letters: 'ฤ', sound: 'r', role: 'single' }, 'low'],
  ])('gives the initial and class of %s', (thai, initial, consonantClass) => {
    expect(getSyllables(thai)).toMatchObject([{ initial, consonantClass }]);
  });

  test.each([
    ['วัน', { form: '◌ั◌', glyph: '◌ะ', sound: 'a', isUnwritten: false }],
    ['สวน', { form: '◌ว◌', glyph: '◌ัว', sound: 'uua', isUnwritten: false }],
    ['ทำ', { form: '◌ำ', glyph: '◌ำ', sound: 'am', isUnwritten: false }],
    ['คน', { form: '', glyph: 'โ◌ะ', sound: 'o', isUnwritten: true }],
  ])('relates the vowel of %s to a traditional vowel', (thai, vowel) => {
    expect(getSyllables(thai)).toMatchObject([{ vowel }]);
  });

  test.each([
    ['ตลาด', 'dtà-làat'],
    ['ตำรวจ', 'dtam-rùuat'],
  ])('names the letter whose class is carried in %s', (thai, romanization) => {
    expect(getSyllables(thai, romanization)?.[1]).toMatchObject({
      consonantClass: 'mid',
      classCarriedFrom: 'ต',
      irregularities: [],
    });
  });

  test('carries no class across a space', () => {
    expect(getSyllables('จะ มาก', 'jà màak')?.[1]).toMatchObject({
      classCarriedFrom: null,
      irregularities: ['tone'],
    });
  });

  test('shows a shared letter in both of its syllables', () => {
    expect(getSyllables('ผลไม้', 'pǒn-lá-máai')).toMatchObject([
      { spelling: 'ผล', final: { letter: 'ล', sound: 'n', startsNextSyllable: true } },
      { spelling: 'ล', initial: { sound: 'l' } },
      { spelling: 'ไม้' },
    ]);
  });

  test('separates silent letters from the final', () => {
    expect(getSyllables('จันทร์')).toMatchObject([{ final: { letter: 'น' }, silentLetters: 'ทร์' }]);
  });

  test.each([
    ['เขา', 'káo', { irregularities: ['tone'], tone: 'high', toneRule: { tone: 'rising' } }],
    ['น้ำ', 'náam', { irregularities: ['vowelLength'], vowel: { sound: 'aam', length: 'long' } }],
    ['เพชร', 'pét', { irregularities: ['vowelLength'], toneRule: { condition: 'deadShort' } }],
    ['บัส', 'bás', { irregularities: ['tone', 'sounds'], final: { sound: 's' } }],
  ])('says what is irregular in %s', (thai, romanization, expected) => {
    expect(getSyllables(thai, romanization)).toMatchObject([expected]);
  });
});

describe('a checked romanization', () => {
  test.each([
    ['plao', ['เพลา']],
    ['pee-laa', ['เพ', 'ลา']],
  ])('%s selects its own split of เพลา', (romanization, spellings) => {
    expect(getSyllables('เพลา', romanization)?.map(syllable => syllable.spelling)).toEqual(
      spellings,
    );
  });

  test('decides how many syllables ๆ repeats', () => {
    const syllables = getSyllables('วันหนึ่งๆ', 'wan-nʉ̀ng wan-nʉ̀ng');
    expect(syllables?.map(syllable => syllable.isRepetition)).toEqual([false, false, true, true]);
  });

  test('is accepted in any case and normalization form', () => {
    expect(analyzeWord('เขา', ' Ka\u0301o ')).toMatchObject({
      romanization: 'káo',
      basis: 'checked',
    });
  });

  test('confirms an irregular word that has no tone mark', () => {
    expect(analyzeWord('เอว', 'eo')?.basis).toBe('checked');
  });

  test.each([
    ['is missing', 'ข้าว', null, 'kâao'],
    ['does not parse', 'ข้าว', 'khao!', 'kâao'],
    ['belongs to another word', 'ข้าว', 'náam', 'kâao'],
    ['has too many syllables', 'ข้าว', 'kâao-pàt', 'kâao'],
    ['has too few syllables', 'ข้าวผัด', 'kâao', 'kâao-pàt'],
    ['omits the tone', 'น้ำ', 'naam', 'náam'],
    ['omits the vowel length', 'เพลง', 'pleng', 'pleeng'],
    ['marks the tone but not the length', 'ข้าว', 'kâo', 'kâao'],
    ['spells a consonant in another scheme', 'ไก่', 'kài', 'gài'],
    ['spells a vowel in another scheme', 'แม่', 'mêe', 'mɛ̂ɛ'],
  ])('is ignored if it %s', (_title, thai, given, romanization) => {
    expect(analyzeWord(thai, given)).toMatchObject({ romanization, basis: 'spelling' });
  });
});

describe('arbitrary text of up to 60 characters', () => {
  const anyCharacter = fc
    .integer({ min: 0x0e00, max: 0x0e7f })
    .map(code => String.fromCharCode(code));
  const readableFragment = fc.constantFrom(
    ...'กตทรลวสหอยนม',
    'มา',
    'เก',
    'ดี',
    'ไป',
    'รร',
    'ฤ',
    'กๆ',
  );

  test('gives null or at least one syllable, without throwing', () => {
    const unit = fc.oneof(anyCharacter, fc.constantFrom(...'กรวอเาๆ '));
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 60, size: 'max' }),
        fc.string(),
        (thai, romanization) => {
          expect(analyzeWord(thai, romanization)?.syllables).not.toEqual([]);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('has syllables that spell out its romanization, if it is readable', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: readableFragment, minLength: 1, maxLength: 30, size: 'max' }),
        thai => {
          const reading = analyzeWord(thai)!;
          expect(reading.syllables.map(syllable => syllable.romanization)).toEqual(
            reading.romanization.split(/[ -]/),
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
