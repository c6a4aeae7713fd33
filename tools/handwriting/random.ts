import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniformly distributed number from `minimum` up to `maximum`. */
export type RandomSource = (minimum: number, maximum: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);
  return (minimum, maximum) => minimum + (maximum - minimum) * uniformFloat64(generator);
}
