import { createMemoryKeyValueStore } from '../../test/createMemoryKeyValueStore';
import releasedSettings from '../../test/fixtures/release-1.0/settings.json';
import { createSettingsStore } from './settings';

function readSettings(storedText: string) {
  return createSettingsStore(createMemoryKeyValueStore({ settings: storedText })).getSettings();
}

test('a change survives a restart', () => {
  const keyValueStore = createMemoryKeyValueStore();

  createSettingsStore(keyValueStore).updateSettings({ strictness: 'lenient' });

  expect(createSettingsStore(keyValueStore).getSettings().strictness).toBe('lenient');
});

test.each(['{}', '{"theme":', 'null', '[]', ''])(
  'the stored text %j gives the defaults',
  storedText => {
    expect(readSettings(storedText)).toEqual({
      showRomanization: true,
      autoplayAudio: true,
      prefersPhoneVoice: true,
      strictness: 'normal',
      theme: 'system',
      hasSeenWelcome: false,
      lastMode: null,
      cachedStreakLength: 0,
    });
  },
);

test('an invalid field does not reset the others', () => {
  expect(readSettings('{"theme":"dark","lastMode":{"kind":"practice"}}')).toMatchObject({
    theme: 'dark',
    lastMode: null,
  });
});

test('the settings of release 1.0 are read whole', () => {
  expect(readSettings(JSON.stringify(releasedSettings))).toMatchObject(releasedSettings);
});
