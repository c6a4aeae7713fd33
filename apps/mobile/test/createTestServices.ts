import type { LocalFile, PermissionStatus, Services } from '../src/services/types';
import { createInMemoryStorage } from './createInMemoryRepository';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createSeededRandom } from './createSeededRandom';

/** The first bytes of an MPEG-4 audio file. */
export const RECORDED_BASE64 = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1').toString(
  'base64',
);

/** Returns in-memory services, and `device`, through which a test acts as the phone. */
export async function createTestServices() {
  const networkListeners = new Set<() => void>();
  const device = {
    currentTime: new Date(2027, 0, 8, 12),
    isOffline: false,
    hasThaiVoice: false,
    microphoneStatus: 'granted' as PermissionStatus,
    pickedFile: null as LocalFile | null,
    receiveFile: (_file: LocalFile) => {},
    reportRecordingProgress: (_elapsedMilliseconds: number) => {},
    setOffline(isOffline: boolean) {
      device.isOffline = isOffline;
      networkListeners.forEach(listener => listener());
    },
  };
  const { sqlDriver, fileSystem, getCurrentTime } = await createInMemoryStorage({
    getCurrentTime: () => device.currentTime,
  });

  const services = {
    sqlDriver,
    fileSystem,
    getCurrentTime,
    getRandomNumber: createSeededRandom(1),
    keyValueStore: createMemoryKeyValueStore(),
    audioPlayer: { playClip: jest.fn().mockResolvedValue(undefined), stopPlayback: jest.fn() },
    recorder: {
      async startRecording(path, onProgress) {
        device.reportRecordingProgress = onProgress;
        await fileSystem.writeBase64(path, RECORDED_BASE64);
      },
      stopRecording: jest.fn().mockResolvedValue(undefined),
    },
    microphonePermission: {
      getStatus: async () => device.microphoneStatus,
      requestAccess: async () => device.microphoneStatus,
      openSystemSettings: jest.fn(),
    },
    documentPicker: { pickFile: async () => device.pickedFile },
    incomingFiles: {
      subscribe(onFile) {
        device.receiveFile = onFile;
        return () => {};
      },
    },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    networkStatus: {
      isOffline: () => device.isOffline,
      subscribe(onChange) {
        networkListeners.add(onChange);
        return () => networkListeners.delete(onChange);
      },
    },
    speech: {
      hasThaiVoice: async () => device.hasThaiVoice,
      speakThai: jest.fn().mockResolvedValue(undefined),
      stopSpeaking: jest.fn(),
    },
    systemAppearance: { setTheme: jest.fn() },
    haptics: { playEffect: jest.fn() },
    splashScreen: { hideSplash: jest.fn() },
    catalogue: { baseUrl: '', allowsHttp: true as boolean },
  } satisfies Services;

  return { services, device };
}
