import { listWordCharacters } from './wordCharacters';

test.each([
  ['a repeated letter once', 'นาน', 'naan', 'น ◌า'],
  ['a compound vowel as a whole', 'เพื่อน', 'pʉ̂ʉan', 'พ เ◌ือ ◌่ น'],
  ['a closed form as its grid vowel', 'เดิน', 'dəən', 'ด เ◌อ น'],
  ['nothing for an unwritten vowel', 'คน', 'kon', 'ค น'],
  ['nothing for the sign ◌ั', 'วัน', 'wan', 'ว น'],
  ['the vowel that is visible beside ◌็', 'เด็ก', 'dèk', 'ด เ◌ ก'],
  ['ร for the vowel รร', 'กรรม', 'gam', 'ก ร ม'],
  ['silent letters', 'จันทร์', 'jan', 'จ น ท ร'],
  ['a leading ห', 'หมา', 'mǎa', 'ห ม ◌า'],
])('lists %s', (_description, thai, romanization, expectedGlyphs) => {
  const characters = listWordCharacters({ thai, romanization });

  expect(characters.map(({ glyph }) => glyph).join(' ')).toBe(expectedGlyphs);
});

test('throws for text that breaks the spelling rules', () => {
  expect(() => listWordCharacters({ thai: 'าา', romanization: 'aa' })).toThrow(
    'analyzeWord returned null for "าา" (aa)',
  );
});
