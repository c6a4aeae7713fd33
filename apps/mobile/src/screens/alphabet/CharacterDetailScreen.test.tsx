import { screen } from '@testing-library/react-native';
import { includeOnly } from '../../../test/fixtures/appFixtures';
import { pressControl, readPromptLines, startExercise } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

test('shows the name and class of a consonant', async () => {
  await renderApp();

  await pressControl(/^ถ, /);

  expect(screen.getByText('tɔ̌ɔ tǔng · bag')).toBeOnTheScreen();
  expect(screen.getByText('High class')).toBeOnTheScreen();
});

test('shows the form of a vowel before a last consonant', async () => {
  await renderApp();

  await pressControl(/^◌ะ, /);

  expect(screen.getByText('◌ั◌')).toBeOnTheScreen();
});

test('lists common words that use the character', async () => {
  await renderApp();

  await pressControl(/^ก, /);

  expect(screen.getByRole('button', { name: /^กิน, .*to eat/ })).toBeOnTheScreen();
});

test('includes an excluded character before practising it', async () => {
  await renderApp({ arrange: app => includeOnly(app, ['ข', 'ค', 'ง']) });
  await pressControl(/^ก, /);

  await pressControl('Include and practise this');
  await startExercise('Recognise');

  expect(readPromptLines()).toEqual(['ก']);
});

test('opens a comparison with a look-alike', async () => {
  await renderApp();
  await pressControl(/^ถ, /);

  await pressControl(/^Compare with ภ/);
  expect(screen.getByText('The head of ถ sits inside the letter, not outside.')).toBeOnTheScreen();
});

test('a comparison starts a drill', async () => {
  await renderApp();
  await pressControl(/^ถ, /);
  await pressControl(/^Compare with ภ/);

  await pressControl('Practise both');

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

describe('sound', () => {
  test('autoplays the bundled clip', async () => {
    const { services } = await renderApp();

    await pressControl(/^ก, /);

    expect(services.audioPlayer.playClip.mock.calls).toEqual([
      [{ kind: 'bundled', fileName: 'ko_kai.m4a' }],
    ]);
  });

  test('plays only on request when autoplay is off', async () => {
    const { services } = await renderApp({ settings: { autoplayAudio: false } });

    await pressControl(/^ก, /);
    await pressControl('Play sound');

    expect(services.audioPlayer.playClip).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, [['กอ ไก่']]],
    [false, []],
  ])(
    'with a Thai voice and prefersPhoneVoice %s, speaks %j',
    async (prefersPhoneVoice, expectedCalls) => {
      const { services, device } = await renderApp({ settings: { prefersPhoneVoice } });
      device.hasThaiVoice = true;

      await pressControl(/^ก, /);

      expect(services.speech.speakThai.mock.calls).toEqual(expectedCalls);
    },
  );

  test('stops when another screen opens', async () => {
    const { services } = await renderApp();
    await pressControl(/^ก, /);
    services.audioPlayer.stopPlayback.mockClear();

    await pressControl('Practise this');

    expect(services.audioPlayer.stopPlayback).toHaveBeenCalledTimes(1);
  });

  test('reports a clip that cannot play', async () => {
    const { services } = await renderApp();
    services.audioPlayer.playClip.mockRejectedValue(new Error('decoder error'));

    await pressControl(/^ก, /);

    expect(screen.getByText('This audio couldn’t be played')).toBeOnTheScreen();
  });
});
