import { isCombiningMark } from '@akson/thai';
import { CHARACTERS } from '../../data/characters';
import type { Character, CharacterKind, Sign } from '../../data/characters/types';
import type { Word } from '../words/types';

interface ItemText {
  itemId: string;
  thai: string;
  /** A word's pronunciation, or the name of a character or sign. */
  romanization: string | null;
  meaning: string;
}

export interface CharacterItem extends ItemText {
  itemType: 'character';
  character: Character;
}

export interface WordItem extends ItemText {
  itemType: 'word';
  word: Word;
}

export interface SignItem extends ItemText {
  itemType: 'sign';
  sign: Sign;
}

/** An item that has a mastery. */
export type StudyItem = CharacterItem | WordItem;

export type Item = StudyItem | SignItem;

export function toCharacterItem(character: Character): CharacterItem {
  const { id, glyph, name, meaning } = character;
  return { itemType: 'character', itemId: id, thai: glyph, romanization: name, meaning, character };
}

export function toWordItem(word: Word): WordItem {
  const { id, thai, romanization, meaning } = word;
  return { itemType: 'word', itemId: id, thai, romanization, meaning, word };
}

export function toSignItem(sign: Sign): SignItem {
  const { codePoint, glyph, name, meaning } = sign;
  return { itemType: 'sign', itemId: codePoint, thai: glyph, romanization: name, meaning, sign };
}

export function listCharactersOfKind(kind: CharacterKind): Character[] {
  return CHARACTERS.filter(character => character.kind === kind);
}

export function listIncludedCharacters(excludedIds: string[]): CharacterItem[] {
  return CHARACTERS.filter(({ id }) => !excludedIds.includes(id)).map(toCharacterItem);
}

/** Prefixes ◌ to text that starts with a combining mark, which needs a base to be displayed. */
export function toDisplayGlyph(glyph: string): string {
  return isCombiningMark(glyph[0]) ? `◌${glyph}` : glyph;
}

/** The fields that a character and a sign have in common. */
export function getDefinition(item: CharacterItem | SignItem): Character | Sign {
  return item.itemType === 'character' ? item.character : item.sign;
}
