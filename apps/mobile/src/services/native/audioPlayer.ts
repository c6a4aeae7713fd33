import Sound from 'react-native-sound';
import type { AudioClip, AudioPlayer } from '../types';
import { selectPlaybackCategory, type AudioSession } from './audioSession';

function loadSound(clip: AudioClip): Promise<Sound> {
  // basePath is required: without it, the library prefixes the path with the stringified callback.
  const [path, basePath] =
    clip.kind === 'bundled' ? [clip.fileName, Sound.MAIN_BUNDLE] : [clip.path, ''];
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(path, basePath, error => {
      if (error) {
        reject(new Error(`Could not load the audio file "${path}".`, { cause: error }));
      } else {
        resolve(sound);
      }
    });
  });
}

function playSound(sound: Sound, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    // A stopped or released player never calls its completion callback.
    signal.addEventListener('abort', () => resolve());
    sound.play(isSuccessful =>
      isSuccessful ? resolve() : reject(new Error('Audio decoding failed during playback.')),
    );
  });
}

export function createAudioPlayer(session: AudioSession): AudioPlayer {
  let controller: AbortController | undefined;
  return {
    async playClip(clip) {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;

      selectPlaybackCategory(session);
      // release() has no effect before loading ends, so a stopped clip is still loaded first.
      const sound = await loadSound(clip);
      try {
        if (!signal.aborted) {
          await playSound(sound, signal);
        }
      } finally {
        sound.release();
      }
    },
    stopPlayback: () => controller?.abort(),
  };
}
