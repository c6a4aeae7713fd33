import { getConsonantClass, getFinalSound, getInitialSound } from '@akson/thai';
import { CONSONANT_DEFINITIONS } from './consonants';
import { DIGIT_DEFINITIONS } from './digits';
import { SIGNS } from './signs';
import { TONE_MARK_DEFINITIONS } from './toneMarks';
import type { Character, CharacterDefinition, CharacterKind, Sign } from './types';
import { VOWEL_DEFINITIONS } from './vowels';

export { SIGNS };

function buildCharacter(
  kind: CharacterKind,
  definition: CharacterDefinition,
): Omit<Character, 'order'> {
  return {
    kind,
    spokenThai: definition.thaiName,
    consonantClass: getConsonantClass(definition.glyph),
    initialSound: getInitialSound(definition.glyph) || null,
    finalSound: getFinalSound(definition.glyph),
    vowelLength: null,
    closedForm: null,
    isObsolete: false,
    pictureName: null,
    audioAsset: `${definition.id}.m4a`,
    ...definition,
  };
}

export const CHARACTERS: Character[] = [
  ...CONSONANT_DEFINITIONS.map(definition => buildCharacter('consonant', definition)),
  ...VOWEL_DEFINITIONS.map(definition => buildCharacter('vowel', definition)),
  ...TONE_MARK_DEFINITIONS.map(definition => buildCharacter('tone', definition)),
  ...DIGIT_DEFINITIONS.map(definition => buildCharacter('digit', definition)),
].map((character, index) => ({ ...character, order: index + 1 }));

const CHARACTER_BY_ID = new Map(CHARACTERS.map(character => [character.id, character]));
const CHARACTER_BY_GLYPH = new Map(CHARACTERS.map(character => [character.glyph, character]));

export function getCharacter(id: string): Character {
  const character = CHARACTER_BY_ID.get(id);
  if (!character) {
    throw new Error(`Unknown character id "${id}"`);
  }
  return character;
}

/**
 * `glyph` is a Character's glyph, or the bare code point of a one-part vowel or tone mark.
 * Bare อ resolves to the consonant, not to the vowel ◌อ.
 */
export function findCharacterByGlyph(glyph: string): Character | undefined {
  const exactMatch = CHARACTER_BY_GLYPH.get(glyph);
  if (exactMatch || glyph.length !== 1) {
    return exactMatch;
  }
  return CHARACTER_BY_GLYPH.get(`◌${glyph}`) ?? CHARACTER_BY_GLYPH.get(`${glyph}◌`);
}

/** `codePoint` is a one-character string. A Sign's glyph, as lessons list it, also matches. */
export function findSign(codePoint: string): Sign | undefined {
  return SIGNS.find(sign => sign.codePoint === codePoint || sign.glyph === codePoint);
}
