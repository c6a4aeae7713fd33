export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns its rows, keyed by column name. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /**
   * Commits when `operation` resolves; rolls back and rethrows its error when it rejects.
   * `operation` must use only `transaction`: a call on the connection waits for it and deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export interface SqlDriver {
  /** Returns the app's single connection, with foreign keys enforced. Safe to call again. */
  openConnection(): Promise<SqlConnection>;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}

export interface ByteRange {
  position: number;
  length: number;
}

/** Every path is absolute and has no URI scheme. */
export interface FileSystem {
  documentsDirectory: string;
  cacheDirectory: string;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  listFileNames(directory: string): Promise<string[]>;
  /** Also creates missing parents. An existing directory is not an error. */
  createDirectory(directory: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  readBase64(path: string, range?: ByteRange): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
}

export type AudioClip = { kind: 'bundled'; fileName: string } | { kind: 'file'; path: string };

export interface AudioPlayer {
  /** Stops the current clip first. Resolves when `clip` ends or is stopped; rejects if it cannot play. */
  playClip(clip: AudioClip): Promise<void>;
  stopPlayback(): void;
}

export interface Recorder {
  /** `path` is an .m4a file in an existing directory. The caller enforces the duration limit. */
  startRecording(path: string, onProgress: (elapsedMilliseconds: number) => void): Promise<void>;
  /** Does nothing when no recording is in progress. Rejects if the file could not be finalised. */
  stopRecording(): Promise<void>;
}

/** `denied` can be requested again and includes never requested; `blocked` needs the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface MicrophonePermission {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

/** The app's own temporary copy of a file from outside the app. */
export interface LocalFile {
  path: string;
  removeCopy(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves with null when the learner cancels. */
  pickFile(): Promise<LocalFile | null>;
}

export interface IncomingFiles {
  /** Reports each file that another app opens in Akson, including the one that launched it. */
  subscribe(onFile: (file: LocalFile) => void, onError: (error: unknown) => void): Unsubscribe;
}

export interface ShareSheet {
  /** `path` must be under the cache directory. Cancelling is not an error. */
  shareFile(path: string): Promise<void>;
}

export interface NetworkStatus {
  isOffline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}

export interface Speech {
  hasThaiVoice(): Promise<boolean>;
  /** Resolves when the utterance ends or is stopped; rejects on an engine error. */
  speakThai(text: string): Promise<void>;
  stopSpeaking(): void;
}

export type HapticEffect = 'success' | 'error' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface SplashScreen {
  hideSplash(): Promise<void>;
}

export interface SystemAppearance {
  /** Applies the theme to what the system draws, such as the keyboard and the share sheet. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}

export interface CatalogueConfig {
  /** The directory URL that holds catalogue.json, without a trailing slash. */
  baseUrl: string;
  /** False in release builds, which refuse every URL that is not HTTPS. */
  allowsHttp: boolean;
}

/** Everything the app takes from its environment. The entry point supplies the implementations. */
export interface Services {
  sqlDriver: SqlDriver;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  audioPlayer: AudioPlayer;
  recorder: Recorder;
  microphonePermission: MicrophonePermission;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  networkStatus: NetworkStatus;
  speech: Speech;
  haptics: Haptics;
  splashScreen: SplashScreen;
  systemAppearance: SystemAppearance;
  catalogue: CatalogueConfig;
  getCurrentTime: () => Date;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
}
