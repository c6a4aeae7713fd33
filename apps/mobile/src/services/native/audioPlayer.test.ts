import { setImmediate as flushPromises } from 'node:timers/promises';
import type { AudioClip, AudioPlayer } from '../types';

const BUNDLED_CLIP: AudioClip = { kind: 'bundled', fileName: 'ko_kai.m4a' };
const FILE_CLIP: AudioClip = { kind: 'file', path: '/documents/audio/Word.m4a' };

const nativeModule = {
  getDirectories: () => ({ MainBundlePath: '/Akson.app' }),
  prepare: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
  setCategory: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

/** The library's JavaScript runs unchanged. It reads Platform.OS when it loads. */
function createPlayer({ platform = 'ios', isRecording = false } = {}): AudioPlayer {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform, select: jest.fn() },
    NativeModules: { RNSound: nativeModule },
    NativeEventEmitter: jest.fn(() => ({ addListener: () => ({ remove: jest.fn() }) })),
  }));
  return require('./audioPlayer').createAudioPlayer({ isRecording });
}

async function finishLoading(playerKey: number, error: object | null = null): Promise<void> {
  nativeModule.prepare.mock.calls[playerKey][3](error, {});
  await flushPromises();
}

function finishPlayback(isSuccessful: boolean): void {
  nativeModule.play.mock.lastCall[1](isSuccessful);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', BUNDLED_CLIP, 'ko_kai'],
  ['ios', BUNDLED_CLIP, '/Akson.app/ko_kai.m4a'],
  ['android', FILE_CLIP, '/documents/audio/Word.m4a'],
  ['ios', FILE_CLIP, '/documents/audio/Word.m4a'],
])('on %s, loads %j as %s', (platform, clip, expectedName) => {
  createPlayer({ platform }).playClip(clip);

  expect(nativeModule.prepare.mock.lastCall[0]).toBe(expectedName);
});

test('selects the Playback category, which ignores the silent switch', () => {
  createPlayer().playClip(BUNDLED_CLIP);

  expect(nativeModule.setCategory).toHaveBeenCalledWith('Playback', false);
});

test('on Android, plays without taking the audio focus from other apps', () => {
  createPlayer({ platform: 'android' }).playClip(BUNDLED_CLIP);

  expect(nativeModule.setCategory).toHaveBeenCalledWith('Playback', true);
});

test('leaves the category unchanged during a recording', () => {
  createPlayer({ isRecording: true }).playClip(BUNDLED_CLIP);

  expect(nativeModule.setCategory).not.toHaveBeenCalled();
});

describe('after playClip', () => {
  let player: AudioPlayer;
  let outcome: Promise<string>;

  beforeEach(() => {
    player = createPlayer();
    outcome = player.playClip(BUNDLED_CLIP).then(
      () => 'resolved',
      (error: Error) => error.message,
    );
  });

  test('resolves and releases the player when the clip ends', async () => {
    await finishLoading(0);
    finishPlayback(true);

    expect(await outcome).toBe('resolved');
    expect(nativeModule.release.mock.calls).toEqual([[0]]);
  });

  test('resolves and releases the player when it is stopped', async () => {
    await finishLoading(0);
    player.stopPlayback();

    expect(await outcome).toBe('resolved');
    expect(nativeModule.release.mock.calls).toEqual([[0]]);
  });

  test('releases a clip that is superseded while loading, without playing it', async () => {
    player.playClip(FILE_CLIP);
    await finishLoading(1);
    await finishLoading(0);

    expect(await outcome).toBe('resolved');
    expect(nativeModule.play.mock.calls).toEqual([[1, expect.any(Function)]]);
    expect(nativeModule.release.mock.calls).toEqual([[0]]);
  });

  test('rejects when the file cannot be loaded', async () => {
    await finishLoading(0, { code: -1, message: 'resource not found' });

    expect(await outcome).toBe('Could not load the audio file "ko_kai.m4a".');
  });

  test('rejects and releases the player when decoding fails', async () => {
    await finishLoading(0);
    finishPlayback(false);

    expect(await outcome).toBe('Audio decoding failed during playback.');
    expect(nativeModule.release.mock.calls).toEqual([[0]]);
  });
});
