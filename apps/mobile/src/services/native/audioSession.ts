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
    Sound.setCategory('Playback', false);
  }
}
