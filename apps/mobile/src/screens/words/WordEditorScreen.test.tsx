import { act, screen } from '@testing-library/react-native';
import { RECORDED_BASE64 } from '../../../test/createTestServices';
import { addFoodCollection, readLastPlayedFile } from '../../../test/fixtures/appFixtures';
import {
  changeAppState,
  fillField,
  flushUpdates,
  openTab,
  pressControl,
} from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({ arrange: addFoodCollection });
  await openTab('Words');
});

describe('a new word', () => {
  beforeEach(async () => {
    await pressControl('Add a word');
    await fillField('Thai text', 'ชะนี');
    await fillField('Meaning', 'gibbon');
  });

  test.each([
    ['Thai text', 'ก'.repeat(61), 'Use 60 characters or fewer'],
    ['Meaning', ' ', 'Enter a meaning'],
  ])('with an invalid %s shows the error', async (label, text, expectedError) => {
    await fillField(label, text);
    await pressControl('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('is refused as a duplicate', async () => {
    await fillField('Thai text', 'ข้าวซอย');
    await fillField('Meaning', 'Curry noodles');
    await pressControl('Save');

    expect(screen.getByText('Word already exists')).toBeOnTheScreen();
  });

  test('can be typed on the keypad', async () => {
    await pressControl('Thai letters');
    await pressControl('Backspace');
    await pressControl('Vowels', 'radio');
    await pressControl('◌ู');

    expect(screen.getByLabelText('Thai text')).toHaveDisplayValue('ชะนู');
  });

  test('takes the suggested romanisation with one tap', async () => {
    await pressControl('Use chá-nii');

    expect(screen.getByLabelText('Romanisation (optional)')).toHaveDisplayValue('chá-nii');
  });

  test('joins a collection that is created in the editor', async () => {
    await pressControl('Add to a collection');
    await pressControl('New collection');
    await fillField('Collection name', 'Zoo');
    await pressControl('Create');
    await pressControl('Save');
    await openTab('Collections');

    expect(screen.getByRole('button', { name: 'Zoo, 1 word' })).toBeOnTheScreen();
  });

  test('keeps its text when leaving is cancelled', async () => {
    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Meaning')).toHaveDisplayValue('gibbon');
  });

  test('links to the system settings when the microphone is blocked', async () => {
    app.device.microphoneStatus = 'blocked';

    await pressControl('Record');
    await pressControl('Open settings');

    expect(app.services.microphonePermission.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  describe('while recording', () => {
    beforeEach(() => pressControl('Record'));

    test('shows the elapsed time', () => {
      act(() => app.device.reportRecordingProgress(3200));

      expect(screen.getByText('0:03 / 0:10')).toBeOnTheScreen();
    });

    test('stops at 10 seconds', async () => {
      app.device.reportRecordingProgress(10_000);
      await flushUpdates();

      expect(screen.getByRole('button', { name: 'Record again' })).toBeOnTheScreen();
    });

    test('stops when the app goes to the background', async () => {
      await changeAppState('background');
      await changeAppState('active');

      expect(screen.getByRole('button', { name: 'Record again' })).toBeOnTheScreen();
    });

    test('stops when the editor is discarded', async () => {
      await pressControl('Back');
      await pressControl('Discard');

      expect(app.services.recorder.stopRecording).toHaveBeenCalledTimes(1);
    });

    test('keeps the recording when Save follows Stop before the recorder has finished', async () => {
      let finishStop = () => {};
      app.services.recorder.stopRecording.mockReturnValue(
        new Promise<void>(resolve => (finishStop = resolve)),
      );

      await pressControl('Stop recording');
      await pressControl('Save');
      finishStop();
      await flushUpdates();

      expect(screen.getByRole('button', { name: 'Play ชะนี' })).toBeOnTheScreen();
    });

    test('is saved with the recording so far', async () => {
      await pressControl('Save');
      await pressControl('Play ชะนี');

      expect(await readLastPlayedFile(app)).toBe(atob(RECORDED_BASE64));
    });
  });
});

describe('an own word', () => {
  beforeEach(async () => {
    await pressControl(/^ขนมครก, .*coconut pancakes/);
    await pressControl('Edit');
  });

  test('shows its edit in the list', async () => {
    await fillField('Meaning', 'coconut puddings');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^ขนมครก, .*coconut puddings/ })).toBeOnTheScreen();
  });

  test('keeps its old recording after a discarded edit', async () => {
    await pressControl('Record again');
    await pressControl('Stop recording');
    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Play sound');

    expect(await readLastPlayedFile(app)).toBe('old clip');
  });

  test('loses its speaker icon when its recording is removed', async () => {
    await pressControl('Remove recording');
    await pressControl('Save');

    expect(screen.getByText('coconut pancakes')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play ขนมครก' })).not.toBeOnTheScreen();
  });

  test('stops playing when it is deleted', async () => {
    await pressControl('Play recording');
    app.services.audioPlayer.stopPlayback.mockClear();

    await pressControl('Delete word');
    await pressControl('Delete');

    expect(app.services.audioPlayer.stopPlayback).toHaveBeenCalledTimes(1);
  });

  test('leaves its collection when it is deleted', async () => {
    await pressControl('Delete word');
    await pressControl('Delete');
    await openTab('Collections');

    expect(screen.getByRole('button', { name: 'Food, 2 words' })).toBeOnTheScreen();
  });
});
