import { analyzeWord, parsePronunciation } from '@akson/thai';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { CHARACTERS, findCharacterByGlyph, findSign, getCharacter, SIGNS } from './index';

const CONSONANTS = CHARACTERS.filter(({ kind }) => kind === 'consonant');
const VOWELS = CHARACTERS.filter(({ kind }) => kind === 'vowel');

describe('CHARACTERS', () => {
  test.each([
    [
      'consonant',
      'ก ข ฃ ค ฅ ฆ ง จ ฉ ช ซ ฌ ญ ฎ ฏ ฐ ฑ ฒ ณ ด ต ถ ท ธ น บ ป ผ ฝ พ ฟ ภ ม ย ร ล ว ศ ษ ส ห ฬ อ ฮ',
    ],
    [
      'vowel',
      '◌ะ ◌า ◌ิ ◌ี ◌ึ ◌ื ◌ุ ◌ู เ◌ะ เ◌ แ◌ะ แ◌ โ◌ะ โ◌ เ◌าะ ◌อ เ◌อะ เ◌อ เ◌ียะ เ◌ีย เ◌ือะ เ◌ือ ◌ัวะ ◌ัว ◌ำ ใ◌ ไ◌ เ◌า ฤ ฤๅ ฦ ฦๅ',
    ],
    ['tone', '◌่ ◌้ ◌๊ ◌๋'],
    ['digit', '๐ ๑ ๒ ๓ ๔ ๕ ๖ ๗ ๘ ๙'],
  ])('lists every %s in the traditional order', (kind, expectedGlyphs) => {
    const characters = CHARACTERS.filter(character => character.kind === kind);

    expect(characters.map(({ glyph }) => glyph).join(' ')).toBe(expectedGlyphs);
  });

  test('order runs from 1 to 90', () => {
    expect(CHARACTERS.map(({ order }) => order)).toEqual(range(1, 91));
  });

  test.each(['id', 'name', 'thaiName', 'meaning', 'memoryAid'] as const)('%s is unique', field => {
    expect(new Set(CHARACTERS.map(character => character[field])).size).toBe(90);
  });

  test('each id is a valid Android resource name', () => {
    expect(CHARACTERS.filter(({ id }) => !/^[a-z][a-z0-9_]*$/.test(id))).toEqual([]);
  });

  test('the consonants are 9 mid, 11 high and 24 low class', () => {
    expect(countBy(CONSONANTS, 'consonantClass')).toEqual({ mid: 9, high: 11, low: 24 });
  });

  test('each consonant has its own picture', () => {
    expect(new Set(CONSONANTS.flatMap(({ pictureName }) => pictureName ?? [])).size).toBe(44);
  });

  test('only ฃ, ฅ, ฦ and ฦๅ are obsolete', () => {
    const obsoleteCharacters = CHARACTERS.filter(({ isObsolete }) => isObsolete);

    expect(obsoleteCharacters.map(({ glyph }) => glyph)).toEqual(['ฃ', 'ฅ', 'ฦ', 'ฦๅ']);
  });

  test('each name is a reading of spokenThai', () => {
    const mismatches = CHARACTERS.filter(
      ({ spokenThai, name }) => analyzeWord(spokenThai, name)?.basis !== 'checked',
    );

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });

  test.each(VOWELS.filter(({ closedForm }) => closedForm))(
    'the example word of $glyph has its closed form',
    ({ glyph, closedForm }) => {
      expect(analyzeWord(closedForm!.exampleWord)?.syllables[0].vowel).toMatchObject({
        glyph,
        form: closedForm!.glyph ?? '',
      });
    },
  );
});

describe('text of characters and signs', () => {
  const entries = [...CHARACTERS, ...SIGNS];

  test.each([
    ['meaning', 18],
    ['soundHint', 44],
    ['memoryAid', 89],
  ] as const)('%s has at most %i characters', (field, maxLength) => {
    expect(
      entries.map(entry => entry[field] ?? '').filter(text => text.length > maxLength),
    ).toEqual([]);
  });

  test('meaning has no Thai, which would reveal the answer of a question', () => {
    expect(entries.filter(({ meaning }) => /[\u0E00-\u0E7F]/.test(meaning))).toEqual([]);
  });

  test('name is valid romanization in NFC', () => {
    const syllables = entries.flatMap(({ name }) => name.split(/[ -]/));

    expect(
      syllables.filter(text => !parsePronunciation(text) || text !== text.normalize('NFC')),
    ).toEqual([]);
  });
});

describe('getCharacter', () => {
  test('returns a consonant with its class, sounds and clip', () => {
    expect(getCharacter('tho_thung')).toMatchObject({
      glyph: 'ถ',
      order: 22,
      thaiName: 'ถ ถุง',
      spokenThai: 'ถอ ถุง',
      name: 'tɔ̌ɔ tǔng',
      consonantClass: 'high',
      initialSound: 't',
      finalSound: 't',
      vowelLength: null,
      audioAsset: 'tho_thung.m4a',
    });
  });

  test('returns null sounds for the silent consonant อ', () => {
    expect(getCharacter('o_ang')).toMatchObject({ initialSound: null, finalSound: null });
  });

  test('throws for an unknown id', () => {
    expect(() => getCharacter('constructor')).toThrow('Unknown character id "constructor"');
  });
});

describe('findCharacterByGlyph', () => {
  test.each([
    ['ก', 'ko_kai'],
    ['เ◌ีย', 'sara_iia'],
    ['า', 'sara_aa'],
    ['เ', 'sara_ee'],
    ['\u0E48', 'mai_ek'],
    ['อ', 'o_ang'],
    ['◌อ', 'sara_aaw'],
  ])('resolves %s to %s', (glyph, expectedId) => {
    expect(findCharacterByGlyph(glyph)?.id).toBe(expectedId);
  });

  test.each(['', '◌', 'a', 'ๆ', '\u0E31', '\u0E31ว'])('returns undefined for %p', glyph => {
    expect(findCharacterByGlyph(glyph)).toBeUndefined();
  });
});

describe('findSign', () => {
  test.each(['\u0E4C', '◌์'])('resolves %s to the silencer', text => {
    expect(findSign(text)?.name).toBe('gaa-ran');
  });

  test('each of the 87 assigned code points is either a character or a sign', () => {
    const codePoints = [...range(0x0e01, 0x0e3b), ...range(0x0e3f, 0x0e5c)].map(value =>
      String.fromCodePoint(value),
    );

    const matchCounts = codePoints.map(
      codePoint => [findCharacterByGlyph(codePoint), findSign(codePoint)].filter(Boolean).length,
    );

    expect(countBy(matchCounts)).toEqual({ 1: 87 });
  });
});
