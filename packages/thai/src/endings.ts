import { getFinalSound } from './consonants';
import { canTakeFinal, type VowelForm } from './vowels';

/** The letters of a syllable that follow its vowel. */
export interface WrittenEnding {
  letters: string;
  /** Empty if the syllable has no final consonant. */
  finalLetter: string;
  silentLetters: string;
}

/** Each pattern captures silent letters, the final consonant, and further silent letters. */
const ENDING_PATTERNS: readonly RegExp[] = [
  /^()()()/, // มา
  /^()([ก-ฮ])()/, // มาก
  /^()()([ก-ฮ]{1,2}[\u0E34\u0E38]?\u0E4C)/, // เสาร์
  /^()([ก-ฮ])([ก-ฮ]{1,3}[\u0E34\u0E38]?\u0E4C)/, // จันทร์, สิทธิ์
  /^([ก-ฮ]\u0E4C)([ก-ฮ])((?:[ก-ฮ]\u0E4C)?)/, // ฟิล์ม
  /^()([ก-ฮ]?)(ริย์)/, // กษัตริย์
  /^()([กคชตทป])(ร)/, // บัตร
  /^()()(ร)/, // ศีรษะ
  /^(ห)(ม)((?:ณ์)?)/, // พรหม
  /^(ร)([ถทธ])()/, // สามารถ
  /^(ร?)([ดตธมฏ])([\u0E34\u0E38])/, // ชาติ, เหตุ, เกียรติ
  /^()(ท)(ธ)/, // พุทธ
  /^()([ฏษ])(ฐ)/, // เชษฐ
  /^()([ญตลส])(\2)/, // จิตต
];

/** ไทย and a few Pali words keep a ย that adds nothing to the sound of ไ. */
const SILENT_YO_ENDING: WrittenEnding = { letters: 'ย', finalLetter: '', silentLetters: 'ย' };

function canEndWith(vowel: VowelForm, finalLetter: string): boolean {
  return finalLetter === ''
    ? vowel.final !== 'required'
    : getFinalSound(finalLetter) !== null && canTakeFinal(vowel, finalLetter);
}

/** Every way in which the start of `remainder` can end a syllable whose vowel is `vowel`. */
export function findEndings(remainder: string, vowel: VowelForm): WrittenEnding[] {
  const endings = vowel.form === 'ไ◌' && remainder.startsWith('ย') ? [SILENT_YO_ENDING] : [];
  for (const pattern of ENDING_PATTERNS) {
    const match = pattern.exec(remainder);
    if (match !== null && canEndWith(vowel, match[2])) {
      const [letters, silentBefore, finalLetter, silentAfter] = match;
      endings.push({ letters, finalLetter, silentLetters: silentBefore + silentAfter });
    }
  }
  return endings;
}
