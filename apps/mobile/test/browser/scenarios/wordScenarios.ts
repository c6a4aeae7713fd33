import { createFileText, LONGEST_MEANING, LONGEST_THAI, type Scenario } from './scenario';

export const WORD_SCENARIOS: Record<string, Scenario> = {
  words: async (app, inspectState) => {
    await app.launchApp('sample');
    await app.tapControl('Words', 'tab');
    await inspectState('list');
    await app.tapControl('Filter by collection');
    await inspectState('filter-sheet');
    await app.tapControl('Close');
    await app.fillField('Search words', 'zzzz');
    await inspectState('no-results');
    await app.fillField('Search words', 'aroi');
    await app.tapControl(/^อร่อย, /);
    await app.tapControl(/^ร่อย/, 'tab');
    await inspectState('detail-syllables');
    await app.tapControl('Back');
    await app.fillField('Search words', 'rice');
    await app.tapControl(/^ข้าว, /);
    await inspectState('detail');
    await app.tapControl('Add to a collection');
    await inspectState('collection-sheet');
    await app.tapControl('Done');
    await app.tapControl('Write it');
    await app.drawGlyph('ข');
    await app.tapControl('Next character');
    await inspectState('writing');
    await app.writeWord('่าว');
    await inspectState('writing-feedback');
    await app.tapControl('How to read it');
    await inspectState('reading-sheet');
  },

  editor: async (app, inspectState) => {
    await app.launchAtHome();
    await app.tapControl('Words', 'tab');
    await app.tapControl('Own', 'radio');
    await app.getText('No words of your own yet').waitFor();
    await inspectState('own-empty');
    await app.tapControl('Add a word');
    await inspectState('empty');
    await app.fillField('Thai text', 'sawasdee');
    await app.tapControl('Save');
    await app.setPreviewOptions({ isMicrophoneDenied: true });
    await app.tapControl('Record');
    await inspectState('errors-and-denied');
    await app.fillField('Thai text', 'น้ำ');
    await app.tapControl('Thai letters');
    await inspectState('keypad');
    await app.tapControl('Thai letters');
    await app.fillField('Meaning', 'water');
    await app.setPreviewOptions({ isMicrophoneDenied: false });
    await app.tapControl('Microphone access needed');
    await app.getText(/^0:0[1-9] \/ 0:10$/).waitFor();
    await inspectState('recording');
    await app.tapControl('Save');
    await app.getText('Word already exists').waitFor();
    await inspectState('recorded-duplicate');
    await app.tapControl('Back');
    await inspectState('discard-sheet');
  },

  'own-word': async (app, inspectState) => {
    await app.launchApp('sample');
    await app.tapControl('Words', 'tab');
    await app.tapControl(/^ตลาดน้ำ, /);
    await inspectState('detail');
    await app.tapControl('Edit');
    await app.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device busy'));
    });
    await app.tapControl('Record');
    await app.getControl('Delete word').scrollIntoViewIfNeeded();
    await inspectState('recording-failed');
    await app.tapControl('Delete word');
    await inspectState('delete-sheet');
  },

  'deleted-word': async (app, inspectState) => {
    await app.launchApp('sample');
    await app.tapControl('Words', 'tab');
    await app.tapControl(/^จิ้งจก, /);
    await app.tapControl('Write it');
    await app.writeWord('จิ้งจก');
    await app.goToNextStep();
    await inspectState('writing-summary');
    for (const name of [/^จิ้งจก, /, 'Edit', 'Delete word', 'Delete', 'Done']) {
      await app.tapControl(name);
    }
    await app.getText('This word was deleted').waitFor();
    await inspectState('detail');
  },

  'longest-text': async (app, inspectState) => {
    const words = [...'กดนบ'].map((letter, index) => ({
      thai: LONGEST_THAI.slice(0, -1) + letter,
      meaning: LONGEST_MEANING.replaceAll(',', '').concat(` ${index}`),
    }));
    await app.launchAtHome();
    await app.tapControl('Collections', 'tab');
    await app.importFile(createFileText(LONGEST_MEANING.slice(0, 100), words));
    await inspectState('import');
    await app.tapControl('Import');
    await inspectState('collection');
    await app.tapControl(/^ที่นี่/);
    await inspectState('detail');
    await app.tapControl('Edit');
    await inspectState('editor');
    await app.tapControl('Back');
    await app.tapControl('Back');
    for (const exerciseLabel of ['Recognise', 'Reverse', 'Trace', 'Free draw']) {
      await app.tapControl('Study');
      await app.tapControl(exerciseLabel, 'radio');
      await app.tapControl('Start');
      await inspectState(exerciseLabel.toLowerCase().replace(' ', '-'));
      await app.leaveSession();
    }
  },
};
