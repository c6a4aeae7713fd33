import path from 'node:path';
import uniqBy from 'lodash/uniqBy';
import { readCollections } from '../../apps/catalogue/src/readCollections';
import { SOURCE_DIRECTORY } from '../../apps/catalogue/src/sourceDirectory';
import { CHARACTERS } from '../../apps/mobile/src/data/characters';
import commonWords from '../../apps/mobile/src/data/commonWords.json';
import {
  listCourseExamples,
  listCourseWords,
  toCourseClipName,
} from '../../apps/mobile/src/data/course/courseClips';

const BUNDLED_AUDIO_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets/audio');

export interface Clip {
  clipPath: string;
  romanization: string;
}

function listCourseClips(): Clip[] {
  return [...commonWords, ...listCourseExamples()]
    .filter(({ thai }) => listCourseWords().includes(thai))
    .map(({ thai, romanization }) => ({
      clipPath: path.join(BUNDLED_AUDIO_DIRECTORY, toCourseClipName(thai)),
      romanization,
    }));
}

/** Lists the clip of every character, course word and catalogue word, once each. */
export function listClips(): Clip[] {
  const characterClips = CHARACTERS.map(({ audioAsset, name }) => ({
    clipPath: path.join(BUNDLED_AUDIO_DIRECTORY, audioAsset),
    romanization: name,
  }));
  const wordClips = readCollections(SOURCE_DIRECTORY).flatMap(collection => collection.words);
  return uniqBy([...characterClips, ...listCourseClips(), ...wordClips], clip => clip.clipPath);
}
