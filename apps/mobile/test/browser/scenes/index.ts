import { COLLECTION_SCENES } from './collectionScenes';
import { HOME_SCENES } from './homeScenes';
import { SESSION_SCENES } from './sessionScenes';
import { WORD_SCENES } from './wordScenes';

/** Together the scenes visit every screen in every state. */
export const SCENES = { ...HOME_SCENES, ...SESSION_SCENES, ...WORD_SCENES, ...COLLECTION_SCENES };
