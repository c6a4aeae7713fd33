import {
  toComparisonKey,
  toWordKey,
  wordFieldsSchema,
  type WordFields,
} from '@akson/collection-format';
import type { Word } from '../../domain/words/types';
import { createUuid } from '../../lib/createUuid';
import type { SqlExecutor } from '../../services/types';
import { setWordCollections } from '../collections/collectionLinks';
import { DuplicateWordError } from '../errors';
import type { ClipWriter } from '../files/audioFiles';
import type { StoreContext } from '../storeContext';
import type { AudioChange, WordInput, WordWriter } from '../types';
import { resolveAudioPath, upsertWords, WORD_COLUMNS, type WordRow } from './wordRows';

type WordAudio = Pick<WordRow, 'audioPath' | 'audioSource'>;

const NO_AUDIO: WordAudio = { audioPath: null, audioSource: null };

async function getEditableRow(executor: SqlExecutor, wordId: string): Promise<WordRow> {
  const [row] = await executor.execute<WordRow>(
    `SELECT ${WORD_COLUMNS} FROM words WHERE id = ? AND source <> 'builtin'`,
    [wordId],
  );
  if (!row) {
    throw new Error(`Word "${wordId}" is built in or does not exist`);
  }
  return row;
}

async function assertNoDuplicate(executor: SqlExecutor, fields: WordFields): Promise<void> {
  const duplicates = await executor.execute(
    'SELECT id FROM words WHERE thai = ? AND meaning_key = ?',
    [fields.thai, toComparisonKey(fields.meaning)],
  );
  if (duplicates.length > 0) {
    throw new DuplicateWordError();
  }
}

async function applyAudioChange(
  clips: ClipWriter,
  { audioPath, audioSource }: WordAudio,
  change: AudioChange,
): Promise<WordAudio> {
  if (change.kind === 'keep') {
    return { audioPath, audioSource };
  }
  clips.releaseClips([audioPath]);
  return change.kind === 'replace'
    ? { audioPath: await clips.copyClip(change.temporaryPath), audioSource: 'recording' }
    : NO_AUDIO;
}

/** Creates a word when `wordId` is null. */
function saveWord(context: StoreContext, wordId: string | null, input: WordInput): Promise<Word> {
  const { connection, audioFiles, getCurrentTime } = context;
  return audioFiles.runExclusively(async clips => {
    const fields = wordFieldsSchema.parse(input);
    const previousRow = wordId === null ? null : await getEditableRow(connection, wordId);
    if (!previousRow || toWordKey(previousRow) !== toWordKey(fields)) {
      await assertNoDuplicate(connection, fields);
    }
    const row: WordRow = {
      id: wordId ?? createUuid(),
      ...fields,
      romanization: fields.romanization || null,
      source: 'user',
      rankIndex: null,
      ...(await applyAudioChange(clips, previousRow ?? NO_AUDIO, input.audioChange)),
    };
    await connection.runTransaction(async transaction => {
      await upsertWords(transaction, [row], getCurrentTime());
      await setWordCollections(transaction, row.id, input.collectionIds);
    });
    return resolveAudioPath(audioFiles, row);
  });
}

export function createWordWriter(context: StoreContext): WordWriter {
  const { connection, audioFiles } = context;
  return {
    createWord: input => saveWord(context, null, input),
    updateWord: (wordId, input) => saveWord(context, wordId, input),
    deleteWord: wordId =>
      audioFiles.runExclusively(async clips => {
        const { audioPath } = await getEditableRow(connection, wordId);
        clips.releaseClips([audioPath]);
        await connection.execute('DELETE FROM words WHERE id = ?', [wordId]);
      }),
  };
}
