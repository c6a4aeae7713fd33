import { createKeyValueStore } from './keyValueStore';

// Under Jest, createMMKV returns the library's own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored string', () => {
  const store = createKeyValueStore();
  store.setString('theme', 'dark');

  expect(store.getString('theme')).toBe('dark');
});

test('returns undefined for a missing key', () => {
  const store = createKeyValueStore();

  expect(store.getString('theme')).toBeUndefined();
});
