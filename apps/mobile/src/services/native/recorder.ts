import { Platform } from 'react-native';
import NitroSound, { type AudioSet } from 'react-native-nitro-sound';
import { createSerialQueue } from '../../lib/serialQueue';
import type { Recorder } from '../types';
import { selectPlaybackCategory, type AudioSession } from './audioSession';

const PROGRESS_INTERVAL_SECONDS = 0.1;

/** `low` is mono AAC at 64 kbit/s. iOS release builds can corrupt any settings object. */
function getRecorderSettings(): AudioSet | undefined {
  return Platform.OS === 'android' ? { AudioQuality: 'low' } : undefined;
}

export function createRecorder(session: AudioSession): Recorder {
  // The library ignores a stop that arrives while it is starting, and keeps recording.
  const enqueue = createSerialQueue();

  function releaseSession(): void {
    NitroSound.removeRecordBackListener();
    session.isRecording = false;
    selectPlaybackCategory(session);
  }

  const startRecording: Recorder['startRecording'] = async (path, onProgress) => {
    if (session.isRecording) {
      throw new Error(`Cannot record to "${path}": a recording is already in progress.`);
    }
    session.isRecording = true;
    try {
      NitroSound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      NitroSound.addRecordBackListener(({ currentPosition }) => onProgress(currentPosition));
      await NitroSound.startRecorder(path, getRecorderSettings());
    } catch (error) {
      releaseSession();
      throw error;
    }
  };

  async function stopRecording(): Promise<void> {
    if (session.isRecording) {
      await NitroSound.stopRecorder().finally(releaseSession);
    }
  }

  return {
    startRecording: (path, onProgress) => enqueue(() => startRecording(path, onProgress)),
    stopRecording: () => enqueue(stopRecording),
  };
}
