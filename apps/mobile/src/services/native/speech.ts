import Synthesizer, { type EventProps, type VoiceOptions } from '@mhpdev/react-native-speech';
import noop from 'lodash/noop';
import { Platform, type EventSubscription } from 'react-native';
import type { Speech } from '../types';
import type { AudioSession } from './audioSession';

/** Slightly below each platform's normal rate, which is 1 on Android and 0.5 on iOS. */
const ANDROID_SPEECH_RATE = 0.8;
const IOS_SPEECH_RATE = 0.42;

const POLL_INTERVAL_MILLISECONDS = 25;
const MAXIMUM_POLL_COUNT = 20;

/** The name is the library's only indication that an Android voice sends text to a server. */
const NETWORK_VOICE_PATTERN = /network/i;

async function findThaiVoiceId(): Promise<string | undefined> {
  const voices = await Synthesizer.getAvailableVoices('th');
  const localVoices = voices.filter(({ name }) => !NETWORK_VOICE_PATTERN.test(name));
  return (localVoices.find(({ quality }) => quality === 'Enhanced') ?? localVoices[0])?.identifier;
}

/** Android queues an utterance that arrives while the engine is stopping, and never starts it. */
async function waitUntilIdle(): Promise<void> {
  for (let pollCount = 0; await Synthesizer.isSpeaking(); pollCount++) {
    if (pollCount === MAXIMUM_POLL_COUNT) {
      throw new Error('The speech engine did not stop.');
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MILLISECONDS));
  }
}

function speakUtterance(text: string, options: VoiceOptions, signal: AbortSignal): Promise<void> {
  let subscriptions: EventSubscription[] = [];
  return new Promise<void>((resolve, reject) => {
    // An event can arrive before speak() has resolved with the utterance's id.
    const createListener = (settle: () => void) => (event: EventProps) => {
      utteranceId.then(id => id === event.id && settle(), noop);
    };
    subscriptions = [
      Synthesizer.onFinish(createListener(resolve)),
      Synthesizer.onStopped(createListener(resolve)),
      Synthesizer.onError(createListener(() => reject(new Error('The speech engine failed.')))),
    ];
    const utteranceId = Synthesizer.speak(text, options);
    utteranceId.catch(reject);
    signal.addEventListener('abort', () => {
      // stop() emits no event for an utterance that has not started.
      Synthesizer.stop().then(resolve, reject);
    });
  }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
}

export function createSpeech(session: AudioSession): Speech {
  let controller: AbortController | undefined;
  return {
    // Listing voices rejects on an Android device that has no speech engine.
    hasThaiVoice: () => findThaiVoiceId().then(Boolean, () => false),
    async speakThai(text) {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;

      const voice = await findThaiVoiceId();
      await waitUntilIdle();
      if (signal.aborted) {
        return;
      }
      if (!voice) {
        throw new Error('No offline Thai voice is installed.');
      }
      const rate = Platform.OS === 'android' ? ANDROID_SPEECH_RATE : IOS_SPEECH_RATE;
      // `ignore` selects the Playback category; `obey` leaves the audio session unchanged.
      const silentMode = session.isRecording ? 'obey' : 'ignore';
      await speakUtterance(text, { language: 'th-TH', voice, rate, silentMode }, signal);
    },
    stopSpeaking: () => controller?.abort(),
  };
}
