import type { VowelLength } from './types';

/** One way of writing a vowel. */
export interface VowelForm {
  /** The first ◌ stands for the initial and a second for the final. Empty if unwritten. */
  form: string;
  /** The traditional vowel that `form` stands for. */
  glyph: string;
  nucleus: string;
  length: VowelLength;
  final: 'required' | 'optional' | 'forbidden';
  /** The letter written before the initial. */
  prefix: string;
  /** The letters written after the initial. */
  suffix: string;
  /** The consonant sound that the vowel itself starts with: `r` in ฤ. */
  onset: string;
  /** The consonant sound that the vowel itself ends with: `m` in ◌ำ. */
  coda: string;
}

type VowelRow = readonly [
  form: string,
  glyph: string,
  nucleus: string,
  length: VowelLength,
  final: VowelForm['final'],
  consonantSounds?: { onset: string } | { coda: string },
];

const VOWEL_ROWS: readonly VowelRow[] = [
  ['◌ะ', '◌ะ', 'a', 'short', 'forbidden'], // จะ
  ['◌ั◌', '◌ะ', 'a', 'short', 'required'], // วัน
  ['◌รร◌', '◌ะ', 'a', 'short', 'required'], // กรรม
  ['◌รร', '◌ะ', 'a', 'short', 'forbidden', { coda: 'n' }], // บรรดา
  ['◌า', '◌า', 'a', 'long', 'optional'], // มา
  ['◌ิ', '◌ิ', 'i', 'short', 'optional'], // กิน
  ['◌ี', '◌ี', 'i', 'long', 'optional'], // ดี
  ['◌ึ', '◌ึ', 'ʉ', 'short', 'optional'], // ถึง
  ['◌ือ', '◌ื', 'ʉ', 'long', 'forbidden'], // มือ
  ['◌ื◌', '◌ื', 'ʉ', 'long', 'required'], // คืน
  ['◌ุ', '◌ุ', 'u', 'short', 'optional'], // คุณ
  ['◌ู', '◌ู', 'u', 'long', 'optional'], // ดู
  ['เ◌ะ', 'เ◌ะ', 'e', 'short', 'forbidden'], // เตะ
  ['เ◌็◌', 'เ◌ะ', 'e', 'short', 'required'], // เด็ก
  ['เ◌', 'เ◌', 'e', 'long', 'optional'], // เพลง
  ['แ◌ะ', 'แ◌ะ', 'ɛ', 'short', 'forbidden'], // และ
  ['แ◌็◌', 'แ◌ะ', 'ɛ', 'short', 'required'], // แข็ง
  ['แ◌', 'แ◌', 'ɛ', 'long', 'optional'], // แมว
  ['โ◌ะ', 'โ◌ะ', 'o', 'short', 'forbidden'], // โต๊ะ
  ['โ◌', 'โ◌', 'o', 'long', 'optional'], // โต
  ['เ◌าะ', 'เ◌าะ', 'ɔ', 'short', 'forbidden'], // เกาะ
  ['◌็อ◌', 'เ◌าะ', 'ɔ', 'short', 'required'], // ล็อก
  ['◌็', 'เ◌าะ', 'ɔ', 'short', 'forbidden'], // ก็
  ['◌อ', '◌อ', 'ɔ', 'long', 'optional'], // รอ
  ['เ◌อะ', 'เ◌อะ', 'ə', 'short', 'forbidden'], // เยอะ
  ['เ◌อ', 'เ◌อ', 'ə', 'long', 'forbidden'], // เธอ
  ['เ◌อ◌', 'เ◌อ', 'ə', 'long', 'required'], // เทอม
  ['เ◌ิ◌', 'เ◌อ', 'ə', 'long', 'required'], // เดิน
  ['เ◌◌', 'เ◌อ', 'ə', 'long', 'required'], // เลย, only before ย
  ['เ◌ียะ', 'เ◌ียะ', 'ia', 'short', 'forbidden'], // เปี๊ยะ
  ['เ◌ีย', 'เ◌ีย', 'ia', 'long', 'optional'], // เรียน
  ['เ◌ือะ', 'เ◌ือะ', 'ʉa', 'short', 'forbidden'], // เอือะ
  ['เ◌ือ', 'เ◌ือ', 'ʉa', 'long', 'optional'], // เรือ
  ['◌ัวะ', '◌ัวะ', 'ua', 'short', 'forbidden'], // ผัวะ
  ['◌ัว', '◌ัว', 'ua', 'long', 'forbidden'], // ตัว
  ['◌ว◌', '◌ัว', 'ua', 'long', 'required'], // สวน
  ['◌ำ', '◌ำ', 'a', 'short', 'forbidden', { coda: 'm' }], // ทำ
  ['ใ◌', 'ใ◌', 'a', 'short', 'forbidden', { coda: 'i' }], // ใจ
  ['ไ◌', 'ไ◌', 'a', 'short', 'forbidden', { coda: 'i' }], // ไป
  ['เ◌า', 'เ◌า', 'a', 'short', 'forbidden', { coda: 'o' }], // เรา
  ['ฤ', 'ฤ', 'ʉ', 'short', 'optional', { onset: 'r' }], // ฤดู
  ['ฤ', 'ฤ', 'i', 'short', 'optional', { onset: 'r' }], // อังกฤษ
  ['ฤๅ', 'ฤๅ', 'ʉ', 'long', 'forbidden', { onset: 'r' }], // ฤๅษี
  ['ฤา', 'ฤๅ', 'ʉ', 'long', 'forbidden', { onset: 'r' }], // ฤาษี, as it is often typed
  ['ฦ', 'ฦ', 'ʉ', 'short', 'optional', { onset: 'l' }], // obsolete
  ['ฦๅ', 'ฦๅ', 'ʉ', 'long', 'forbidden', { onset: 'l' }], // obsolete
  ['', '◌ะ', 'a', 'short', 'forbidden'], // สบาย
  ['', 'โ◌ะ', 'o', 'short', 'required'], // คน
  ['', '◌อ', 'ɔ', 'long', 'optional'], // พร, บริษัท
];

function toVowelForm([form, glyph, nucleus, length, final, consonantSounds]: VowelRow): VowelForm {
  const [prefix, suffix] = form.includes('◌') ? form.split('◌') : ['', form];
  return {
    form,
    glyph,
    nucleus,
    length,
    final,
    prefix,
    suffix,
    onset: '',
    coda: '',
    ...consonantSounds,
  };
}

export const VOWEL_FORMS: readonly VowelForm[] = VOWEL_ROWS.map(toVowelForm);

/** Whether `letter` is written before the consonant that it is spoken after. */
export function isLeadingVowel(letter: string): boolean {
  return /^[เแโใไ]$/.test(letter);
}

/** The vowel sounds that the glides ย and ว can follow. */
const NUCLEI_BY_GLIDE: Readonly<Partial<Record<string, readonly string[]>>> = {
  ย: ['a', 'u', 'o', 'ɔ', 'ə', 'ua', 'ʉa'],
  ว: ['a', 'i', 'e', 'ɛ', 'ia'],
};

export function canTakeFinal(vowel: VowelForm, finalLetter: string): boolean {
  if (vowel.final === 'forbidden') {
    return false;
  }
  if (vowel.form === '') {
    return vowel.nucleus === 'ɔ' ? finalLetter === 'ร' : !'รยว'.includes(finalLetter);
  }
  if (vowel.form === 'เ◌◌') {
    return finalLetter === 'ย';
  }
  if (vowel.form === '◌ั◌' && finalLetter === 'ว') {
    return false;
  }
  return NUCLEI_BY_GLIDE[finalLetter]?.includes(vowel.nucleus) ?? true;
}
