import { createUniqueName } from './collectionName';

test('keeps a name that is free', () => {
  expect(createUniqueName('Food', ['Food (2)'])).toBe('Food');
});

test('takes the first free number, ignoring case', () => {
  expect(createUniqueName('Food', ['food', 'FOOD (2)', 'Food (4)'])).toBe('Food (3)');
});

test('shortens a name at the length limit by whole code points', () => {
  const name = '🍜'.repeat(100);
  expect(createUniqueName(name, [name])).toBe(`${'🍜'.repeat(96)} (2)`);
});
