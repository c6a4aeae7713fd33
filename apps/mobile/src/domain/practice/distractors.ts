import { toComparisonKey } from '@akson/collection-format';
import { listLookAlikes } from '../../data/confusables';
import { pickWeighted } from '../../lib/random';
import type { SelectionContext } from './chooseItems';
import type { CharacterItem, StudyItem, WordItem } from './items';

const DISTRACTOR_COUNT = 3;

/** Bounds the search in a list whose words nearly all share one meaning. */
const MAXIMUM_DRAWS_PER_LIST = 20;

/** The weight that a look-alike gains at full mastery. Any other character has a weight of 1. */
const LOOK_ALIKE_WEIGHT = 40;

export interface QuestionContext extends SelectionContext {
  /** The characters that may appear as choices. */
  characters: CharacterItem[];
  /** True if choices may be of another kind, for a confused pair such as ว and ◌า. */
  mixesKinds?: boolean;
  /** The words that may appear as choices. A list is used only when those before it run out. */
  wordLists: WordItem[][];
}

function pickCharacterDistractors(item: CharacterItem, context: QuestionContext): CharacterItem[] {
  const lookAlikes = listLookAlikes(item.thai);
  const mastery = context.masteryById[item.itemId] ?? 0;
  const getWeight = ({ thai }: CharacterItem): number =>
    lookAlikes.includes(thai) ? 1 + LOOK_ALIKE_WEIGHT * mastery : 1;

  let candidates = context.characters.filter(
    ({ character }) =>
      (context.mixesKinds || character.kind === item.character.kind) &&
      character.id !== item.itemId,
  );
  const distractors: CharacterItem[] = [];
  while (distractors.length < DISTRACTOR_COUNT && candidates.length > 0) {
    const distractor = pickWeighted(candidates, getWeight, context.getRandomNumber);
    distractors.push(distractor);
    candidates = candidates.filter(candidate => candidate !== distractor);
  }
  return distractors;
}

/** Splits "House, home (informal)" into "house" and "home". */
function listSenses(meaning: string): string[] {
  return meaning
    .replace(/\([^)]*\)/g, '')
    .split(/[,;]/)
    .map(toComparisonKey);
}

function pickWordDistractors(
  item: WordItem,
  { wordLists, getRandomNumber }: QuestionContext,
): WordItem[] {
  // A spelling stands for the senses of all its homographs, so two choices may share none of them.
  const allWords = [item].concat(...wordLists);
  const listSensesOfSpelling = ({ thai }: WordItem): string[] =>
    allWords.filter(word => word.thai === thai).flatMap(word => listSenses(word.meaning));

  const usedSenses = listSensesOfSpelling(item);
  const distractors: WordItem[] = [];
  for (const words of wordLists) {
    const candidates = [...words];
    const drawLimit = Math.min(words.length, MAXIMUM_DRAWS_PER_LIST);
    for (
      let drawCount = 0;
      drawCount < drawLimit && distractors.length < DISTRACTOR_COUNT;
      drawCount++
    ) {
      const [candidate] = candidates.splice(Math.floor(getRandomNumber() * candidates.length), 1);
      const senses = listSensesOfSpelling(candidate);
      if (!senses.some(sense => usedSenses.includes(sense))) {
        distractors.push(candidate);
        usedSenses.push(...senses);
      }
    }
  }
  return distractors;
}

/** Returns up to three wrong answers of the same kind as `item`. */
export function pickDistractors(item: StudyItem, context: QuestionContext): StudyItem[] {
  return item.itemType === 'character'
    ? pickCharacterDistractors(item, context)
    : pickWordDistractors(item, context);
}
