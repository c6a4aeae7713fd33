import compact from 'lodash/compact';
import noop from 'lodash/noop';
import type {
  MicrophonePermission,
  NetworkStatus,
  PermissionStatus,
  Services,
} from '../../src/services/types';
import { CATALOGUE_PATH } from '../catalogue/catalogueModes';
import { readPreviewOptions, subscribeToPreviewOptions } from '../preview/previewOptions';
import { browserSpeech, createBrowserAudioPlayer } from './browserAudio';
import { createBrowserFileServices } from './browserFiles';
import { createBrowserRecorder } from './browserRecorder';
import { createBrowserStorage } from './browserStorage';

async function getMicrophoneStatus(): Promise<PermissionStatus> {
  return readPreviewOptions().isMicrophoneDenied ? 'blocked' : 'granted';
}

const microphonePermission: MicrophonePermission = {
  getStatus: getMicrophoneStatus,
  requestAccess: getMicrophoneStatus,
  openSystemSettings: async () => console.info('A phone opens its system settings here.'),
};

const networkStatus: NetworkStatus = {
  isOffline: () => !navigator.onLine || readPreviewOptions().isOffline === true,
  subscribe(onChange) {
    const controller = new AbortController();
    window.addEventListener('online', onChange, { signal: controller.signal });
    window.addEventListener('offline', onChange, { signal: controller.signal });
    const unsubscribeFromOptions = subscribeToPreviewOptions(onChange);
    return () => {
      controller.abort();
      unsubscribeFromOptions();
    };
  },
};

export async function createPreviewServices(): Promise<Services> {
  const storage = await createBrowserStorage();
  return {
    ...storage,
    ...createBrowserFileServices(storage.fileSystem),
    audioPlayer: createBrowserAudioPlayer(storage.fileSystem),
    recorder: createBrowserRecorder(storage.fileSystem),
    speech: browserSpeech,
    microphonePermission,
    networkStatus,
    systemAppearance: { setTheme: noop },
    haptics: { playEffect: noop },
    splashScreen: { hideSplash: async () => {} },
    catalogue: {
      get baseUrl() {
        return compact([
          window.location.origin + CATALOGUE_PATH,
          readPreviewOptions().catalogueMode,
        ]).join('/');
      },
      allowsHttp: true,
    },
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
  };
}
