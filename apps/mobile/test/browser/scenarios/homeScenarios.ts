import type { Scenario } from './scenario';

export const HOME_SCENARIOS: Record<string, Scenario> = {
  'first-launch': async (app, inspectState) => {
    await app.launchApp('empty');
    await inspectState('welcome');
    await app.tapControl('I know some letters');
    await app.tapControl(/^ง, /, 'checkbox');
    await app.tapControl(/^ถ, /, 'checkbox');
    await inspectState('known-letters');
    await app.tapControl('Done');
    await inspectState('alphabet');
    await app.tapControl('Clear group: Consonants');
    await app.tapControl('Select group: Tone marks');
    await inspectState('alphabet-end');
    await app.tapControl('Start practice');
    await app.tapControl('Class', 'radio');
    await inspectState('setup-below-minimum');
    await app.tapControl('Back');
    await app.tapControl('Progress', 'tab');
    await inspectState('progress');
    await app.tapControl(/^You can read/);
    await inspectState('readable-words');
  },

  alphabet: async (app, inspectState) => {
    await app.launchApp('sample');
    await inspectState('home');
    await app.tapControl(/^Course/);
    await inspectState('course');
    await app.tapControl('Back');
    await app.tapControl(/^ถ, /);
    await inspectState('consonant');
    await app.getText('In common words').scrollIntoViewIfNeeded();
    await inspectState('consonant-end');
    await app.tapControl(/^Compare with ภ/);
    await inspectState('comparison');
    await app.tapControl('Back');
    await app.tapControl('Back');
    await app.getControl(/^เ◌ะ, /).scrollIntoViewIfNeeded();
    await inspectState('vowels');
    await app.tapControl(/^เ◌อ, /);
    await inspectState('vowel');
    await app.tapControl('Practise this');
    await inspectState('setup-focus');
    await app.tapControl('Remove focus');
    await inspectState('setup');
    await app.tapControl('Words', 'radio');
    await app.tapControl(/^Common words/);
    await inspectState('setup-word-sheet');
  },

  'progress-and-settings': async (app, inspectState) => {
    await app.launchApp('sample');
    await app.setPreviewOptions({ isOffline: true });
    await app.tapControl('Progress', 'tab');
    await inspectState('progress-offline');
    await app.getControl(/sà-rà à: /).scrollIntoViewIfNeeded();
    await inspectState('progress-grid');
    await app.tapControl('Settings');
    await inspectState('settings');
    for (const title of ['Romanisation key', 'Tone rules']) {
      await app.tapControl(title);
      await inspectState(title.toLowerCase().replace(' ', '-'));
      await app.tapControl('Back');
    }
    await app.tapControl('About');
    await inspectState('about');
    await app.tapControl(/^Sarabun/);
    await inspectState('licence-sheet');
    await app.tapControl('Close');
    await app.tapControl('Back');
    await app.tapControl('Reset progress');
    await inspectState('reset-sheet');
    await app.tapControl('Reset');
    await app.tapControl('Back');
    await app.tapControl(/^You can read 0/);
    await inspectState('readable-words-empty');
  },

  'database-failure': async (app, inspectState) => {
    await app.launchAtHome();
    await app.getControl(/^Continue/).waitFor();
    await app.setPreviewOptions({ isDatabaseFailing: true });
    await app.tapControl('Start practice');
    await app.getText('Something went wrong').waitFor();
    await inspectState('screen');
    await app.page.reload();
    await app.getControl('Try again').waitFor();
    await inspectState('startup');
  },
};
