import { wordFieldsSchema, type WordFields } from '@akson/collection-format';
import { isThaiText } from '@akson/thai';
import { zodResolver } from '@hookform/resolvers/zod';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { Word } from '../../../domain/words/types';
import { useRecording, type Recording } from '../../../hooks/useRecording';
import { SAVE_FAILED_MESSAGE } from '../../../hooks/useRepository';
import { useSaveWord } from '../../../hooks/useWords';
import { DuplicateWordError } from '../../../store/errors';
import type { AudioChange } from '../../../store/types';

export interface WordFormSource {
  /** Null for a new word. */
  word: Word | null;
  /** The search that found nothing, which fills in a new word. */
  searchQuery: string;
  initialCollectionIds: string[];
}

interface WordFormState {
  control: Control<WordFields>;
  collectionIds: string[];
  toggleCollection: (collectionId: string) => void;
  recording: Recording;
  /** The clip that the word will have after saving. */
  audioPath: string | null;
  removeAudio: () => void;
  hasChanges: boolean;
  saveErrorMessage: string | null;
  submitForm: (onSaved: () => void) => void;
}

function getInitialFields({ word, searchQuery }: WordFormSource): WordFields {
  if (word) {
    return { thai: word.thai, romanization: word.romanization ?? '', meaning: word.meaning };
  }
  return isThaiText(searchQuery)
    ? { thai: searchQuery, romanization: '', meaning: '' }
    : { thai: '', romanization: '', meaning: searchQuery };
}

function resolveAudioPath(word: Word | null, audioChange: AudioChange): string | null {
  if (audioChange.kind === 'replace') {
    return audioChange.temporaryPath;
  }
  return audioChange.kind === 'keep' && word ? word.audioPath : null;
}

function describeSaveError(error: Error): string {
  return error instanceof DuplicateWordError ? error.message : SAVE_FAILED_MESSAGE;
}

/** Nothing is stored, and the old recording stays, until the form is submitted. */
export function useWordForm(source: WordFormSource): WordFormState {
  const { word, initialCollectionIds } = source;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(wordFieldsSchema),
    defaultValues: getInitialFields(source),
  });
  const [collectionIds, setCollectionIds] = useState(initialCollectionIds);
  const [audioChange, setAudioChange] = useState<AudioChange>({ kind: 'keep' });
  const recording = useRecording(temporaryPath =>
    setAudioChange({ kind: 'replace', temporaryPath }),
  );
  const saveWord = useSaveWord(word?.id);

  async function saveFields(fields: WordFields, onSaved: () => void): Promise<void> {
    const temporaryPath = await recording.stopRecording();
    saveWord.run(
      {
        ...fields,
        collectionIds,
        audioChange: temporaryPath ? { kind: 'replace', temporaryPath } : audioChange,
      },
      onSaved,
    );
  }

  return {
    control,
    collectionIds,
    toggleCollection: collectionId => setCollectionIds(ids => xor(ids, [collectionId])),
    recording,
    audioPath: resolveAudioPath(word, audioChange),
    removeAudio: () => setAudioChange({ kind: 'remove' }),
    hasChanges:
      formState.isDirty ||
      audioChange.kind !== 'keep' ||
      recording.state.phase === 'recording' ||
      xor(collectionIds, initialCollectionIds).length > 0,
    saveErrorMessage: saveWord.error && describeSaveError(saveWord.error),
    submitForm: onSaved => handleSubmit(fields => saveFields(fields, onSaved))(),
  };
}
