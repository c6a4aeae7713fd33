import type { InitialRole, Irregularity, Syllable } from '@akson/thai';
import compact from 'lodash/compact';
import { findCharacterByGlyph } from '../../data/characters';
import { toDisplayGlyph } from '../practice/items';
import { describeToneRule, TONE_LABELS } from './labels';

/** One row of a syllable's explanation. */
export interface SyllablePart {
  glyph: string;
  sound: string;
  role: string;
  /** The character that the row opens, if it has a cell in the grid. */
  characterId: string | undefined;
  /** The property of the syllable that this part decides. */
  decides?: 'class' | 'ending';
}

/** The role of each letter of an initial. */
const INITIAL_ROLES: Record<InitialRole, string[]> = {
  single: ['First consonant'],
  trueCluster: ['First consonant', 'Blends with the first'],
  falseCluster: ['Two letters, one sound'],
  leadingHo: ['Lends its class to the next letter', 'First consonant'],
  leadingO: ['Lends its class to the next letter', 'First consonant'],
};

const IRREGULARITY_LABELS: Record<Irregularity, string> = {
  tone: 'tone',
  vowelLength: 'vowel length',
  sounds: 'sound',
};

function createPart(glyph: string, sound: string, role: string): SyllablePart {
  return {
    glyph: toDisplayGlyph(glyph),
    sound: sound || 'Silent',
    role,
    characterId: findCharacterByGlyph(glyph)?.id,
  };
}

/** Splits an initial into the letters and the sound of each row. */
function splitInitial({ letters, role, sound }: Syllable['initial']): [string, string][] {
  switch (role) {
    case 'trueCluster':
      // The second sound of a cluster is always the one letter r, l or w.
      return [
        [letters[0], sound.slice(0, -1)],
        [letters[1], sound.slice(-1)],
      ];
    case 'leadingHo':
    case 'leadingO':
      return [
        [letters[0], ''],
        [letters[1], sound],
      ];
    default:
      return [[letters, sound]];
  }
}

function listInitialParts({ initial, vowel, classCarriedFrom }: Syllable): SyllablePart[] {
  // ฤ and ฦ start a syllable without a consonant.
  if (initial.letters === vowel.form[0]) {
    return [];
  }
  const roles = classCarriedFrom
    ? [`Takes the class of ${classCarriedFrom}`]
    : INITIAL_ROLES[initial.role];
  return splitInitial(initial).map(([letters, sound], index) => ({
    ...createPart(letters, sound, roles[index]),
    decides: index === 0 ? 'class' : undefined,
  }));
}

function describeVowel({ vowel, final, ending }: Syllable): string {
  const description = `${vowel.length === 'long' ? 'Long' : 'Short'} vowel`;
  if (vowel.isUnwritten) {
    return `${description}, not written`;
  }
  if (vowel.form === '◌็') {
    return 'Stands for a vowel in this word only';
  }
  const hasOwnLiveEnding = vowel.length === 'short' && final === null && ending === 'live';
  return hasOwnLiveEnding ? `${description} with its own last sound` : description;
}

function createVowelPart(syllable: Syllable): SyllablePart {
  const { vowel, final } = syllable;
  return {
    ...createPart(vowel.glyph, vowel.sound, describeVowel(syllable)),
    glyph: vowel.isUnwritten ? '◌' : vowel.form,
    decides: final ? undefined : 'ending',
  };
}

export function listSyllableParts(syllable: Syllable): SyllablePart[] {
  const { toneMark, final, silentLetters } = syllable;
  const finalRole = final?.startsNextSyllable
    ? 'Last consonant, read again next'
    : 'Last consonant';
  return compact<SyllablePart>([
    ...listInitialParts(syllable),
    toneMark !== null &&
      createPart(toneMark, findCharacterByGlyph(toneMark)?.name ?? '', 'Tone mark'),
    createVowelPart(syllable),
    final && { ...createPart(final.letter, final.sound, finalRole), decides: 'ending' },
    silentLetters !== '' && createPart(silentLetters, '', 'Written but not spoken'),
  ]);
}

/** Returns the tone rule, then a sentence for each way in which the syllable departs from the usual. */
export function explainTone({ toneRule, classCarriedFrom, irregularities }: Syllable): string[] {
  const rule = describeToneRule(toneRule);
  const irregularLabels = irregularities.map(irregularity => IRREGULARITY_LABELS[irregularity]);
  return compact([
    irregularities.includes('tone')
      ? `${rule} would give a ${TONE_LABELS[toneRule.tone].toLowerCase()} tone`
      : rule,
    classCarriedFrom && `The class carries over from ${classCarriedFrom}`,
    irregularLabels.length > 0 && `Irregular ${irregularLabels.join(' and ')}: learn it by heart`,
  ]);
}
