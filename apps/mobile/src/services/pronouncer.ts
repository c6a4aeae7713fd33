import type { Services, AudioClip } from './types';

export interface Utterance {
  /** What the phone's voice reads. */
  text: string;
  clip: AudioClip | null;
  /** False for a human recording, which the phone's voice never replaces. */
  allowsPhoneVoice: boolean;
}

interface Playback {
  /** Rejects if neither the phone's voice nor the clip could play. */
  completion: Promise<void>;
  /** Does nothing once another utterance has started. */
  stop: () => void;
}

export type PlayUtterance = (utterance: Utterance) => Playback;

/** Returns a function that plays one utterance at a time, through the phone's voice or a clip. */
export function createPronouncer({
  audioPlayer,
  speech,
}: Pick<Services, 'audioPlayer' | 'speech'>): PlayUtterance {
  let currentPlaybackId = 0;

  function stopAll(): void {
    currentPlaybackId++;
    audioPlayer.stopPlayback();
    speech.stopSpeaking();
  }

  async function trySpeaking(text: string): Promise<boolean> {
    try {
      await speech.speakThai(text);
      return true;
    } catch {
      return false;
    }
  }

  async function playUtterance(
    { text, clip, allowsPhoneVoice }: Utterance,
    playbackId: number,
  ): Promise<void> {
    const wasSpoken = allowsPhoneVoice && (await trySpeaking(text));
    if (wasSpoken || playbackId !== currentPlaybackId) {
      return;
    }
    if (clip === null) {
      throw new Error(`Speech failed for text "${text}", which has no clip`);
    }
    await audioPlayer.playClip(clip);
  }

  return utterance => {
    stopAll();
    const playbackId = currentPlaybackId;
    return {
      completion: playUtterance(utterance, playbackId),
      stop() {
        if (playbackId === currentPlaybackId) {
          stopAll();
        }
      },
    };
  };
}
