import { isSonorant } from './consonants';
import { hasUnwrittenA, type WrittenSyllable } from './segments';

const NATIVE_FINAL = /^[กงดนบมยว]?$/;
const PALI_VOWEL_GLYPHS = ['◌ะ', '◌า', '◌ิ', '◌ี', '◌ุ', '◌ู', 'เ◌', 'โ◌', 'โ◌ะ', 'ไ◌', 'ฤ'];
const USUALLY_CLOSED_FORMS = ['◌ึ', 'เ◌', 'แ◌', 'เ◌ีย', 'เ◌ือ', '◌อ'];
const LEADING_O_WORDS = ['อย่า', 'อยู่', 'อย่าง', 'อยาก'];
/** The endings of ชาติ, บัตร, จักร, สมุทร, ไทย, ธาตุ, พุทธ, สามารถ, เกียรติ and ภูมิ. */
const COMMON_SILENT_ENDING = /(?:.[\u0E31า]ติ|.ตร|\u0E31[กค]ร|มุทร|ไ.ย|ธาตุ|\u0E38ทธ|ารถ|ยรติ|ภูมิ)$/;
/** The letters that one ์ silences together in ศาสตร์, จันทร์ and ลักษณ์. */
const COMMON_SILENCED_GROUP = /^(?:[ตทด]ร|ษณ|ษมณ)/;
/** จร and สร are one sound only in จริง, สร้าง, สระ, เสร็จ and the like. */
const COMMON_FALSE_CLUSTER = /^(?:.?[ทศซ]ร|จริง|สร[\u0E49ะว]|เสร[\u0E47\u0E34])/;
/** ฤ is `ri` after these letters and in ฤทธิ์, and `rʉ` elsewhere. */
const RI_SPELLING = /^(?:[กตทปศส]|ฤท)/;
const THANTHAKHAT = '\u0E4C';
const MAI_EK_OR_MAI_THO = /[\u0E48\u0E49]/;

/** Whether `letter`, as a final inside a Pali or Sanskrit word, is usually read again. */
export function isLinkingLetter(letter: string): boolean {
  return /^[ขจชฏฐฒตถทธปศษส]$/.test(letter);
}

/** Whether the syllable has neither a written vowel nor a final. */
export function isBareInitial({ vowel, finalLetter }: WrittenSyllable): boolean {
  return vowel.form === '' && finalLetter === '';
}

/** Pali and Sanskrit loanwords have no tone marks, no leading ห and few of Thai's vowels. */
export function isSpelledLikePali({ toneMark, initial, vowel }: WrittenSyllable): boolean {
  return (
    toneMark === null &&
    initial.role !== 'leadingHo' &&
    (vowel.form === '' || PALI_VOWEL_GLYPHS.includes(vowel.glyph))
  );
}

export function isCommonMinorSyllable(syllable: WrittenSyllable): boolean {
  return hasUnwrittenA(syllable) && /^[สอ]$/.test(syllable.spelling);
}

export function hasUnwrittenO({ vowel }: WrittenSyllable): boolean {
  return vowel.form === '' && vowel.nucleus === 'o';
}

export function hasUnlikelyUnwrittenO(syllable: WrittenSyllable): boolean {
  return hasUnwrittenO(syllable) && !syllable.endsWord && /^[ณษ]/.test(syllable.spelling);
}

export function hasClosedUnwrittenOr({ vowel, finalLetter }: WrittenSyllable): boolean {
  return vowel.form === '' && finalLetter === 'ร';
}

export function hasOpenUnwrittenOr(syllable: WrittenSyllable): boolean {
  return isBareInitial(syllable) && syllable.vowel.nucleus === 'ɔ';
}

export function isBareClusterOrMarkedInitial(syllable: WrittenSyllable): boolean {
  return isBareInitial(syllable) && syllable.spelling.length > 1;
}

/** A letter on its own, read by its name (ก as `gɔɔ`), does not count. */
export function endsWordWithBareInitial(syllable: WrittenSyllable): boolean {
  return (
    syllable.endsWord &&
    (hasUnwrittenA(syllable) || (hasOpenUnwrittenOr(syllable) && !syllable.startsWord))
  );
}

export function isNounPrefix({ spelling }: WrittenSyllable): boolean {
  return spelling === 'การ' || spelling === 'ความ';
}

export function hasLoanwordFinal({ finalLetter }: WrittenSyllable): boolean {
  return !NATIVE_FINAL.test(finalLetter);
}

/** การ and the หาร of อาหาร start many compounds, and do not count. */
export function hasFinalRoInsideWord({
  finalLetter,
  endsWord,
  spelling,
}: WrittenSyllable): boolean {
  return finalLetter === 'ร' && !endsWord && !/[กห]าร$/.test(spelling);
}

export function hasUnlikelyLinkingLetter({ isLinked, finalLetter }: WrittenSyllable): boolean {
  return isLinked && !isLinkingLetter(finalLetter);
}

export function isLinkedNativeSyllable(syllable: WrittenSyllable): boolean {
  return syllable.isLinked && !isSpelledLikePali(syllable);
}

export function hasUnmarkedSilentLetters({ silentLetters }: WrittenSyllable): boolean {
  return silentLetters !== '' && !silentLetters.includes(THANTHAKHAT);
}

export function hasRareUnmarkedSilentLetters(syllable: WrittenSyllable): boolean {
  return hasUnmarkedSilentLetters(syllable) && !COMMON_SILENT_ENDING.test(syllable.spelling);
}

export function hasRareSilencedGroup({ silentLetters, finalLetter }: WrittenSyllable): boolean {
  return (
    /^[ก-ฮ]{2}/.test(silentLetters) &&
    (finalLetter === '' || !COMMON_SILENCED_GROUP.test(silentLetters))
  );
}

export function hasLoanwordCluster({ initial }: WrittenSyllable): boolean {
  return initial.role === 'trueCluster' && /^[บดฟท]/.test(initial.letters);
}

export function readsBoriAsCluster({ spelling }: WrittenSyllable): boolean {
  return spelling.startsWith('บริ');
}

export function hasRareFalseCluster({ initial, spelling }: WrittenSyllable): boolean {
  return initial.role === 'falseCluster' && !COMMON_FALSE_CLUSTER.test(spelling);
}

export function hasUnlistedLeadingO({ initial, spelling }: WrittenSyllable): boolean {
  return initial.role === 'leadingO' && !LEADING_O_WORDS.includes(spelling);
}

export function hasClusterWithoutVowel({ initial, vowel }: WrittenSyllable): boolean {
  return initial.role === 'trueCluster' && vowel.form === '';
}

export function readsVowelWoAsConsonant({ initial, vowel }: WrittenSyllable): boolean {
  return initial.letters[1] === 'ว' && vowel.form === '';
}

export function hasRareVowelForm({ vowel }: WrittenSyllable): boolean {
  return vowel.form === '◌็' || vowel.form === 'เ◌อ◌';
}

export function hasUnusualRueSound({ vowel, spelling }: WrittenSyllable): boolean {
  return vowel.form === 'ฤ' && (vowel.nucleus === 'i') !== RI_SPELLING.test(spelling);
}

export function lacksUsualFinal({
  initial,
  vowel,
  finalLetter,
  toneMark,
}: WrittenSyllable): boolean {
  return (
    finalLetter === '' &&
    toneMark === null &&
    initial.role === 'single' &&
    USUALLY_CLOSED_FORMS.includes(vowel.form)
  );
}

export function hasToneMarkBeforeStop({ spelling, finalLetter }: WrittenSyllable): boolean {
  return finalLetter !== '' && MAI_EK_OR_MAI_THO.test(spelling) && !isSonorant(finalLetter);
}
