import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import Synthesizer, { type VoiceProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Speech } from '../types';
import { createSpeech } from './speech';

const mockEmitter = new EventEmitter();

jest.mock('@mhpdev/react-native-speech', () => {
  const createSubscriber = (eventName: string) => (listener: () => void) => {
    mockEmitter.on(eventName, listener);
    return { remove: () => mockEmitter.off(eventName, listener) };
  };
  return {
    getAvailableVoices: jest.fn(),
    speak: jest.fn(async () => 'utterance-1'),
    stop: jest.fn(async () => undefined),
    isSpeaking: jest.fn(async () => false),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('error'),
  };
});

const library = jest.mocked(Synthesizer);
let speech: Speech;

function createVoice(name: string, quality: VoiceProps['quality'] = 'Default'): VoiceProps {
  return { name, identifier: name, quality, language: 'th-TH' };
}

/** The returned object's state follows the promise from speakThai. */
async function startSpeaking(): Promise<{ state: string }> {
  const utterance = { state: 'pending' };
  speech.speakThai('ไก่').then(
    () => (utterance.state = 'resolved'),
    (error: Error) => (utterance.state = error.message),
  );
  await flushPromises();
  return utterance;
}

async function emitEvent(eventName: string, id: string): Promise<void> {
  mockEmitter.emit(eventName, { id });
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEmitter.removeAllListeners();
  library.getAvailableVoices.mockResolvedValue([
    createVoice('th-th-x-thc-network', 'Enhanced'),
    createVoice('th-TH-language'),
    createVoice('th-th-x-thc-local', 'Enhanced'),
  ]);
  speech = createSpeech({ isRecording: false });
});

test('has a Thai voice when a local one is installed', async () => {
  expect(await speech.hasThaiVoice()).toBe(true);
});

test('has no Thai voice when the engine fails to start', async () => {
  library.getAvailableVoices.mockRejectedValue(new Error('Failed to initialize TTS engine'));

  expect(await speech.hasThaiVoice()).toBe(false);
});

test('never uses a network voice', async () => {
  library.getAvailableVoices.mockResolvedValue([createVoice('th-th-x-thc-network')]);

  expect(await speech.hasThaiVoice()).toBe(false);
  expect(await startSpeaking()).toEqual({ state: 'No offline Thai voice is installed.' });
});

test.each([
  ['android', 0.8],
  ['ios', 0.42],
] as const)('on %s, uses the best local voice at rate %d', async (platform, rate) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await startSpeaking();

  expect(library.speak).toHaveBeenCalledWith('ไก่', {
    language: 'th-TH',
    voice: 'th-th-x-thc-local',
    silentMode: 'ignore',
    rate,
  });
});

test('leaves the audio session unchanged during a recording', async () => {
  speech = createSpeech({ isRecording: true });

  await startSpeaking();

  expect(library.speak.mock.lastCall?.[1].silentMode).toBe('obey');
});

test.each(['finish', 'stopped'])('resolves and unsubscribes on the %s event', async eventName => {
  const utterance = await startSpeaking();
  await emitEvent(eventName, 'utterance-1');

  expect(utterance.state).toBe('resolved');
  expect(mockEmitter.eventNames()).toEqual([]);
});

test("ignores an earlier utterance's event", async () => {
  const utterance = await startSpeaking();
  await emitEvent('stopped', 'utterance-0');

  expect(utterance.state).toBe('pending');
});

test('rejects on an error event that precedes the utterance id', async () => {
  library.speak.mockImplementationOnce(async () => {
    await Promise.resolve();
    mockEmitter.emit('error', { id: 'utterance-1' });
    return 'utterance-1';
  });

  expect(await startSpeaking()).toEqual({ state: 'The speech engine failed.' });
});

test('stops and resolves the current utterance when another starts', async () => {
  const firstUtterance = await startSpeaking();
  await startSpeaking();

  expect(library.stop).toHaveBeenCalledTimes(1);
  expect(firstUtterance.state).toBe('resolved');
});

test('does not speak when it is stopped during the voice lookup', async () => {
  const result = speech.speakThai('ไก่');
  speech.stopSpeaking();
  await result;

  expect(library.speak).not.toHaveBeenCalled();
});

test('does not speak until the engine has stopped', async () => {
  library.isSpeaking.mockResolvedValueOnce(true);
  const spokenText = new Promise(resolve =>
    library.speak.mockImplementationOnce(async text => resolve(text)),
  );

  await startSpeaking();

  expect(library.speak).not.toHaveBeenCalled();
  expect(await spokenText).toBe('ไก่');
});
