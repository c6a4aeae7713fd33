import { listCourseWords, toCourseClipName } from '../data/course/courseClips';
import type { Item } from '../domain/practice/items';
import type { Word } from '../domain/words/types';
import type { Utterance } from '../services/pronouncer';

/** An item, or the Thai text of an example on a lesson card. */
export type Pronounceable = Item | string;

function toTextUtterance(text: string, usesPhoneVoice: boolean): Utterance | null {
  if (listCourseWords().includes(text)) {
    return {
      text,
      clip: { kind: 'bundled', fileName: toCourseClipName(text) },
      allowsPhoneVoice: usesPhoneVoice,
    };
  }
  return usesPhoneVoice ? { text, clip: null, allowsPhoneVoice: true } : null;
}

function toWordUtterance(
  { thai, audioPath, audioSource }: Word,
  usesPhoneVoice: boolean,
): Utterance | null {
  if (audioPath === null) {
    return toTextUtterance(thai, usesPhoneVoice);
  }
  const allowsPhoneVoice = usesPhoneVoice && audioSource === 'catalogueSynthetic';
  return { text: thai, clip: { kind: 'file', path: audioPath }, allowsPhoneVoice };
}

/** Returns null if neither a clip nor the phone's voice can pronounce `item`. */
export function toUtterance(item: Pronounceable, usesPhoneVoice: boolean): Utterance | null {
  if (typeof item === 'string') {
    return toTextUtterance(item, usesPhoneVoice);
  }
  switch (item.itemType) {
    case 'sign':
      return null;
    case 'word':
      return toWordUtterance(item.word, usesPhoneVoice);
    case 'character':
      return {
        text: item.character.spokenThai,
        clip: { kind: 'bundled', fileName: item.character.audioAsset },
        allowsPhoneVoice: usesPhoneVoice,
      };
  }
}
