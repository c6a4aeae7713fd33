import type { Services } from '../types';
import { createAudioPlayer } from './audioPlayer';
import type { AudioSession } from './audioSession';
import { readCatalogueConfig } from './catalogueConfig';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { createIncomingFiles } from './incomingFiles';
import { createKeyValueStore } from './keyValueStore';
import { microphonePermission } from './microphonePermission';
import { createNetworkStatus } from './networkStatus';
import { createRecorder } from './recorder';
import { shareSheet } from './shareSheet';
import { createSpeech } from './speech';
import { splashScreen } from './splashScreen';
import { createSqlDriver } from './sqlDriver';
import { systemAppearance } from './systemAppearance';

export function createNativeServices(): Services {
  const audioSession: AudioSession = { isRecording: false };
  return {
    sqlDriver: createSqlDriver(),
    keyValueStore: createKeyValueStore(),
    fileSystem,
    audioPlayer: createAudioPlayer(audioSession),
    recorder: createRecorder(audioSession),
    microphonePermission,
    documentPicker,
    incomingFiles: createIncomingFiles(),
    shareSheet,
    networkStatus: createNetworkStatus(),
    speech: createSpeech(audioSession),
    haptics,
    splashScreen,
    systemAppearance,
    catalogue: readCatalogueConfig(),
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
  };
}
