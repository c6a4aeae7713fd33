import path from 'node:path';
import uniqBy from 'lodash/uniqBy';
import { readCollections } from '../../apps/catalogue/src/readCollections';
import { SOURCE_DIRECTORY } from '../../apps/catalogue/src/sourceDirectory';
import { CHARACTERS } from '../../apps/mobile/src/data/characters';

const CHARACTER_AUDIO_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets/audio');

export interface Clip {
  clipPath: string;
  romanization: string;
}

/** Lists the clip of every character's name and of every catalogue word, once each. */
export function listClips(): Clip[] {
  const characterClips = CHARACTERS.map(({ audioAsset, name }) => ({
    clipPath: path.join(CHARACTER_AUDIO_DIRECTORY, audioAsset),
    romanization: name,
  }));
  const wordClips = readCollections(SOURCE_DIRECTORY).flatMap(collection => collection.words);
  return uniqBy([...characterClips, ...wordClips], clip => clip.clipPath);
}
