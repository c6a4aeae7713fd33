import { getCharacter } from '../../data/characters';
import type { CharacterKind } from '../../data/characters/types';
import { formatNumber } from '../../lib/format';
import type { ExerciseType } from '../progress/types';
import type { Collection } from '../words/types';
import type { Item } from './items';
import { BAND_SIZE, CHARACTER_KINDS, type PracticeSource } from './requests';

export const EXERCISE_LABELS: Record<ExerciseType, string> = {
  recognise: 'Recognise',
  reverse: 'Reverse',
  trace: 'Trace',
  free: 'Free draw',
  class: 'Class',
  tone: 'Tone',
  fonts: 'Fonts',
};

export const KIND_LABELS: Record<CharacterKind, string> = {
  consonant: 'Consonants',
  vowel: 'Vowels',
  tone: 'Tone marks',
  digit: 'Digits',
};

const KIND_NOUNS: Record<CharacterKind, string> = {
  consonant: 'letter',
  vowel: 'vowel',
  tone: 'tone mark',
  digit: 'digit',
};

export function getItemNoun(item: Item): string {
  return item.itemType === 'character' ? KIND_NOUNS[item.character.kind] : item.itemType;
}

export function formatBand(bandIndex: number): string {
  return `${formatNumber(bandIndex * BAND_SIZE + 1)}–${formatNumber((bandIndex + 1) * BAND_SIZE)}`;
}

export function describeSource(source: PracticeSource, collections: Collection[] = []): string {
  switch (source.kind) {
    case 'commonWords':
      return `Common words ${formatBand(source.bandIndex)}`;
    case 'collection':
      return collections.find(({ id }) => id === source.collectionId)?.name ?? 'Collection';
    case 'characters':
      if (source.focusId !== undefined) {
        return `Focus on ${getCharacter(source.focusId).name}`;
      }
      return source.characterKinds.length === CHARACTER_KINDS.length
        ? 'All characters'
        : source.characterKinds.map(kind => KIND_LABELS[kind]).join(', ');
  }
}
