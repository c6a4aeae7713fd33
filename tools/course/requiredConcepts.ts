import type { Syllable } from '@akson/thai';
import { listSyllables, type RomanizedWord } from './wordCharacters';

/** Per concept id, whether reading a syllable depends on that concept. */
const PREDICATE_BY_CONCEPT_ID: Record<string, (syllable: Syllable) => boolean> = {
  'vowel-length': ({ vowel }) => vowel.length === 'short',
  'leading-vowels': ({ vowel }) => /^[เแโใไ]/.test(vowel.form),
  'glide-finals': ({ final }) => final !== null && 'ยว'.includes(final.letter),
  'silent-initial': ({ initial }) => initial.letters === 'อ',
  classes: ({ consonantClass }) => consonantClass === 'high',
  'tone-marks': ({ toneMark }) => toneMark !== null,
  'low-class-tone-marks': ({ toneMark, consonantClass }) =>
    toneMark !== null && consonantClass === 'low',
  'final-sounds': ({ final }) => final !== null && !'งนมยว'.includes(final.letter),
  'live-and-dead': ({ ending }) => ending === 'dead',
  'closed-a': ({ vowel }) => vowel.form === '◌ั◌',
  'low-class-dead': ({ ending, consonantClass }) => ending === 'dead' && consonantClass === 'low',
  'vowels-with-finals': ({ vowel }) => ['◌ำ', 'ใ◌', 'ไ◌', 'เ◌า'].includes(vowel.form),
  'leading-ho': ({ initial }) => initial.role === 'leadingHo',
  'variable-vowels': ({ vowel }) => ['◌ว◌', '◌ือ'].includes(vowel.form),
  clusters: ({ initial }) => initial.role === 'trueCluster',
  'unwritten-o': ({ vowel }) => vowel.isUnwritten && vowel.sound !== 'a',
  'leading-o': ({ initial }) => initial.role === 'leadingO',
  'unwritten-a': ({ vowel }) => vowel.isUnwritten && vowel.sound === 'a',
  'carried-class': ({ classCarriedFrom }) => classCarriedFrom !== null,
  'shortening-sign': ({ vowel }) => vowel.form.includes('◌็'),
  'closed-oe': ({ vowel, final }) => vowel.glyph === 'เ◌อ' && final !== null,
  'silent-letters': ({ silentLetters }) => silentLetters !== '',
  'repetition-and-abbreviation': ({ isRepetition }) => isRepetition,
  'rare-tone-marks': ({ toneRule }) => ['maiTri', 'maiChattawa'].includes(toneRule.condition),
  'linked-finals': ({ final }) => final !== null && final.startsNextSyllable,
  'double-ro': ({ vowel }) => vowel.form.includes('รร'),
  'vowel-rue': ({ vowel }) => vowel.form === 'ฤ',
  'false-clusters': ({ initial }) => initial.role === 'falseCluster',
  'irregular-words': ({ irregularities }) => irregularities.length > 0,
};

/** Returns the ids of the concepts that a learner needs to derive the pronunciation of `word`. */
export function listRequiredConceptIds(word: RomanizedWord): string[] {
  const syllables = listSyllables(word);
  return Object.entries(PREDICATE_BY_CONCEPT_ID)
    .filter(([, predicate]) => syllables.some(predicate))
    .map(([conceptId]) => conceptId);
}
