import { formatPronunciation, parsePronunciation, type Tone } from '@akson/thai';
import { readTsvRows } from './readTsvRows';

const TONE_BY_CONTOUR: Readonly<Record<string, Tone>> = {
  '˧': 'mid',
  '˨˩': 'low',
  '˥˩': 'falling',
  '˦˥': 'high',
  '˩˩˦': 'rising',
};

type SymbolTable = Readonly<Record<string, string>>;

// Each table lists only the IPA symbols that the romanization spells differently.
const ONSET_SYMBOLS: SymbolTable = {
  t͡ɕʰ: 'ch',
  t͡ɕ: 'j',
  kʰ: 'k',
  k: 'g',
  tʰ: 't',
  t: 'dt',
  pʰ: 'p',
  p: 'bp',
  ŋ: 'ng',
  j: 'y',
  ʔ: '',
};
const VOWEL_SYMBOLS: SymbolTable = { ɯ: 'ʉ', ɤ: 'ə' };
const CODA_SYMBOLS: SymbolTable = { t͡ɕʰ: 'ch', ŋ: 'ng', j: 'i', w: 'o', ʔ: '', '\u031A': '' };

const IPA_SYMBOL = /t͡ɕʰ?|.ʰ?/g;
const IPA_SYLLABLE = /^([^aiɯueɛoɔɤ]*)([aiɯueɛoɔɤ])(ː|a\u032F)?([^˥-˩]*)(˧|˨˩|˥˩|˦˥|˩˩˦)$/;

function convertSymbols(ipa: string, table: SymbolTable): string {
  return ipa.replace(IPA_SYMBOL, symbol => table[symbol] ?? symbol);
}

function convertIpaSyllable(ipa: string): string {
  const match = IPA_SYLLABLE.exec(ipa);
  if (match === null) {
    throw new Error(`"${ipa}" is not a Thai syllable in IPA with a tone contour`);
  }
  const [, onset, vowel, vowelSuffix, coda, contour] = match;
  const isDiphthong = vowelSuffix === 'a\u032F';
  // The dictionary marks a short diphthong only by the glottal stop that follows it.
  const isLong = isDiphthong ? coda !== 'ʔ' : vowelSuffix === 'ː';
  return formatPronunciation({
    onset: convertSymbols(onset, ONSET_SYMBOLS),
    nucleus: convertSymbols(vowel, VOWEL_SYMBOLS) + (isDiphthong ? 'a' : ''),
    length: isLong ? 'long' : 'short',
    coda: convertSymbols(coda, CODA_SYMBOLS),
    tone: TONE_BY_CONTOUR[contour],
  });
}

/** Reads a file with the columns `thai` and `ipa` into a map of word → romanized variants. */
export function readPronunciationDictionary(path: string): Map<string, string[]> {
  const dictionary = new Map<string, string[]>();
  for (const [thai, ipa] of readTsvRows(path, ['thai', 'ipa'])) {
    const variant = ipa.split('.').map(convertIpaSyllable).join('-');
    dictionary.set(thai, [...new Set([...(dictionary.get(thai) ?? []), variant])]);
  }
  return dictionary;
}

function toCanonicalForm(romanization: string): string {
  return romanization
    .trim()
    .split(/[\s-]+/)
    .map(syllable => {
      const pronunciation = parsePronunciation(syllable);
      return pronunciation === null ? syllable : formatPronunciation(pronunciation);
    })
    .join('-');
}

/** Whether two romanizations agree in sounds, lengths and tones. A space equals a hyphen. */
export function isSamePronunciation(first: string, second: string): boolean {
  return toCanonicalForm(first) === toCanonicalForm(second);
}
