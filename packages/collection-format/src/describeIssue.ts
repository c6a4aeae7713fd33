import type * as z from 'zod/mini';

const FIELD_LABELS: Record<string, string> = {
  name: 'name',
  topic: 'topic',
  thai: 'Thai text',
  romanization: 'romanisation',
  meaning: 'meaning',
};

const REASON_PHRASE_BY_PATH: Record<string, string> = {
  '': 'has no Thai text or meaning',
  words: 'has no list of words',
  audio: 'has damaged audio',
  'audio.base64': 'has damaged audio',
  'audio.mime': 'has audio that is not M4A',
};

/** Returns the end of a sentence whose subject is "Word 12" or "The collection". */
export function describeIssue(issue: z.core.$ZodIssue): string {
  const path = issue.path.join('.');
  if (path in REASON_PHRASE_BY_PATH) {
    return REASON_PHRASE_BY_PATH[path];
  }
  if (issue.code === 'custom') {
    return issue.params?.reasonPhrase;
  }
  const isMissing = issue.input === undefined || issue.input === null;
  return isMissing
    ? `has no ${FIELD_LABELS[path]}`
    : `has something other than text as its ${FIELD_LABELS[path]}`;
}
