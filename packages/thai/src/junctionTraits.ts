import { getConsonantClass, isSonorant } from './consonants';
import { hasUnwrittenA, type WrittenSyllable } from './segments';
import {
  hasOpenUnwrittenOr,
  isBareInitial,
  isLinkingLetter,
  isSpelledLikePali,
} from './syllableTraits';

type JunctionTrait = (syllable: WrittenSyllable, previous: WrittenSyllable) => boolean;

/** A final and an initial that form one Pali conjunct, with no vowel between them: วัตถุ, ปัจจัย. */
const CONJUNCT = /^(?:[จช][จฉชฌ]|[ฏษ][ฏฐ]|[ตท][ตถทธ]|ป[ปผ]|สส)/;
/** Pairs that share a leading vowel although the first is not high class: เจริญ, แมลง, เกษตร, เตลิด. */
const VOWEL_SHARING_PAIRS = ['จร', 'มล', 'กษ', 'ตล'];
/** Letters that take an unwritten ɔɔ before ร (บริษัท, มรดก, ทรมาน), as บ does in บดี. */
const USUAL_UNWRITTEN_OR = /^(?:[บมทธวนห]ร|บดี)/;

function isHighClass({ initial }: WrittenSyllable): boolean {
  return getConsonantClass(initial.letters) === 'high';
}

export const isFinalLeftUnlinked: JunctionTrait = (syllable, previous) =>
  !previous.isLinked &&
  previous.silentLetters === '' &&
  previous.vowel.form !== '' &&
  isLinkingLetter(previous.finalLetter) &&
  isSpelledLikePali(previous) &&
  !CONJUNCT.test(previous.finalLetter + syllable.initial.letters);

export const isInitialLeftUnlinked: JunctionTrait = ({ spelling }, previous) =>
  previous.finalLetter === '' &&
  previous.vowel.final === 'optional' &&
  isLinkingLetter(spelling) &&
  // A bare ส more often starts the next part of a compound: หอสมุด.
  spelling !== 'ส';

export const linksToWrittenVowel: JunctionTrait = (syllable, previous) =>
  previous.isLinked && !hasUnwrittenA(syllable);

export const linksToRoCluster: JunctionTrait = ({ initial }, previous) =>
  previous.isLinked && (initial.sound === 'dtr' || initial.sound === 'tr');

export const linksToNativeSyllable: JunctionTrait = (syllable, previous) =>
  hasUnwrittenA(previous) &&
  !previous.startsWord &&
  !syllable.sharesVowel &&
  !isSpelledLikePali(syllable);

export const startsWithBareOAfterFinal: JunctionTrait = ({ initial, vowel }, previous) =>
  initial.letters === 'อ' && vowel.form === '' && previous.finalLetter !== '';

export const startsWithOAfterBareInitial: JunctionTrait = ({ initial }, previous) =>
  initial.letters === 'อ' && isBareInitial(previous);

export const isSonorantAfterHighClass: JunctionTrait = ({ initial }, previous) =>
  hasUnwrittenA(previous) && isHighClass(previous) && isSonorant(initial.letters);

export const sharesLeadingVowel: JunctionTrait = ({ sharesVowel }) => sharesVowel;

export const sharesVowelWithUnlikelyLetter: JunctionTrait = ({ sharesVowel, initial }, previous) =>
  sharesVowel &&
  !isHighClass(previous) &&
  !VOWEL_SHARING_PAIRS.includes(previous.spelling + initial.letters);

export const sharesSaraO: JunctionTrait = ({ sharesVowel, vowel }) =>
  sharesVowel && vowel.prefix === 'โ';

export const followsUsualUnwrittenOr: JunctionTrait = ({ spelling }, previous) =>
  hasOpenUnwrittenOr(previous) && USUAL_UNWRITTEN_OR.test(previous.spelling + spelling);
