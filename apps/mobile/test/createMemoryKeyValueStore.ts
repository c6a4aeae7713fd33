import type { KeyValueStore } from '../src/services/types';

export function createMemoryKeyValueStore(
  initialValues: Record<string, string> = {},
): KeyValueStore {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
  };
}
