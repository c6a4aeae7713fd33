import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { PermissionStatus } from '../services/types';
import { useRepository } from './useRepository';

export const RECORDING_LIMIT_MILLISECONDS = 10_000;

const PERMISSION_KEY = ['microphonePermission'];

export function useMicrophoneStatus(): PermissionStatus | undefined {
  const { microphonePermission } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => microphonePermission.getStatus(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    throwOnError: false,
  }).data;
}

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
  const { recorder, microphonePermission } = useServices();
  const { files } = useRepository();
  const queryClient = useQueryClient();
  const isGranted = useMicrophoneStatus() === 'granted';
  const [state, setState] = useState<RecordingState>({ phase: 'idle' });
  /** Set from the tap until the stop. Resolves with the file's path, or null if nothing started. */
  const activeRecording = useRef<Promise<string | null> | null>(null);

  async function stopRecording(): Promise<string | null> {
    const pendingPath = activeRecording.current;
    activeRecording.current = null;
    const path = await pendingPath;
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

  function handleProgress(elapsedMilliseconds: number): void {
    if (elapsedMilliseconds >= RECORDING_LIMIT_MILLISECONDS) {
      stopRecording();
    } else if (activeRecording.current) {
      setState({ phase: 'recording', elapsedMilliseconds });
    }
  }

  async function openRecorder(): Promise<string | null> {
    try {
      const status = await microphonePermission.requestAccess();
      queryClient.setQueryData(PERMISSION_KEY, status);
      if (status !== 'granted') {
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
    // Android's permission dialog also backgrounds the app, before the recording has started.
    if (appState === 'background' && state.phase === 'recording') {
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

  const isDenialOutdated = state.phase === 'denied' && isGranted;
  return { state: isDenialOutdated ? { phase: 'idle' } : state, startRecording, stopRecording };
}
