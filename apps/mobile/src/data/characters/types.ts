import type { ConsonantClass, VowelLength } from '@akson/thai';
import type { PictureName } from '../pictures';

export type CharacterKind = 'consonant' | 'vowel' | 'tone' | 'digit';

/** A vowel's spelling before a final consonant. */
interface ClosedForm {
  /** The two ◌ stand for the initial and the final. Null if the vowel is unwritten. */
  glyph: string | null;
  exampleWord: string;
}

/** One of the 90 cells of the alphabet grid. */
export interface Character {
  /** Stored with mastery, so it never changes. Also a valid Android resource name. */
  id: string;
  /** Vowels and tone marks contain ◌ (U+25CC) in the position of the consonant. */
  glyph: string;
  kind: CharacterKind;
  /** One-based position in `CHARACTERS`, from 1 to 90. */
  order: number;
  thaiName: string;
  /** `thaiName` respelled as input for a Thai text-to-speech voice. */
  spokenThai: string;
  /** The romanised `thaiName`, unique among all characters. */
  name: string;
  /** The short label of a grid cell. Not unique. */
  romanization: string;
  meaning: string;
  consonantClass: ConsonantClass | null;
  /** Null for a non-consonant and for อ, which is silent. */
  initialSound: string | null;
  /** Null for a non-consonant and for a consonant that never ends a syllable. */
  finalSound: string | null;
  vowelLength: VowelLength | null;
  /** Null unless the vowel's spelling changes before a final consonant. */
  closedForm: ClosedForm | null;
  isObsolete: boolean;
  soundHint: string;
  memoryAid: string;
  pictureName: PictureName | null;
  audioAsset: string;
}

/** The fields that every content table supplies. `index.ts` derives or defaults the others. */
export type CharacterDefinition = Pick<
  Character,
  'id' | 'glyph' | 'thaiName' | 'name' | 'romanization' | 'meaning' | 'soundHint' | 'memoryAid'
> &
  Partial<Omit<Character, 'kind' | 'order' | 'audioAsset'>>;

/** An assigned code point of the Thai block that has no grid cell and no mastery. */
export interface Sign {
  /** The code point as a one-character string. */
  codePoint: string;
  /** `codePoint`, after ◌ if it is a combining mark. */
  glyph: string;
  thaiName: string;
  name: string;
  meaning: string;
  soundHint: string;
  /** Null for the rare signs, which the course does not teach. */
  memoryAid: string | null;
}
