import { fireEvent, screen } from '@testing-library/react-native';
import { buildWordInput } from '../../../../test/fixtures/storeFixtures';
import {
  createTouchSender,
  drawGlyph,
  drawStrokes,
  fillField,
  flushUpdates,
  leaveSession,
  openTab,
  practiseCharacter,
  pressControl,
  readPromptLines,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { getStrokeTemplate } from '../../../data/strokes';
import * as grader from '../../../domain/handwriting/gradeDrawing';
import * as drawingCanvas from './DrawingCanvas';

const gradeDrawing = jest.spyOn(grader, 'gradeDrawing');
const renderCanvas = jest.spyOn(drawingCanvas, 'DrawingCanvas');

describe('the canvas', () => {
  const START = { x: 0.25, y: 0.25 };
  const END = { x: 0.5, y: 0.75 };

  beforeEach(async () => {
    await renderApp();
    await pressControl(/^Continue/);
  });

  async function submitStrokes() {
    await flushUpdates();
    await pressControl('Submit');
    return gradeDrawing.mock.lastCall![0].strokes;
  }

  test('makes a dot of a tap', async () => {
    await drawStrokes([[START]]);

    expect(await submitStrokes()).toEqual([[START]]);
  });

  test('ignores a second finger', async () => {
    const sendTouch = createTouchSender();
    sendTouch('Down', START);
    sendTouch('Down', { id: 1, x: 1, y: 1 });
    sendTouch('Move', { id: 1, x: 1, y: 0 });
    sendTouch('Up', { id: 1 });
    sendTouch('Move', END);
    sendTouch('Up', {});

    expect(await submitStrokes()).toEqual([[START, END]]);
  });

  test('keeps a stroke that leaves it on its edge', async () => {
    await drawStrokes([[START, { x: 1.5, y: -0.5 }]]);

    expect(await submitStrokes()).toEqual([[START, { x: 1, y: 0 }]]);
  });

  test('does not render while the finger moves', async () => {
    const sendTouch = createTouchSender();
    renderCanvas.mockClear();

    sendTouch('Down', START);
    sendTouch('Move', END);
    await flushUpdates();

    expect(renderCanvas).not.toHaveBeenCalled();
  });

  test('removes only the last stroke with Undo stroke', async () => {
    await drawStrokes([[START], [END]]);

    await pressControl('Undo stroke');

    expect(await submitStrokes()).toEqual([[START]]);
  });

  test('offers a screen reader an action that skips the question', async () => {
    fireEvent(screen.getByLabelText('Drawing canvas'), 'accessibilityAction');
    await flushUpdates();

    expect(screen.getByText('2 / 10')).toBeOnTheScreen();
  });

  test('removes every stroke with Clear', async () => {
    await drawStrokes([[START], [END]]);

    await pressControl('Clear');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});

describe('writing a look-alike', () => {
  beforeEach(async () => {
    await renderApp();
    await practiseCharacter('ถ', 'Free draw');
    await drawGlyph('ภ');
    await pressControl('Submit');
  });

  test('names the other character and the difference', () => {
    expect(
      screen.getByText('That is closer to ภ. The head of ถ sits inside the letter, not outside.'),
    ).toBeOnTheScreen();
  });

  test('lists the pair in Progress', async () => {
    await leaveSession();
    await pressControl('Back');
    await openTab('Progress');

    expect(
      screen.getByRole('button', { name: 'ภ, ถ, sailing junk · bag, 1 mix-up' }),
    ).toBeOnTheScreen();
  });
});

test('a reversed trace is correct and gets a tip', async () => {
  await renderApp();
  await practiseCharacter('ก', 'Trace');

  await drawStrokes(getStrokeTemplate('ก').strokes.map(stroke => stroke.toReversed()));
  await pressControl('Submit');

  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  expect(screen.getByText(/^Tip: write it in the other direction/)).toBeOnTheScreen();
});

describe('writing a word', () => {
  async function startFreeDrawOn(words: { thai: string; romanization: string; meaning: string }[]) {
    await renderApp({
      settings: { showRomanization: false },
      async arrange({ repository }) {
        const { id } = await repository.collections.createCollection('Class');
        for (const word of words) {
          await repository.words.createWord(buildWordInput({ ...word, collectionIds: [id] }));
        }
      },
    });
    await openTab('Collections');
    await pressControl(/^Class, /);
    await pressControl('Study');
    await pressControl('Free draw', 'radio');
    await pressControl('Start');
  }

  const WORDS = ['กา', 'กี', 'กู', 'กำ'].map((thai, index) => ({
    thai,
    romanization: 'sound',
    meaning: `meaning ${index}`,
  }));

  test('names a wrong character when the average passes', async () => {
    await renderApp();
    await openTab('Words');
    await fillField('Search words', 'ข้าว');
    await pressControl(/^ข้าว, /);
    await pressControl('Write it');

    for (const glyph of 'ข่าว') {
      await drawGlyph(glyph);
      await pressControl(/^(Next character|Submit)$/);
    }

    expect(screen.getByText('Correct, but check ◌้')).toBeOnTheScreen();
  });

  test('in free draw shows a character only once it is written', async () => {
    await startFreeDrawOn(WORDS);
    expect(screen.queryByText(/[\u0E00-\u0E7F]/)).not.toBeOnTheScreen();

    await drawGlyph('ก');
    await pressControl('Next character');

    expect(readPromptLines()).toEqual([
      'Write from memory',
      'ก',
      expect.stringMatching(/^meaning/),
    ]);
  });

  test('in free draw shows the hidden romanisation when the meaning is shared', async () => {
    await startFreeDrawOn(WORDS.map(word => ({ ...word, meaning: 'syllable' })));

    expect(readPromptLines()).toEqual(['Write from memory', 'syllable', 'sound']);
  });
});
