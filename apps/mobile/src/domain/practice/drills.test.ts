import countBy from 'lodash/countBy';
import { createSeededRandom } from '../../../test/createSeededRandom';
import {
  buildContext,
  getCharacterItem,
  listAdjacentRepeats,
} from '../../../test/fixtures/practiceFixtures';
import { buildPairSteps, buildReviewSteps } from './drills';
import { getSubjectId } from './steps';

test.each([
  [0.3, 'recognise'],
  [0.51, 'reverse'],
  [0.76, 'free'],
])('a review at mastery %d asks for %s', (mastery, exerciseType) => {
  const steps = buildReviewSteps(
    [getCharacterItem('ก')],
    buildContext({ masteryById: { ko_kai: mastery } }),
  );

  expect(steps).toMatchObject([{ exerciseType }]);
});

describe('a pair drill', () => {
  const pairIds = [getCharacterItem('ถ').itemId, getCharacterItem('ภ').itemId];

  test('asks each of the pair four times and a third look-alike twice', () => {
    const steps = buildPairSteps(pairIds, buildContext());

    expect(countBy(steps, 'item.thai')).toEqual({ ถ: 4, ภ: 4, ก: 2 });
  });

  test.each([1, 2, 3, 4, 5])('never repeats an item with seed %d', seed => {
    const steps = buildPairSteps(
      pairIds,
      buildContext({ getRandomNumber: createSeededRandom(seed) }),
    );

    expect(listAdjacentRepeats(steps.map(getSubjectId))).toEqual([]);
  });
});
