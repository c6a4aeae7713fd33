export type Tone = 'mid' | 'low' | 'falling' | 'high' | 'rising';
export type ConsonantClass = 'mid' | 'high' | 'low';
export type VowelLength = 'short' | 'long';
export type SyllableEnding = 'live' | 'dead';

/** What selects the tone besides the class: the tone mark or, without one, the ending. */
export type ToneCondition =
  'live' | 'deadShort' | 'deadLong' | 'maiEk' | 'maiTho' | 'maiTri' | 'maiChattawa';

export interface ToneRule {
  consonantClass: ConsonantClass;
  condition: ToneCondition;
  /** The tone that the rule gives. An irregular syllable is spoken with another. */
  tone: Tone;
}

/**
 * - `trueCluster`: both letters are pronounced (กลาง).
 * - `falseCluster`: two letters make one sound (ทราบ, จริง).
 * - `leadingHo`, `leadingO`: a silent ห or อ gives the syllable its class (หมา, อยู่).
 */
export type InitialRole = 'single' | 'trueCluster' | 'falseCluster' | 'leadingHo' | 'leadingO';

export interface InitialConsonant {
  /** One or two consonant letters, or ฤ or ฦ where that vowel starts the syllable. */
  letters: string;
  /** Romanized sound; empty for อ. */
  sound: string;
  role: InitialRole;
}

export interface SyllableVowel {
  /** The form written in this syllable, such as `◌ั◌` or `เ◌ีย`; empty if `isUnwritten`. */
  form: string;
  isUnwritten: boolean;
  /** Romanized sound as spoken, without a tone: `aa`, `ʉʉa`, `am`, `ai`, `rʉ`. */
  sound: string;
  /** Length as spoken. */
  length: VowelLength;
  /** The one of the 32 traditional vowels that `form` stands for, such as `◌ะ` for `◌ั◌`. */
  glyph: string;
}

export interface FinalConsonant {
  letter: string;
  /** Romanized sound as spoken: ย is `i`, and ว is `o` or `u`. */
  sound: string;
  /** True for ล in ผลไม้, which is read again as the next syllable's initial. */
  startsNextSyllable: boolean;
}

/** A property in which the spoken syllable differs from what the rules give. */
export type Irregularity = 'tone' | 'vowelLength' | 'sounds';

export interface Syllable {
  /** The syllable's Thai letters. A letter that two syllables share appears in both. */
  spelling: string;
  romanization: string;
  initial: InitialConsonant;
  /** The class that the tone rule uses. */
  consonantClass: ConsonantClass;
  /** The letter of the previous syllable that supplies `consonantClass`: ต in ตลาด. */
  classCarriedFrom: string | null;
  vowel: SyllableVowel;
  final: FinalConsonant | null;
  /** Unpronounced letters and marks after the vowel, such as `ทร์` in จันทร์; often empty. */
  silentLetters: string;
  ending: SyllableEnding;
  /** The combining character, U+0E48 to U+0E4B. */
  toneMark: string | null;
  /** The tone as spoken. */
  tone: Tone;
  toneRule: ToneRule;
  /** True for the copy of a syllable that ๆ stands for. */
  isRepetition: boolean;
  irregularities: Irregularity[];
}

export interface WordReading {
  romanization: string;
  /** `checked`: the given romanization selected the analysis. `spelling`: the rules alone did. */
  basis: 'checked' | 'spelling';
  syllables: Syllable[];
}
