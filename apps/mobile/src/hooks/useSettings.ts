import { useCallback, useSyncExternalStore } from 'react';
import { createRequiredContext } from '../lib/createRequiredContext';
import type { Settings, SettingsStore } from '../store/settings';
import { SAVE_FAILED_MESSAGE } from './useRepository';
import { useToast } from './useToast';

const [SettingsContext, useSettingsStore] = createRequiredContext<SettingsStore>('SettingsContext');

export { SettingsContext };

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const store = useSettingsStore();
  return useSyncExternalStore(store.subscribe, () => store.getSettings()[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useSettingsStore();
  const showToast = useToast();
  return useCallback(
    changes => {
      try {
        store.updateSettings(changes);
      } catch {
        showToast(SAVE_FAILED_MESSAGE);
      }
    },
    [store, showToast],
  );
}
