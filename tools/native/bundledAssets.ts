import path from 'node:path';
import { CHARACTERS } from '../../apps/mobile/src/data/characters';
import { listCourseWords, toCourseClipName } from '../../apps/mobile/src/data/course/courseClips';
import { FONT_FAMILIES } from '../../apps/mobile/src/theme/tokens';
import { CLIPS_DIRECTORY, FONTS_DIRECTORY } from './projectPaths';

export const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map(family => `${family}.ttf`);

export const CLIP_FILE_NAMES = [
  ...CHARACTERS.map(character => character.audioAsset),
  ...listCourseWords().map(toCourseClipName),
];

export const BUNDLED_ASSET_PATHS = [
  ...FONT_FILE_NAMES.map(fileName => path.join(FONTS_DIRECTORY, fileName)),
  ...CLIP_FILE_NAMES.map(fileName => path.join(CLIPS_DIRECTORY, fileName)),
];
