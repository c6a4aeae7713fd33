import countBy from 'lodash/countBy';
import {
  buildContext,
  getCharacterItems,
  listAdjacentRepeats,
} from '../../../test/fixtures/practiceFixtures';
import { chooseItems } from './chooseItems';

const ITEMS = getCharacterItems('ก ข ค ง');

test('never chooses one item twice in a row', () => {
  const chosenItems = chooseItems(ITEMS, { length: 500 }, buildContext());

  expect(listAdjacentRepeats(chosenItems)).toEqual([]);
});

test('weights an item by 1.1 minus its mastery', () => {
  const context = buildContext({ masteryById: { ko_kai: 1, kho_khai: 0.5 } });

  const firstItems = Array.from(
    { length: 29_000 },
    () => chooseItems(ITEMS, { length: 1 }, context)[0],
  );

  const counts = countBy(firstItems, 'thai');
  expect([...'กขคง'].map(glyph => Math.round(counts[glyph] / 1000))).toEqual([1, 6, 11, 11]);
});

test('puts the focus item first and then at every second index only', () => {
  const chosenItems = chooseItems(ITEMS, { length: 6, focusId: 'kho_khai' }, buildContext());

  expect(chosenItems.map(({ thai }) => thai === 'ข')).toEqual([
    true,
    false,
    true,
    false,
    true,
    false,
  ]);
});
