import { Platform } from 'react-native';
import Sound from 'react-native-sound';

/** iOS has one audio session category, which the player, the recorder and speech all change. */
export interface AudioSession {
  isRecording: boolean;
}

/**
 * The Playback category ignores the silent switch and restores the normal output route. Selecting
 * it during a recording would end the input.
 */
export function selectPlaybackCategory(session: AudioSession): void {
  if (!session.isRecording) {
    // Without mixing, Android takes the audio focus for good and the learner's music stays paused.
    Sound.setCategory('Playback', Platform.OS === 'android');
  }
}
