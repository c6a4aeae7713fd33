import { act, fireEvent, screen } from '@testing-library/react-native';
import { includeOnly } from '../../../test/fixtures/appFixtures';
import { answerOnce } from '../../../test/fixtures/createTestStore';
import {
  changeAppState,
  flushUpdates,
  leaveSession,
  pressControl,
  startExercise,
} from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import * as masteryRing from '../../components/characters/MasteryRing';

async function longPressCell(glyph: string) {
  fireEvent(screen.getByLabelText(new RegExp(`^${glyph}, `)), 'longPress');
  await flushUpdates();
}

describe('the grid', () => {
  test('keeps an exclusion after a restart', async () => {
    const app = await renderApp();
    await longPressCell('ก');

    await restartApp(app);

    expect(screen.getByLabelText('ก, gɔɔ gài, mastery 0%, excluded')).toBeOnTheScreen();
  });

  test('offers the long press as an accessibility action', async () => {
    await renderApp();

    fireEvent(screen.getByLabelText(/^ก, /), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await flushUpdates();

    expect(screen.getByText('43 of 44 included')).toBeOnTheScreen();
  });

  test('re-renders one cell for a toggle', async () => {
    const renderRing = jest.spyOn(masteryRing, 'MasteryRing');
    await renderApp();
    renderRing.mockClear();

    await longPressCell('ข');

    expect(renderRing.mock.calls.map(([{ glyph }]) => glyph)).toEqual(['ข']);
  });

  test('includes only its own group with Select group', async () => {
    await renderApp({ arrange: app => includeOnly(app, []) });

    await pressControl('Select group: Digits');

    expect(screen.getByText('10 of 10 included')).toBeOnTheScreen();
    expect(screen.getByText('0 of 44 included')).toBeOnTheScreen();
  });

  test('hides the romanisation when the setting is off', async () => {
    await renderApp();
    expect(screen.getByText('gɔɔ')).toBeOnTheScreen();

    await pressControl('Settings');
    await pressControl('Show romanisation', 'switch');
    await pressControl('Back');

    expect(screen.queryByText('gɔɔ')).not.toBeOnTheScreen();
  });
});

describe('Continue', () => {
  test('offers a first practice when there is no last mode', async () => {
    await renderApp();

    await pressControl('Continue, Your first practice: trace 10 letters');

    expect(screen.getByText('Trace the letter')).toBeOnTheScreen();
  });

  test('resumes the last mode after a restart', async () => {
    const app = await renderApp();
    await pressControl('Start practice');
    await pressControl('20', 'radio');
    await startExercise('Reverse');
    await restartApp(app);

    await pressControl('Continue, Reverse · All characters · 20 items');

    expect(screen.getByText('1 / 20')).toBeOnTheScreen();
  });

  test('opens the setup when the last source can no longer start', async () => {
    await renderApp();
    await pressControl(/^Continue/);
    await leaveSession();
    await pressControl('Clear group: Consonants');

    await pressControl(/^Continue/);

    expect(screen.getByText('Include at least 4 characters')).toBeOnTheScreen();
  });

  test('resumes the course at the next lesson', async () => {
    await renderApp({
      settings: { lastMode: { kind: 'course' } },
      arrange: ({ repository }) => repository.progress.completeLesson('first-words'),
    });

    await pressControl(/^Continue, Lesson 2/);

    expect(screen.getByText('ม ม้า')).toBeOnTheScreen();
  });
});

test('shows the Offline badge when the connection drops', async () => {
  const { device } = await renderApp();

  act(() => device.setOffline(true));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('starts a new count and keeps the streak on a return after midnight', async () => {
  const { device } = await renderApp({ arrange: ({ repository }) => answerOnce(repository) });
  expect(screen.getByText('1 answer today')).toBeOnTheScreen();

  await changeAppState('background');
  device.currentTime = new Date(2027, 0, 9, 0, 5);
  await changeAppState('active');

  expect(screen.getByText('0 answers today')).toBeOnTheScreen();
  expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
});

test('starts a review of the due items', async () => {
  await renderApp({
    async arrange({ repository, device }) {
      await answerOnce(repository);
      device.currentTime = new Date(2027, 1, 1);
    },
  });

  await pressControl('Review, 1 due');

  expect(screen.getByLabelText('Question')).toHaveTextContent('ก');
});
