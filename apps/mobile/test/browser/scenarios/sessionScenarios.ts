import { getStrokeTemplate } from '../../../src/data/strokes';
import { truncateStrokes } from '../../../src/domain/handwriting/geometry';
import type { Scenario } from './scenario';

export const SESSION_SCENARIOS: Record<string, Scenario> = {
  choices: async (app, inspectState) => {
    await app.launchAtHome();
    for (const exerciseLabel of ['Reverse', 'Class', 'Tone', 'Fonts']) {
      await app.tapControl('Start practice');
      await app.tapControl(exerciseLabel, 'radio');
      await app.tapControl('Start');
      await app.getChoices().first().tap();
      await inspectState(exerciseLabel.toLowerCase());
      await app.leaveSession();
    }
    await app.practiseCharacter('ง', 'Recognise');
    await inspectState('recognise');
    await app.answerChoice(true);
    await inspectState('recognise-correct');
    await app.tapControl('Leave session');
    await inspectState('leave-sheet');
    await app.tapControl('Keep practising');
    for (let questionIndex = 1; questionIndex < 10; questionIndex++) {
      await app.goToNextStep();
      await app.answerChoice(questionIndex !== 3 && questionIndex !== 7);
    }
    await app.goToNextStep();
    await inspectState('summary');
  },

  drawing: async (app, inspectState) => {
    const { strokes } = getStrokeTemplate('ถ');
    await app.launchAtHome();
    await app.practiseCharacter('ถ', 'Trace');
    await inspectState('trace-empty');
    await app.drawStrokes(truncateStrokes(strokes, 0.6));
    await inspectState('trace');
    await app.tapControl('Submit');
    await inspectState('trace-unfinished');
    await app.leaveSession();
    await app.tapControl('Back');
    await app.tapControl(/^Continue/);
    await app.drawStrokes(strokes.map(stroke => [...stroke].reverse()));
    await app.tapControl('Submit');
    await inspectState('trace-tip');
    await app.leaveSession();
    await app.practiseCharacter('ถ', 'Free draw');
    await app.drawGlyph('ภ');
    await app.tapControl('Submit');
    await inspectState('free-look-alike');
    await app.leaveSession();
    await app.tapControl('Back');
    await app.practiseCharacter('เ◌ือ', 'Trace');
    await inspectState('trace-vowel');
    await app.drawNamedGlyph();
    await inspectState('trace-correct');
  },

  lesson: async (app, inspectState) => {
    await app.launchAtHome();
    await app.tapControl('Clear group: Consonants');
    await app.tapControl(/^Lesson 1/);
    await app.tapControl('Start lesson 1');
    const stateNames = new Map([
      ['New vowel', 'introduction'],
      ['New idea', 'concept'],
      ['Check the idea', 'concept-check'],
      ['Read this word', 'reading'],
      ['Trace the word', 'word-correct'],
    ]);
    await app.getControl('Leave session').waitFor();
    while (await app.getControl('Leave session').isVisible()) {
      const instruction = await app.page.getByRole('heading').first().innerText();
      await app.answerLessonStep();
      const stateName = stateNames.get(instruction);
      if (stateName) {
        stateNames.delete(instruction);
        await inspectState(stateName);
      }
      await app.goToNextStep();
    }
    await inspectState('summary');
  },
};
