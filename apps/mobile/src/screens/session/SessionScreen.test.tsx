import { act, fireEvent, screen } from '@testing-library/react-native';
import { includeOnly } from '../../../test/fixtures/appFixtures';
import {
  answerChoice,
  flushUpdates,
  getChoice,
  leaveSession,
  practiseCharacter,
  pressControl,
  pressNext,
  readPromptLines,
  startExercise,
} from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';
import commonWords from '../../data/commonWords.json';

async function queryRows({ services }: TestApp, sql: string) {
  return (await services.sqlDriver.openConnection()).execute(sql);
}

async function finishWithFirstMissed() {
  await practiseCharacter('ก', 'Recognise');
  for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
    await answerChoice(questionIndex > 0);
    await pressNext();
  }
}

test('a wrong answer shows the right one', async () => {
  await renderApp();
  await practiseCharacter('ก', 'Recognise');

  await answerChoice(false);

  expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  expect(screen.getByText('ก gɔɔ gài')).toBeOnTheScreen();
});

test('two taps in one frame record only the first answer', async () => {
  const app = await renderApp();
  await practiseCharacter('ก', 'Recognise');
  const choices = [getChoice(true), getChoice(false)];

  act(() => choices.forEach(choice => fireEvent.press(choice)));
  await flushUpdates();

  expect(await queryRows(app, 'SELECT is_correct FROM attempts')).toEqual([{ is_correct: 1 }]);
});

test('a recognise question plays no sound until it is answered', async () => {
  const { services } = await renderApp();
  await pressControl('Start practice');
  await startExercise('Recognise');
  expect(services.audioPlayer.playClip).not.toHaveBeenCalled();

  await answerChoice(true);

  expect(services.audioPlayer.playClip).toHaveBeenCalledTimes(1);
});

describe('a failed save', () => {
  async function answerWithFailingWrite() {
    const app = await renderApp();
    await practiseCharacter('ก', 'Recognise');
    const connection = await app.services.sqlDriver.openConnection();
    jest.spyOn(connection, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await answerChoice(true);
    return app;
  }

  test('is reported', async () => {
    await answerWithFailingWrite();

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  });

  test('is retried by Next', async () => {
    const { repository } = await answerWithFailingWrite();

    await pressNext();

    expect(await repository.progress.getCharacterMastery()).toEqual({ ko_kai: 0.3 });
  });
});

describe('leaving', () => {
  test('can be cancelled', async () => {
    await renderApp();
    await practiseCharacter('ก', 'Recognise');

    await pressControl('Leave session');
    await pressControl('Keep practising');

    expect(readPromptLines()).toEqual(['ก']);
  });

  test('abandons the session and keeps its answers', async () => {
    const app = await renderApp();
    await practiseCharacter('ก', 'Recognise');
    await answerChoice(true);

    await leaveSession();

    expect(await queryRows(app, 'SELECT state, item_id FROM sessions, attempts')).toEqual([
      { state: 'abandoned', item_id: 'ko_kai' },
    ]);
  });
});

describe('the summary', () => {
  test('shows the score and what a miss was taken for', async () => {
    await renderApp({ arrange: app => includeOnly(app, [...'กขคง']) });

    await finishWithFirstMissed();

    expect(screen.getByLabelText('Score: 9 of 10')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^ก, gɔɔ gài, You chose [ขคง]$/ })).toBeOnTheScreen();
  });

  test('repeats a single miss once', async () => {
    await renderApp();
    await finishWithFirstMissed();

    await pressControl('Repeat missed');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
    expect(readPromptLines()).toEqual(['ก']);
  });
});

test.each([
  ['Class', 'High class'],
  ['Fonts', 'ข'],
])('a correct %s answer raises the mastery', async (exerciseLabel, choiceLabel) => {
  const { repository } = await renderApp();
  await practiseCharacter('ข', exerciseLabel);

  await pressControl(choiceLabel);

  expect(await repository.progress.getCharacterMastery()).toEqual({ kho_khai: 0.3 });
});

describe('Tone feedback', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Start practice');
    await startExercise('Tone');
    await pressControl('Mid');
  });

  test('gives the rule', () => {
    expect(screen.getByText(/^(Low|Mid|High) class \+ .+ = \w+ tone$/)).toBeOnTheScreen();
  });

  test('opens the chart', async () => {
    await pressControl('Tone rules');

    expect(screen.getByLabelText('High class + live ending: rising tone')).toBeOnTheScreen();
  });
});

test('Next stops the sound of the answer', async () => {
  const { services } = await renderApp();
  await practiseCharacter('ก', 'Recognise');
  await answerChoice(true);
  services.audioPlayer.stopPlayback.mockClear();

  await pressNext();

  expect(services.audioPlayer.stopPlayback).toHaveBeenCalledTimes(1);
});

test('a word question comes from the chosen band, without hidden romanisation', async () => {
  await renderApp({ settings: { showRomanization: false } });
  await pressControl('Start practice');
  await pressControl('Words', 'radio');
  await pressControl(/^Common words/);
  await pressControl('101–200', 'radio');

  await pressControl('Start');

  expect(commonWords.slice(100, 200).map(({ thai }) => [thai])).toContainEqual(readPromptLines());
});
