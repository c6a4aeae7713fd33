export type AudioSource = 'recording' | 'file' | 'catalogueSynthetic' | 'catalogueRecorded';

export interface Word {
  id: string;
  thai: string;
  romanization: string | null;
  meaning: string;
  source: 'builtin' | 'user' | 'imported';
  /** The zero-based index in the common word list, or null for a word that is not in it. */
  rankIndex: number | null;
  /** An absolute path, ready to play. The database holds it relative to the documents directory. */
  audioPath: string | null;
  audioSource: AudioSource | null;
}

export interface Collection {
  id: string;
  name: string;
  topic: string | null;
  origin: 'user' | 'file' | 'catalogue';
  catalogueId: string | null;
  catalogueVersion: number | null;
  wordCount: number;
}
