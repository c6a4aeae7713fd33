import type { CharacterDefinition } from './types';

export const TONE_MARK_DEFINITIONS: CharacterDefinition[] = [
  {
    id: 'mai_ek',
    glyph: '◌่',
    thaiName: 'ไม้เอก',
    name: 'máai-èek',
    romanization: 'èek',
    meaning: 'first tone mark',
    soundHint: 'Low tone, or falling on a low-class letter',
    memoryAid: 'One short stroke, like a tiny 1: the first mark.',
  },
  {
    id: 'mai_tho',
    glyph: '◌้',
    thaiName: 'ไม้โท',
    name: 'máai-too',
    romanization: 'too',
    meaning: 'second tone mark',
    soundHint: 'Falling tone, or high on a low-class letter',
    memoryAid: 'A tiny 2 with a sweeping tail: the second mark.',
  },
  {
    id: 'mai_tri',
    glyph: '◌๊',
    thaiName: 'ไม้ตรี',
    name: 'máai-dtrii',
    romanization: 'dtrii',
    meaning: 'third tone mark',
    soundHint: 'High tone, on mid-class letters only',
    memoryAid: 'A tiny 3 has tipped on to its face and kicked up a heel: the third mark.',
  },
  {
    id: 'mai_chattawa',
    glyph: '◌๋',
    thaiName: 'ไม้จัตวา',
    name: 'máai-jàt-dtà-waa',
    romanization: 'jàt-dtà-waa',
    meaning: 'fourth tone mark',
    soundHint: 'Rising tone, on mid-class letters only',
    memoryAid: 'A cross with four arms: the fourth mark.',
  },
];
