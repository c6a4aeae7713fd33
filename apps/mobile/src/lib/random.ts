import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: Item[], getRandomNumber: RandomSource): Item[] {
  return sortBy(items, () => getRandomNumber());
}

/** Picks one of `items`, which must not be empty, with a probability proportional to its weight. */
export function pickWeighted<Item>(
  items: Item[],
  getWeight: (item: Item) => number,
  getRandomNumber: RandomSource,
): Item {
  let remainingWeight = getRandomNumber() * sumBy(items, getWeight);
  for (const item of items) {
    remainingWeight -= getWeight(item);
    if (remainingWeight < 0) {
      return item;
    }
  }
  return items[items.length - 1];
}
