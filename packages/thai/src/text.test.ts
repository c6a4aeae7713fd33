import fc from 'fast-check';
import { isCombiningMark, isThaiText, normalizeThaiText } from './text';

describe('normalizeThaiText', () => {
  test.each([
    ['trims and collapses spaces, no-break ones too', ' ไม่ \u00A0\tเผ็ด\n', 'ไม่ เผ็ด'],
    ['drops zero-width characters', '\uFEFFกิน\u200Bข้าว \u200D', 'กินข้าว'],
    ['joins two เ into แ', '\u0E40\u0E40มว', 'แมว'],
    ['joins two เ around a zero-width space', '\u0E40\u200B\u0E40มว', 'แมว'],
    ['composes ำ', 'ท\u0E4D\u0E32', 'ทำ'],
    ['composes ำ around a tone mark', 'น\u0E4D\u0E49\u0E32', 'น้ำ'],
    ['composes ำ after a tone mark', 'น\u0E49\u0E4D\u0E32', 'น้ำ'],
    ['composes ำ before a tone mark', 'น\u0E4D\u0E32\u0E49', 'น้ำ'],
    ['puts a tone mark before ำ', 'น\u0E33\u0E49', 'น้ำ'],
    ['puts an upper vowel before the tone mark', 'ท\u0E48\u0E35', 'ที่'],
    ['puts a lower vowel before the tone mark', 'ร\u0E49\u0E39', 'รู้'],
    ['puts a vowel before ์', 'สิทธ\u0E4C\u0E34', 'สิทธิ์'],
    ['keeps a repeated mark once', 'ท\u0E35\u0E48\u0E35\u0E48\u0E48', 'ที่'],
    ['keeps repeated letters', 'กรรม', 'กรรม'],
    ['keeps other scripts', 'Rice 100%', 'Rice 100%'],
  ])('%s', (_title, text, expected) => {
    expect(normalizeThaiText(text)).toBe(expected);
  });

  test('is idempotent', () => {
    const unit = fc.constantFrom(...'กเแาำ \u00A0\u200B\u0E34\u0E38\u0E47\u0E48\u0E49\u0E4C\u0E4D');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), text => {
        const normalized = normalizeThaiText(text);
        expect(normalizeThaiText(normalized)).toBe(normalized);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });

  test('reduces a stack of 200,000 marks', () => {
    expect(normalizeThaiText(`ท${'\u0E48\u0E35'.repeat(100000)}`)).toBe('ที่');
  });
});

describe('isThaiText', () => {
  test.each(['น้ำ', 'ไม่ เผ็ด', '๑๒๓', '\u0E00\u0E7F'])('accepts %j', text => {
    expect(isThaiText(text)).toBe(true);
  });

  test.each(['', 'nam', 'น้ำ1', 'น้ำ\n', 'ນ້ຳ'])('rejects %j', text => {
    expect(isThaiText(text)).toBe(false);
  });
});

describe('isCombiningMark', () => {
  test('selects the marks of a word', () => {
    expect([...'น้ำที่สุด'].filter(isCombiningMark)).toEqual(['\u0E49', '\u0E35', '\u0E48', '\u0E38']);
  });

  test('accepts a numeric code point', () => {
    expect([0x0e31, 0x0e32].map(isCombiningMark)).toEqual([true, false]);
  });
});
