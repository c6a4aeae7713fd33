import type { AudioPlayer, FileSystem, Speech } from '../../src/services/types';
import { readDataUrl } from './blobs';

/** Inlined, so that the bundled clips play offline as they do on a phone. */
const BUNDLED_CLIP_URLS = import.meta.glob<string>('../../assets/audio/*.m4a', {
  query: '?inline',
  import: 'default',
  eager: true,
});

export function createBrowserAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  let currentAudio: HTMLAudioElement | null = null;

  function stopPlayback(): void {
    currentAudio?.pause();
    currentAudio = null;
  }

  return {
    stopPlayback,
    async playClip(clip) {
      stopPlayback();
      const audio = new Audio();
      currentAudio = audio;
      audio.src =
        clip.kind === 'bundled'
          ? BUNDLED_CLIP_URLS[`../../assets/audio/${clip.fileName}`]
          : await readDataUrl(fileSystem, clip.path, 'audio/mp4');
      if (currentAudio !== audio) {
        return;
      }
      await new Promise((resolve, reject) => {
        // The pause event also fires when the clip ends.
        audio.onpause = resolve;
        audio.play().catch(error => (currentAudio === audio ? reject(error) : resolve(null)));
      });
    },
  };
}

function findThaiVoice(): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(voice => voice.lang.startsWith('th') && voice.localService);
}

export const browserSpeech: Speech = {
  hasThaiVoice: async () => findThaiVoice() !== undefined,
  stopSpeaking: () => speechSynthesis.cancel(),
  speakThai: text =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = findThaiVoice() ?? null;
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        error === 'interrupted' || error === 'canceled' ? resolve() : reject(new Error(error));
      speechSynthesis.speak(utterance);
    }),
};
