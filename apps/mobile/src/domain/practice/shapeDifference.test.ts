import { CONFUSABLE_GROUPS } from '../../data/confusables';
import { findDistinctiveStrokes } from './shapeDifference';

test('every confusable pair has a distinctive part on at least one side', () => {
  const pairs = CONFUSABLE_GROUPS.flatMap(group =>
    group.flatMap((glyph, index) => group.slice(index + 1).map(other => [glyph, other])),
  );

  const identicalPairs = pairs.filter(
    ([first, second]) =>
      [...findDistinctiveStrokes(first, second), ...findDistinctiveStrokes(second, first)]
        .length === 0,
  );

  expect(identicalPairs).toEqual([]);
});

test('the distinctive part of ป against บ is the top of its right stem', () => {
  const points = findDistinctiveStrokes('ป', 'บ').flat();

  expect(points.length).toBeGreaterThan(0);
  expect(points.filter(({ x, y }) => x < 0.6 || y > 0.4)).toEqual([]);
});
