import { pickWeighted, type RandomSource } from '../../lib/random';
import type { StudyItem } from './items';

const MINIMUM_WEIGHT = 0.1;

export interface SelectionContext {
  /** An item that was never answered has no entry. */
  masteryById: Record<string, number | undefined>;
  getRandomNumber: RandomSource;
}

interface SelectionOptions {
  length: number;
  /** The item that comes first and then as every second item. */
  focusId?: string;
}

/** Draws from at least two `items`, weaker ones more often, and never one twice in a row. */
export function chooseItems(
  items: StudyItem[],
  { length, focusId }: SelectionOptions,
  { masteryById, getRandomNumber }: SelectionContext,
): StudyItem[] {
  const focusItem = items.find(item => item.itemId === focusId);
  const getWeight = (item: StudyItem): number =>
    1 - (masteryById[item.itemId] ?? 0) + MINIMUM_WEIGHT;
  const chosenItems: StudyItem[] = [];
  for (let index = 0; index < length; index++) {
    const candidates = items.filter(item => item !== chosenItems[index - 1]);
    const isFocusIndex = focusItem !== undefined && index % 2 === 0;
    chosenItems.push(
      isFocusIndex ? focusItem : pickWeighted(candidates, getWeight, getRandomNumber),
    );
  }
  return chosenItems;
}
