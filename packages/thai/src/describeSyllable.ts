import { findIrregularities } from './irregularities';
import { getPreviousSyllable, type ParsedSyllable } from './parseSearch';
import { formatCoda, formatNucleus, formatPronunciation } from './romanization';
import { findToneDerivations, getEnding } from './soundRules';
import type { FinalConsonant, InitialConsonant, Syllable, SyllableVowel } from './types';

function describeInitial({ written, spoken }: ParsedSyllable): InitialConsonant {
  // The `r` of grìt in อังกฤษ belongs to the vowel ฤ, not to ก.
  return written.vowel.onset === '' ? { ...written.initial, sound: spoken.onset } : written.initial;
}

function describeVowel({ written: { vowel }, spoken }: ParsedSyllable): SyllableVowel {
  return {
    form: vowel.form,
    isUnwritten: vowel.form === '',
    sound: vowel.onset + formatNucleus(spoken) + vowel.coda,
    length: spoken.length,
    glyph: vowel.glyph,
  };
}

function describeFinal({ written, spoken }: ParsedSyllable): FinalConsonant | null {
  return written.finalLetter === ''
    ? null
    : {
        letter: written.finalLetter,
        sound: formatCoda(spoken),
        startsNextSyllable: written.isLinked,
      };
}

/** Explains `syllable`, which follows `preceding` in the text. */
export function describeSyllable(
  syllable: ParsedSyllable,
  preceding: ParsedSyllable | undefined,
): Syllable {
  const { written, spoken, isRepetition } = syllable;
  const previous = getPreviousSyllable(written, preceding);
  const derivations = findToneDerivations(written, previous, spoken);
  const { toneRule, classCarriedFrom } =
    derivations.find(derivation => derivation.toneRule.tone === spoken.tone) ?? derivations[0];
  return {
    spelling: written.spelling,
    romanization: formatPronunciation(spoken),
    initial: describeInitial(syllable),
    consonantClass: toneRule.consonantClass,
    classCarriedFrom,
    vowel: describeVowel(syllable),
    final: describeFinal(syllable),
    silentLetters: written.silentLetters,
    ending: getEnding(spoken),
    toneMark: written.toneMark,
    tone: spoken.tone,
    toneRule,
    isRepetition,
    irregularities: findIrregularities(written, previous, spoken),
  };
}
