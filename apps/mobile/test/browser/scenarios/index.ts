import { COLLECTION_SCENARIOS } from './collectionScenarios';
import { HOME_SCENARIOS } from './homeScenarios';
import { SESSION_SCENARIOS } from './sessionScenarios';
import { WORD_SCENARIOS } from './wordScenarios';

/** Together the scenarios visit every screen, sheet and error state. */
export const SCENARIOS = {
  ...HOME_SCENARIOS,
  ...SESSION_SCENARIOS,
  ...WORD_SCENARIOS,
  ...COLLECTION_SCENARIOS,
};
