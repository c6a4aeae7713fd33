import { getConsonantClass, getFinalSound, isSonorant } from './consonants';
import { isSyllabicVowel } from './initials';
import type { Pronunciation, Sounds } from './romanization';
import { hasUnwrittenA, type WrittenSyllable } from './segments';
import { getToneCondition, getToneRule } from './toneRules';
import type { ConsonantClass, SyllableEnding, ToneRule } from './types';

/** A tone rule, with the letter of the previous syllable that supplied its class, if any. */
interface ToneDerivation {
  toneRule: ToneRule;
  classCarriedFrom: string | null;
}

const LIVE_CODA = /^(?:ng|[nmiol])/;
/** Written vowels across which a class is sometimes carried: ประโยค, ตำรวจ, กิเลส, บุรุษ, บัญญัติ. */
const CARRYING_VOWEL_FORMS = ['◌ะ', '◌ำ', '◌ิ', '◌ุ', '◌ั◌', ''];

/** ็ cannot be written under a tone mark, and these closed syllables are usually spoken short. */
const SHORTENING_MARKS_BY_FORM: Readonly<Partial<Record<string, string>>> = {
  'เ◌': '\u0E48\u0E49\u0E4A\u0E4B', // เล่น, เส้น
  'แ◌': '\u0E48\u0E4A\u0E4B', // แข่ง
  '◌อ': '\u0E48\u0E4A\u0E4B', // หน่อย
  'เ◌ิ◌': '\u0E49', // เปิ้ล
};

/** The sounds that the letters of `syllable` stand for. */
export function getWrittenSounds({ initial, vowel, finalLetter }: WrittenSyllable): Sounds {
  return {
    onset: isSyllabicVowel(initial.letters) ? initial.sound : initial.sound + vowel.onset,
    nucleus: vowel.nucleus,
    length: vowel.length,
    coda: getFinalSound(finalLetter) ?? vowel.coda,
  };
}

export function getEnding({ coda, length }: Sounds): SyllableEnding {
  const isLive = coda === '' ? length === 'long' : LIVE_CODA.test(coda);
  return isLive ? 'live' : 'dead';
}

/** The first letter gives an initial its class. ฤ and ฦ count as low, like ร and ล. */
function getInitialClass({ initial }: WrittenSyllable): ConsonantClass {
  return getConsonantClass(initial.letters[0]) ?? 'low';
}

/** The tone rules that can apply to `syllable` when it is spoken as `sounds`, the usual one first. */
export function findToneDerivations(
  syllable: WrittenSyllable,
  previous: WrittenSyllable | null,
  sounds: Sounds,
): ToneDerivation[] {
  const condition = getToneCondition(syllable.toneMark, getEnding(sounds), sounds.length);
  const own = {
    toneRule: getToneRule(getInitialClass(syllable), condition),
    classCarriedFrom: null,
  };
  if (
    previous === null ||
    getInitialClass(previous) === 'low' ||
    !isSonorant(syllable.initial.letters) ||
    !CARRYING_VOWEL_FORMS.includes(previous.vowel.form)
  ) {
    return [own];
  }
  const carried = {
    toneRule: getToneRule(getInitialClass(previous), condition),
    classCarriedFrom: previous.initial.letters[0],
  };
  return hasUnwrittenA(previous) ? [carried, own] : [own, carried];
}

/** The most likely pronunciation of `syllable` after `previous` in the same word. */
export function predictPronunciation(
  syllable: WrittenSyllable,
  previous: WrittenSyllable | null,
): Pronunciation {
  const { vowel, toneMark, finalLetter } = syllable;
  const sounds = getWrittenSounds(syllable);
  if (
    toneMark !== null &&
    finalLetter !== '' &&
    SHORTENING_MARKS_BY_FORM[vowel.form]?.includes(toneMark)
  ) {
    sounds.length = 'short';
  }
  return { ...sounds, tone: findToneDerivations(syllable, previous, sounds)[0].toneRule.tone };
}
