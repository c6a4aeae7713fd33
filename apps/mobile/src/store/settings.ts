import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';
import * as z from 'zod/mini';
import { practiceRequestSchema } from '../domain/practice/requests';
import type { KeyValueStore, Unsubscribe } from '../services/types';

const SETTINGS_KEY = 'settings';

const lastModeSchema = z.union([practiceRequestSchema, z.object({ kind: z.literal('course') })]);

/** Each field falls back to its default alone, so one corrupt value does not reset the others. */
const settingsSchema = z.object({
  showRomanization: z.catch(z.boolean(), true),
  autoplayAudio: z.catch(z.boolean(), true),
  prefersPhoneVoice: z.catch(z.boolean(), true),
  strictness: z.catch(z.enum(['lenient', 'normal']), 'normal'),
  theme: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
  hasSeenWelcome: z.catch(z.boolean(), false),
  lastMode: z.catch(z.nullable(lastModeSchema), null),
  /** Shown in the header until the database has answered. */
  cachedStreakLength: z.catch(z.int().check(z.nonnegative()), 0),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): void;
  subscribe(onChange: () => void): Unsubscribe;
}

function readSettings(keyValueStore: KeyValueStore): Settings {
  const storedValue = attempt(JSON.parse, keyValueStore.getString(SETTINGS_KEY) ?? '{}');
  return settingsSchema.parse(isPlainObject(storedValue) ? storedValue : {});
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const listeners = new Set<() => void>();
  let settings = readSettings(keyValueStore);
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      const updatedSettings = { ...settings, ...changes };
      keyValueStore.setString(SETTINGS_KEY, JSON.stringify(updatedSettings));
      settings = updatedSettings;
      listeners.forEach(listener => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
