import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import NitroSound from 'react-native-nitro-sound';
import Sound from 'react-native-sound';
import type { Recorder } from '../types';
import { createRecorder } from './recorder';

jest.mock('react-native-sound', () => ({ setCategory: jest.fn() }));
jest.mock('react-native-nitro-sound', () => ({
  startRecorder: jest.fn(async (path: string) => `file://${path}`),
  stopRecorder: jest.fn(async () => 'file:///cache/recording.m4a'),
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
}));

const PATH = '/cache/recording.m4a';
const library = jest.mocked(NitroSound);
const onProgress = jest.fn();
let recorder: Recorder;

beforeEach(() => {
  jest.clearAllMocks();
  recorder = createRecorder({ isRecording: false });
});

test.each([
  ['android', { AudioQuality: 'low' }],
  ['ios', undefined],
] as const)('on %s, records with the settings %j', async (platform, expectedSettings) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await recorder.startRecording(PATH, onProgress);

  expect(library.startRecorder).toHaveBeenCalledWith(PATH, expectedSettings);
});

test('reports the elapsed milliseconds', async () => {
  await recorder.startRecording(PATH, onProgress);
  library.addRecordBackListener.mock.calls[0][0]({ currentPosition: 1200 });

  expect(onProgress).toHaveBeenCalledWith(1200);
});

test('stops the native recorder once for two stop calls', async () => {
  await recorder.startRecording(PATH, onProgress);
  await Promise.all([recorder.stopRecording(), recorder.stopRecording()]);

  expect(library.stopRecorder).toHaveBeenCalledTimes(1);
});

test('defers a stop until the recorder has started', async () => {
  let finishStarting: (uri: string) => void = jest.fn();
  library.startRecorder.mockReturnValueOnce(new Promise(resolve => (finishStarting = resolve)));

  recorder.startRecording(PATH, onProgress);
  const stopResult = recorder.stopRecording();
  await flushPromises();
  expect(library.stopRecorder).not.toHaveBeenCalled();

  finishStarting(`file://${PATH}`);
  await stopResult;
  expect(library.stopRecorder).toHaveBeenCalledTimes(1);
});

test('restores the Playback category after a recording', async () => {
  await recorder.startRecording(PATH, onProgress);
  await recorder.stopRecording();

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
});

test('rejects a failed stop and removes the progress listener', async () => {
  library.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await recorder.startRecording(PATH, onProgress);

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed.');
  expect(library.removeRecordBackListener).toHaveBeenCalledTimes(1);
});

test('records again after a failed start', async () => {
  library.startRecorder.mockRejectedValueOnce(new Error('Recording setup failed'));

  await expect(recorder.startRecording(PATH, onProgress)).rejects.toThrow('Recording setup failed');
  await expect(recorder.startRecording(PATH, onProgress)).resolves.toBeUndefined();
});

test('rejects a second start during a recording', async () => {
  await recorder.startRecording(PATH, onProgress);

  await expect(recorder.startRecording(PATH, onProgress)).rejects.toThrow('already in progress');
});
