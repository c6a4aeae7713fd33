import type { Pronunciation, Sounds } from './romanization';
import type { WrittenSyllable } from './segments';
import { findToneDerivations, getWrittenSounds } from './soundRules';
import type { Irregularity } from './types';

/** For each spelling, the sounds that it has in some words besides its regular one. */
type AlternativeSounds = Readonly<Partial<Record<string, readonly string[]>>>;

const ALTERNATIVE_ONSETS: AlternativeSounds = {
  ฑ: ['d'], // บัณฑิต
};
const ALTERNATIVE_NUCLEI: AlternativeSounds = {
  ฤ: ['ə'], // ฤกษ์
};
const ALTERNATIVE_CODAS: AlternativeSounds = {
  ส: ['s'], // เทนนิส
  ซ: ['s'], // กรีซ
  ศ: ['s'], // ออฟฟิศ
  ช: ['ch'], // แซนด์วิช
  ฟ: ['f'], // กอล์ฟ
  ล: ['l', 'o'], // อีเมล
};

/** Long vowels that many words shorten. Of the others, only ◌่า is shortened (ท่าน). */
const SHORTENABLE_NUCLEI = ['e', 'ɛ', 'o', 'ɔ', 'ə'];

function isKnownSound(
  sound: string,
  regularSound: string,
  alternatives: readonly string[] = [],
): boolean {
  return sound === regularSound || alternatives.includes(sound);
}

function canBeShort({ vowel, toneMark }: WrittenSyllable): boolean {
  return (
    vowel.length === 'short' ||
    SHORTENABLE_NUCLEI.includes(vowel.nucleus) ||
    (vowel.form === '◌า' && toneMark === '\u0E48')
  );
}

/**
 * Whether `written` can be spoken with `sounds`. Only known alternatives count, so that a
 * romanization in another scheme (`kài` for ไก่) is not presented as an irregular word.
 */
export function canBeSpokenAs(written: WrittenSyllable, sounds: Sounds): boolean {
  const { onset, nucleus, coda } = getWrittenSounds(written);
  return (
    isKnownSound(sounds.onset, onset, ALTERNATIVE_ONSETS[written.initial.letters]) &&
    isKnownSound(sounds.nucleus, nucleus, ALTERNATIVE_NUCLEI[written.vowel.glyph]) &&
    isKnownSound(sounds.coda, coda, ALTERNATIVE_CODAS[written.finalLetter]) &&
    (sounds.length === 'long' || canBeShort(written))
  );
}

export function findIrregularities(
  written: WrittenSyllable,
  previous: WrittenSyllable | null,
  spoken: Pronunciation,
): Irregularity[] {
  const { onset, nucleus, length, coda } = getWrittenSounds(written);
  const derivations = findToneDerivations(written, previous, spoken);
  const irregularities: Irregularity[] = [];
  if (derivations.every(({ toneRule }) => toneRule.tone !== spoken.tone)) {
    irregularities.push('tone');
  }
  if (spoken.length !== length) {
    irregularities.push('vowelLength');
  }
  if (spoken.onset !== onset || spoken.nucleus !== nucleus || spoken.coda !== coda) {
    irregularities.push('sounds');
  }
  return irregularities;
}
