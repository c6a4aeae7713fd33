// Times are in milliseconds since the epoch. Dates are local calendar dates, as yyyy-MM-dd.

const CREATE_WORD_TABLES = [
  // meaning_key identifies duplicates. list_order sorts own words first, then the common words by
  // rank, then the rest.
  `CREATE TABLE words (
    id TEXT PRIMARY KEY,
    thai TEXT NOT NULL,
    romanization TEXT,
    meaning TEXT NOT NULL,
    meaning_key TEXT NOT NULL,
    meaning_search_key TEXT NOT NULL,
    romanization_search_key TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('builtin', 'user', 'imported')),
    rank_index INTEGER,
    audio_path TEXT,
    audio_source TEXT CHECK ((audio_source IS NULL) = (audio_path IS NULL)),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    list_order INTEGER AS (iif(source = 'user', -1, coalesce(rank_index, 1000000))) STORED
  ) STRICT`,
  'CREATE INDEX words_by_text ON words (thai, meaning_key)',
  // Built-in words are exempt, because a later word list may add one that the learner already has.
  `CREATE UNIQUE INDEX words_unique_text ON words (thai, meaning_key) WHERE source <> 'builtin'`,
  'CREATE INDEX words_by_rank ON words (rank_index) WHERE rank_index IS NOT NULL',
  'CREATE INDEX words_by_list_order ON words (list_order, created_at DESC)',
  `CREATE INDEX own_words ON words (list_order, created_at DESC) WHERE source = 'user'`,
  'CREATE UNIQUE INDEX words_by_audio_path ON words (audio_path) WHERE audio_path IS NOT NULL',
  'CREATE TABLE word_list_version (version INTEGER NOT NULL) STRICT',
  'INSERT INTO word_list_version (version) VALUES (0)',
];

const CREATE_COLLECTION_TABLES = [
  `CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    topic TEXT,
    origin TEXT NOT NULL CHECK (origin IN ('user', 'file', 'catalogue')),
    catalogue_id TEXT UNIQUE,
    catalogue_version INTEGER,
    created_at INTEGER NOT NULL
  ) STRICT`,
  // catalogue_word_key is null in a link that the learner made.
  `CREATE TABLE collection_words (
    collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    word_id TEXT NOT NULL REFERENCES words (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    catalogue_word_key TEXT,
    PRIMARY KEY (collection_id, word_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX collection_words_by_word ON collection_words (word_id)',
  `CREATE TABLE catalogue_entries (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    topic TEXT NOT NULL,
    word_count INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    version INTEGER NOT NULL,
    package_url TEXT NOT NULL,
    voice TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) STRICT`,
];

const CREATE_PROGRESS_TABLES = [
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    exercise_type TEXT NOT NULL,
    source TEXT NOT NULL,
    length INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'finished', 'abandoned')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER
  ) STRICT`,
  `CREATE INDEX active_sessions ON sessions (state) WHERE state = 'active'`,
  `CREATE TABLE attempts (
    id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id),
    question_index INTEGER NOT NULL,
    item_type TEXT NOT NULL CHECK (item_type IN ('character', 'word')),
    item_id TEXT NOT NULL,
    exercise_type TEXT NOT NULL,
    is_correct INTEGER NOT NULL,
    score REAL NOT NULL CHECK (score BETWEEN 0 AND 1),
    mistaken_for_id TEXT,
    answered_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    UNIQUE (session_id, question_index)
  ) STRICT`,
  // The next three tables summarize attempts, so that no screen has to read them.
  `CREATE TABLE mastery (
    item_type TEXT NOT NULL,
    item_id TEXT NOT NULL,
    value REAL NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    last_seen_at INTEGER NOT NULL,
    due_at INTEGER NOT NULL,
    PRIMARY KEY (item_type, item_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE active_days (
    local_date TEXT PRIMARY KEY,
    answer_count INTEGER NOT NULL,
    streak_length INTEGER NOT NULL,
    streak_expires_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE confused_pairs (
    first_id TEXT NOT NULL,
    second_id TEXT NOT NULL CHECK (first_id < second_id),
    mistake_count INTEGER NOT NULL,
    PRIMARY KEY (first_id, second_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX mastery_by_due_time ON mastery (due_at)',
  'CREATE INDEX confused_pairs_by_count ON confused_pairs (mistake_count DESC)',
  `CREATE TRIGGER delete_word_mastery AFTER DELETE ON words BEGIN
    DELETE FROM mastery WHERE item_type = 'word' AND item_id = OLD.id;
  END`,
  `CREATE TABLE character_preferences (
    character_id TEXT PRIMARY KEY,
    is_excluded INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE completed_lessons (
    lesson_id TEXT PRIMARY KEY,
    completed_at INTEGER NOT NULL
  ) STRICT`,
];

export interface Migration {
  version: number;
  /** One statement per string: the phone's driver silently ignores any after the first. */
  statements: string[];
}

/** In ascending order. A released migration never changes; append a new one. */
export const MIGRATIONS: Migration[] = [
  {
    version: 1,
    statements: [...CREATE_WORD_TABLES, ...CREATE_COLLECTION_TABLES, ...CREATE_PROGRESS_TABLES],
  },
];
