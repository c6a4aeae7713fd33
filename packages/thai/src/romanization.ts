import type { Tone, VowelLength } from './types';

/** The sounds of one syllable, in the letters of the app's romanization. */
export interface Sounds {
  /** Initial consonant or cluster; empty for a glottal stop. */
  onset: string;
  /** Vowel quality in its short spelling: a, i, ʉ, u, e, ɛ, o, ɔ, ə, ia, ʉa or ua. */
  nucleus: string;
  length: VowelLength;
  /** Final sound, with `i` and `o` for the two glides; empty in an open syllable. */
  coda: string;
}

export interface Pronunciation extends Sounds {
  tone: Tone;
}

const DIACRITIC_BY_TONE: Readonly<Record<Tone, string>> = {
  mid: '',
  low: '\u0300',
  falling: '\u0302',
  high: '\u0301',
  rising: '\u030C',
};
const TONES = Object.keys(DIACRITIC_BY_TONE) as Tone[];

const ONSET_PATTERN = '((?:ng|ch|dt|bp|[gkjsydtnbpfmrlwh])[rlw]?)?';
/** Vowel letter, tone diacritic, the same letter again if long, and the `a` of a diphthong. */
const NUCLEUS_PATTERN = '([aiʉueɛoɔə])([\u0300\u0301\u0302\u030C]?)(\\2?)(a?)';
const CODA_PATTERN = '([iou]?)((?:ng|ch|[ktpnmfsl])?s?)';
const SYLLABLE = new RegExp(`^${ONSET_PATTERN}${NUCLEUS_PATTERN}${CODA_PATTERN}$`);

/** Spells the vowel without a tone. A diphthong before a glide is not doubled: `uai`, `iao`. */
export function formatNucleus({ nucleus, length, coda }: Sounds): string {
  const isTriphthong = nucleus.length > 1 && (coda === 'i' || coda === 'o');
  return length === 'long' && !isTriphthong ? nucleus[0] + nucleus : nucleus;
}

export function formatCoda({ nucleus, coda }: Sounds): string {
  return nucleus === 'i' && coda === 'o' ? 'u' : coda;
}

export function formatPronunciation(pronunciation: Pronunciation): string {
  const vowel = formatNucleus(pronunciation);
  const markedVowel = vowel[0] + DIACRITIC_BY_TONE[pronunciation.tone] + vowel.slice(1);
  return (pronunciation.onset + markedVowel + formatCoda(pronunciation)).normalize('NFC');
}

/** Parses one romanized syllable, or returns null if `syllable` is not in the app's scheme. */
export function parsePronunciation(syllable: string): Pronunciation | null {
  const match = SYLLABLE.exec(syllable.normalize('NFD'));
  if (match === null) {
    return null;
  }
  const [, onset = '', vowel, diacritic, repeatedVowel, diphthongEnd, glide, consonants] = match;
  const isLong = repeatedVowel !== '' || (diphthongEnd !== '' && glide !== '');
  return {
    onset,
    nucleus: vowel + diphthongEnd,
    length: isLong ? 'long' : 'short',
    coda: glide.replace('u', 'o') + consonants,
    tone: TONES.find(tone => DIACRITIC_BY_TONE[tone] === diacritic) ?? 'mid',
  };
}
