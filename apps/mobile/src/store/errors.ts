export class DuplicateWordError extends Error {
  constructor() {
    super('Word already exists');
    this.name = 'DuplicateWordError';
  }
}

/** A later release of the app wrote the database. Updating the app is the only remedy. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `Schema version ${schemaVersion} is newer than the supported version ${supportedVersion}`,
    );
    this.name = 'NewerDatabaseError';
  }
}
