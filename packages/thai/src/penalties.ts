import { getConsonantClass, isSonorant } from './consonants';
import { hasUnwrittenA, type WrittenSyllable } from './segments';

// Thai does not mark where a syllable ends, so most words can be split in several ways. Each row
// below names something that makes a split less likely (or more, if negative). The lowest sum wins.

type Penalty<Subject extends unknown[]> = readonly [
  points: number,
  appliesTo: (...subject: Subject) => boolean,
];

const NATIVE_FINAL = /^[กงดนบมยว]?$/;
/** Finals of Pali and Sanskrit words that are usually read again inside a word: รัฐบาล, วิทยา. */
const LINKING_FINAL = /^[ขจชฏฐฒตถทธปศษส]$/;
/** A final and an initial that form one Pali conjunct, with no vowel between them: วัตถุ, ปัจจัย. */
const CONJUNCT = /^(?:[จช][จฉชฌ]|[ฏษ][ฏฐ]|[ตท][ตถทธ]|ป[ปผ]|สส)/;
const PALI_VOWEL_GLYPHS = ['◌ะ', '◌า', '◌ิ', '◌ี', '◌ุ', '◌ู', 'เ◌', 'โ◌', 'โ◌ะ', 'ไ◌', 'ฤ'];

const COMMON_SILENT_ENDING = /(?:.[ัา]ติ|.ตร|.ั[กค]ร|มุทร|ไ.ย|ธาตุ|ุทธ|ารถ|ยรติ|ภูมิ)$/;
const COMMON_SILENCED_GROUP = /^(?:[ตทด]ร|ษณ|ษมณ)/;
/** จร and สร are one sound only in จริง, สร้าง, เสร็จ, สระ and the like. */
const COMMON_FALSE_CLUSTER = /^(?:.?[ทศซ]ร|จริง|สร[้ะว]|เสร[็ิ])/;
const USUALLY_CLOSED_FORMS = ['◌ึ', 'เ◌', 'แ◌', 'เ◌ีย', 'เ◌ือ', '◌อ'];
const LEADING_O_WORDS = ['อย่า', 'อยู่', 'อย่าง', 'อยาก'];
/** ฤ is `ri` after these letters and in ฤทธิ์, and `rʉ` elsewhere. */
const RI_SPELLING = /^(?:[กตทปศส]|ฤท)/;

function hasUnwrittenO({ vowel }: WrittenSyllable): boolean {
  return vowel.form === '' && vowel.nucleus === 'o';
}

/** Whether the syllable is a bare consonant read with ɔɔ, as บ is in บริษัท. */
function hasOpenUnwrittenOr({ vowel, finalLetter }: WrittenSyllable): boolean {
  return vowel.form === '' && vowel.nucleus === 'ɔ' && finalLetter === '';
}

function isBareInitial({ vowel, finalLetter }: WrittenSyllable): boolean {
  return vowel.form === '' && finalLetter === '';
}

function hasUnmarkedSilentLetters({ silentLetters }: WrittenSyllable): boolean {
  return silentLetters !== '' && !silentLetters.includes('\u0E4C');
}

function hasUnusualSilencedGroup({ silentLetters, finalLetter }: WrittenSyllable): boolean {
  return (
    /^[ก-ฮ]{2}/.test(silentLetters) &&
    (finalLetter === '' || !COMMON_SILENCED_GROUP.test(silentLetters))
  );
}

function lacksUsualFinal({ initial, vowel, finalLetter, toneMark }: WrittenSyllable): boolean {
  return (
    finalLetter === '' &&
    toneMark === null &&
    initial.role === 'single' &&
    USUALLY_CLOSED_FORMS.includes(vowel.form)
  );
}

function isSpelledLikePali({ toneMark, initial, vowel }: WrittenSyllable): boolean {
  return (
    toneMark === null &&
    initial.role !== 'leadingHo' &&
    (vowel.form === '' || PALI_VOWEL_GLYPHS.includes(vowel.glyph))
  );
}

function isLinkMissing(syllable: WrittenSyllable, previous: WrittenSyllable): boolean {
  return (
    !previous.isLinked &&
    previous.silentLetters === '' &&
    previous.vowel.form !== '' &&
    isSpelledLikePali(previous) &&
    LINKING_FINAL.test(previous.finalLetter) &&
    !CONJUNCT.test(previous.finalLetter + syllable.initial.letters)
  );
}

/** Whether `syllable` is a letter that would usually also close `previous`: ช in ราชการ. */
function isLinkMissingAfterVowel(syllable: WrittenSyllable, previous: WrittenSyllable): boolean {
  return (
    LINKING_FINAL.test(syllable.spelling) &&
    // ส with an unwritten a more often starts the next part of a compound: หอสมุด.
    syllable.spelling !== 'ส' &&
    previous.finalLetter === '' &&
    previous.vowel.final === 'optional'
  );
}

function isHighClass({ initial }: WrittenSyllable): boolean {
  return getConsonantClass(initial.letters) === 'high';
}

const POINTS_PER_SYLLABLE = 4;

const SYLLABLE_PENALTIES: readonly Penalty<[syllable: WrittenSyllable]>[] = [
  // A written vowel is preferred to an unwritten one.
  [4, hasUnwrittenA],
  [4, hasUnwrittenO],
  [7, syllable => hasUnwrittenO(syllable) && !syllable.endsWord && /^[ณษ]/.test(syllable.spelling)],
  [2, ({ vowel, finalLetter }) => vowel.form === '' && finalLetter === 'ร'],
  [12, hasOpenUnwrittenOr],
  // An unwritten a often follows ส or อ, and seldom follows two letters or ends a word.
  [-1, syllable => hasUnwrittenA(syllable) && /^[สอ]$/.test(syllable.spelling)],
  [12, syllable => isBareInitial(syllable) && syllable.spelling.length > 1],
  [20, syllable => hasUnwrittenA(syllable) && syllable.endsWord],
  [20, syllable => hasOpenUnwrittenOr(syllable) && syllable.endsWord && !syllable.startsWord],
  // Two prefixes start a great many nouns.
  [-2, ({ spelling }) => spelling === 'การ' || spelling === 'ความ'],
  // Eight finals are far more common than the rest. Inside a word, ร is mostly an initial.
  [1, ({ finalLetter }) => !NATIVE_FINAL.test(finalLetter)],
  [
    10,
    ({ finalLetter, endsWord, spelling }) =>
      finalLetter === 'ร' && !endsWord && !/[กห]าร$/.test(spelling),
  ],
  // Only Pali and Sanskrit words read a final twice.
  [3, ({ isLinked, finalLetter }) => isLinked && !LINKING_FINAL.test(finalLetter)],
  [8, syllable => syllable.isLinked && !isSpelledLikePali(syllable)],
  // Letters are seldom silent without ์, and ์ seldom silences more than its own letter.
  [2, hasUnmarkedSilentLetters],
  [
    18,
    syllable => hasUnmarkedSilentLetters(syllable) && !COMMON_SILENT_ENDING.test(syllable.spelling),
  ],
  [30, hasUnusualSilencedGroup],
  // Pairs of letters that are one initial in few words.
  [3, ({ initial }) => initial.role === 'trueCluster' && /^[บดฟท]/.test(initial.letters)],
  [9, ({ spelling }) => spelling.startsWith('บริ')],
  [
    10,
    ({ initial, spelling }) =>
      initial.role === 'falseCluster' && !COMMON_FALSE_CLUSTER.test(spelling),
  ],
  [
    30,
    ({ initial, spelling }) => initial.role === 'leadingO' && !LEADING_O_WORDS.includes(spelling),
  ],
  [1, ({ initial, vowel }) => initial.role === 'trueCluster' && vowel.form === ''],
  [3, ({ initial, vowel }) => initial.letters[1] === 'ว' && vowel.form === ''],
  // Rare uses of a vowel.
  [6, ({ vowel }) => vowel.form === '◌็' || vowel.form === 'เ◌อ◌'],
  [
    1,
    ({ vowel, spelling }) =>
      vowel.form === 'ฤ' && (vowel.nucleus === 'i') !== RI_SPELLING.test(spelling),
  ],
  [3, lacksUsualFinal],
  // A syllable that ends in a stop seldom has ่ or ้.
  [
    2,
    ({ toneMark, finalLetter }) =>
      (toneMark === '\u0E48' || toneMark === '\u0E49') &&
      finalLetter !== '' &&
      !isSonorant(finalLetter),
  ],
];

const JUNCTION_PENALTIES: readonly Penalty<
  [syllable: WrittenSyllable, previous: WrittenSyllable]
>[] = [
  // A final that is read again takes an unwritten a (รัฐบาล) or starts ตร or ทร (อัตรา).
  [9, isLinkMissing],
  [2, isLinkMissingAfterVowel],
  [8, (syllable, { isLinked }) => isLinked && !hasUnwrittenA(syllable)],
  [-8, ({ initial }, { isLinked }) => isLinked && /^d?tr$/.test(initial.sound)],
  [
    4,
    (syllable, previous) =>
      hasUnwrittenA(previous) &&
      !previous.startsWord &&
      !syllable.sharesVowel &&
      !isSpelledLikePali(syllable),
  ],
  // After a consonant, อ is a vowel more often than an initial.
  [
    2,
    ({ initial, vowel }, { finalLetter }) =>
      initial.letters === 'อ' && vowel.form === '' && finalLetter !== '',
  ],
  [8, ({ initial }, previous) => initial.letters === 'อ' && isBareInitial(previous)],
  // A high-class letter often leads a sonorant (สนุก) or shares a leading vowel (แสดง).
  [
    -2,
    ({ initial }, previous) =>
      hasUnwrittenA(previous) && isHighClass(previous) && isSonorant(initial.letters),
  ],
  [-2, ({ sharesVowel }) => sharesVowel],
  [
    8,
    ({ sharesVowel, initial }, previous) =>
      sharesVowel &&
      !isHighClass(previous) &&
      !/^(?:จร|มล|กษ|ตล)$/.test(previous.spelling + initial.letters),
  ],
  [4, ({ sharesVowel, vowel }) => sharesVowel && vowel.prefix === 'โ'],
  // These letters take ɔɔ before ร (บริษัท, มรดก, ทรมาน), as บ does in บดี.
  [
    -10,
    ({ spelling }, previous) =>
      hasOpenUnwrittenOr(previous) && /^(?:[บมทธวนห]ร|บดี)/.test(previous.spelling + spelling),
  ],
];

function sumPenalties<Subject extends unknown[]>(
  penalties: readonly Penalty<Subject>[],
  ...subject: Subject
): number {
  return penalties.reduce(
    (sum, [points, appliesTo]) => (appliesTo(...subject) ? sum + points : sum),
    0,
  );
}

export function getSyllablePenalty(syllable: WrittenSyllable): number {
  return POINTS_PER_SYLLABLE + sumPenalties(SYLLABLE_PENALTIES, syllable);
}

/** The penalty for `syllable` following `previous`, which is null at the start of a word. */
export function getJunctionPenalty(
  syllable: WrittenSyllable,
  previous: WrittenSyllable | null,
): number {
  return previous === null ? 0 : sumPenalties(JUNCTION_PENALTIES, syllable, previous);
}
