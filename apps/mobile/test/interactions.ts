import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { getStrokeTemplate } from '../src/data/strokes';
import type { Stroke } from '../src/data/strokes/types';
import { DURATIONS } from '../src/theme/tokens';
import { findCorrectChoiceIndex } from './answerKey';

/** The longest chain of timer ticks between an event and its last render. */
const UPDATE_TICK_COUNT = 6;

/** The tab navigator updates its state on a timer after a switch. */
const TAB_TRANSITION_MILLISECONDS = 60;

async function waitMilliseconds(duration: number) {
  await act(() => new Promise(resolve => setTimeout(resolve, duration)));
}

/** Lets the queries that an event started resolve and render. */
export async function flushUpdates() {
  for (let tick = 0; tick < UPDATE_TICK_COUNT; tick++) {
    await waitMilliseconds(0);
  }
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function pressNext() {
  await waitMilliseconds(DURATIONS.doubleTap);
  await pressControl('Next');
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function openTab(name: string) {
  await pressControl(name);
  await waitMilliseconds(TAB_TRANSITION_MILLISECONDS);
}

export async function practiseCharacter(glyph: string, exerciseLabel: string) {
  await pressControl(new RegExp(`^${glyph}, `));
  await pressControl('Practise this');
  await startExercise(exerciseLabel);
}

export async function startExercise(exerciseLabel: string) {
  await pressControl(exerciseLabel, 'radio');
  await pressControl('Start');
}

/** The returned function takes `x` and `y` as shares of the canvas. */
export function createTouchSender() {
  const { width } = screen.getByLabelText('Drawing canvas').props.style;
  const { config } = getByGestureTestId('ink');
  return (phase: 'Down' | 'Move' | 'Up', { id = 0, x = 0, y = 0 }) =>
    config[`onTouches${phase}`]({ changedTouches: [{ id, x: x * width, y: y * width }] });
}

export async function drawStrokes(strokes: Stroke[]) {
  const sendTouch = createTouchSender();
  for (const [start, ...points] of strokes) {
    sendTouch('Down', start);
    points.forEach(point => sendTouch('Move', point));
    sendTouch('Up', {});
  }
  await flushUpdates();
}

export function drawGlyph(glyph: string) {
  return drawStrokes(getStrokeTemplate(glyph).strokes);
}

function readText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(readText).join('');
}

function readLines(element: ReactTestInstance) {
  return within(element)
    .getAllByText(/./)
    .map(node => readText(node).trim());
}

export function readPromptLines() {
  return readLines(screen.getByLabelText('Question'));
}

function getChoices() {
  return within(screen.getByLabelText('Choices')).getAllByRole('button');
}

export function readChoiceLabels() {
  return getChoices().map(choice => readLines(choice)[0]);
}

export function getChoice(isCorrect: boolean) {
  const correctIndex = findCorrectChoiceIndex(readPromptLines(), readChoiceLabels());
  return getChoices().find((_, index) => (index === correctIndex) === isCorrect)!;
}

export async function answerChoice(isCorrect: boolean) {
  fireEvent.press(getChoice(isCorrect));
  await flushUpdates();
}

export async function leaveSession() {
  await pressControl('Leave session');
  await pressControl('Discard');
}

export async function changeAppState(state: AppStateStatus) {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
  await flushUpdates();
}
