import { createPronouncer, type Utterance } from './pronouncer';

const UTTERANCE: Utterance = {
  text: 'กอ ไก่',
  clip: { kind: 'bundled', fileName: 'ko_kai.m4a' },
  allowsPhoneVoice: true,
};

function createTestPronouncer() {
  const audioPlayer = { playClip: jest.fn(), stopPlayback: jest.fn() };
  const speech = { hasThaiVoice: jest.fn(), speakThai: jest.fn(), stopSpeaking: jest.fn() };
  return { audioPlayer, speech, playUtterance: createPronouncer({ audioPlayer, speech }) };
}

test('the phone voice replaces the clip', async () => {
  const { playUtterance, audioPlayer, speech } = createTestPronouncer();

  await playUtterance(UTTERANCE).completion;

  expect(speech.speakThai).toHaveBeenCalledWith('กอ ไก่');
  expect(audioPlayer.playClip).not.toHaveBeenCalled();
});

test('the clip plays when the phone voice fails', async () => {
  const { playUtterance, audioPlayer, speech } = createTestPronouncer();
  speech.speakThai.mockRejectedValue(new Error('network voice'));

  await playUtterance(UTTERANCE).completion;

  expect(audioPlayer.playClip).toHaveBeenCalledWith({ kind: 'bundled', fileName: 'ko_kai.m4a' });
});

test('a stopped utterance does not fall back to its clip', async () => {
  const { playUtterance, audioPlayer, speech } = createTestPronouncer();
  speech.speakThai.mockRejectedValue(new Error('interrupted'));

  const playback = playUtterance(UTTERANCE);
  playback.stop();
  await playback.completion;

  expect(audioPlayer.playClip).not.toHaveBeenCalled();
});

test('stopping a superseded utterance leaves the current one playing', () => {
  const { playUtterance, speech } = createTestPronouncer();
  const firstPlayback = playUtterance(UTTERANCE);
  playUtterance(UTTERANCE);
  speech.stopSpeaking.mockClear();

  firstPlayback.stop();

  expect(speech.stopSpeaking).not.toHaveBeenCalled();
});
