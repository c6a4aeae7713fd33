import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useMicrophone } from './useMicrophone';
import { useRepository } from './useRepository';

export const RECORDING_LIMIT_MILLISECONDS = 10_000;

/** Covers one progress interval and the native stop, so that a clip never exceeds the limit. */
const STOP_LATENCY_MILLISECONDS = 200;

type RecordingState =
  { phase: 'idle' | 'denied' | 'failed' } | { phase: 'recording'; elapsedMilliseconds: number };

export interface Recording {
  state: RecordingState;
  startRecording: () => Promise<void>;
  /** Resolves with the file's path, or with null if no recording was in progress or it failed. */
  stopRecording: () => Promise<string | null>;
}

/** Records into a temporary file, and passes its path to `onRecorded`. */
export function useRecording(onRecorded: (path: string) => void): Recording {
  const { recorder } = useServices();
  const { files } = useRepository();
  const microphone = useMicrophone();
  const [state, setState] = useState<RecordingState>({ phase: 'idle' });
  /** Set from the tap until the stop. Resolves with the file's path, or null if nothing started. */
  const activeRecording = useRef<Promise<string | null> | null>(null);

  const pendingStop = useRef<Promise<string | null> | null>(null);

  async function closeRecorder(): Promise<string | null> {
    const path = await activeRecording.current;
    if (!path) {
      return null;
    }
    try {
      await recorder.stopRecording();
      onRecorded(path);
      setState({ phase: 'idle' });
      return path;
    } catch {
      setState({ phase: 'failed' });
      return null;
    }
  }

  /** Concurrent callers, such as Stop and then Save, all receive the path. */
  function stopRecording(): Promise<string | null> {
    pendingStop.current ??= closeRecorder().finally(() => {
      activeRecording.current = null;
      pendingStop.current = null;
    });
    return pendingStop.current;
  }

  function handleProgress(elapsedMilliseconds: number): void {
    if (elapsedMilliseconds >= RECORDING_LIMIT_MILLISECONDS - STOP_LATENCY_MILLISECONDS) {
      stopRecording();
    } else if (activeRecording.current) {
      setState({ phase: 'recording', elapsedMilliseconds });
    }
  }

  async function openRecorder(): Promise<string | null> {
    try {
      if ((await microphone.requestAccess()) !== 'granted') {
        setState({ phase: 'denied' });
        return null;
      }
      const path = await files.createRecordingPath();
      await recorder.startRecording(path, handleProgress);
      setState({ phase: 'recording', elapsedMilliseconds: 0 });
      return path;
    } catch {
      setState({ phase: 'failed' });
      return null;
    }
  }

  async function startRecording(): Promise<void> {
    activeRecording.current ??= openRecorder();
    if ((await activeRecording.current) === null) {
      activeRecording.current = null;
    }
  }

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    // The permission dialog also deactivates the app, before the recording has started.
    if (appState !== 'active' && state.phase === 'recording') {
      stopRecording();
    }
  });
  const handleUnmount = useEffectEvent(stopRecording);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleAppStateChange(appState),
    );
    return () => {
      subscription.remove();
      handleUnmount();
    };
  }, []);

  const isDenialOutdated = state.phase === 'denied' && microphone.status === 'granted';
  return { state: isDenialOutdated ? { phase: 'idle' } : state, startRecording, stopRecording };
}
