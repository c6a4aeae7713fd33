import { getCharacterItems } from '../../../test/fixtures/practiceFixtures';
import type { SessionRequest } from './requests';
import { advanceStep, applyAnswer, createSessionState, listMisses } from './sessionState';
import type { DrawingQuestion } from './steps';

const CORRECT = { isCorrect: true, score: 1, mistakenFor: null };
const INCORRECT = { isCorrect: false, score: 0, mistakenFor: null };
const LESSON: SessionRequest = { kind: 'lesson', lessonId: 'first-words' };
const REVIEW: SessionRequest = { kind: 'review' };

function createState(request: SessionRequest, glyphs: string) {
  const steps = getCharacterItems(glyphs).map((item): DrawingQuestion => ({
    kind: 'drawing',
    exerciseType: 'trace',
    item,
  }));
  return createSessionState({ id: 'session', request, steps });
}

function playToEnd(request: SessionRequest, glyphs: string, missedIndices: number[]) {
  let state = createState(request, glyphs);
  while (state.stepIndex < state.steps.length) {
    state = advanceStep(
      applyAnswer(state, missedIndices.includes(state.stepIndex) ? INCORRECT : CORRECT),
    );
  }
  return {
    ...state,
    askedGlyphs: state.steps.map(step => (step as DrawingQuestion).item.thai).join(' '),
  };
}

test('a second answer to one step is ignored', () => {
  const state = applyAnswer(applyAnswer(createState(REVIEW, 'ก ข'), CORRECT), INCORRECT);

  expect(state.results.map(({ answer }) => answer.isCorrect)).toEqual([true]);
});

test('a miss outside a lesson does not return', () => {
  expect(playToEnd(REVIEW, 'ก ข', [0]).askedGlyphs).toBe('ก ข');
});

test('listMisses reports an item once, however often it was missed', () => {
  expect(listMisses(playToEnd(REVIEW, 'ก ข ก', [0, 2]).results)).toHaveLength(1);
});

describe('a miss in a lesson', () => {
  test('returns after three other steps', () => {
    expect(playToEnd(LESSON, 'ก ข ค ง จ', [0]).askedGlyphs).toBe('ก ข ค ง ก จ');
  });

  test('does not return beside a question on the same item', () => {
    expect(playToEnd(LESSON, 'ก ข ค ง ก จ', [0]).askedGlyphs).toBe('ก ข ค ง ก จ ก');
  });

  test('returns after an earlier question when it was the last step', () => {
    expect(playToEnd(LESSON, 'ก ข', [1]).askedGlyphs).toBe('ก ข ก ข');
  });

  test('returns only once', () => {
    expect(playToEnd(LESSON, 'ก ข', [0, 2]).askedGlyphs).toBe('ก ข ก');
  });

  test('counts once in the results', () => {
    expect(playToEnd(LESSON, 'ก ข', [0]).results.map(({ answer }) => answer.isCorrect)).toEqual([
      false,
      true,
    ]);
  });
});
