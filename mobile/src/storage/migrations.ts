import { runInTransaction, type SqlDatabase } from './sqlDatabase';
import { buildTotalsTableSql } from './totalsTable';

export type TableName =
  | 'journeys'
  | 'phrases'
  | 'sessions'
  | 'lessonProgress'
  | 'documents'
  | 'recordings'
  | 'syncOperations'
  | 'confirmedRows'
  | 'unsyncedChanges'
  | 'syncState';

/**
 * Append only: `PRAGMA user_version` is the number of migrations that a database has run.
 * Columns are named as the API's fields, and timestamps are `Date.toISOString()` text.
 */
export const MIGRATIONS: string[] = [
  `CREATE TABLE journeys (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    baseLang TEXT NOT NULL,
    partnerName TEXT,
    dailyGoalMin INTEGER NOT NULL,
    status TEXT NOT NULL,
    variety TEXT,
    level TEXT,
    speakerGender TEXT,
    partnerGender TEXT,
    keptAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT
  );

  CREATE TABLE phrases (
    id TEXT PRIMARY KEY NOT NULL,
    journeyId TEXT NOT NULL,
    target TEXT NOT NULL,
    meaning TEXT NOT NULL,
    reading TEXT,
    romanization TEXT,
    example TEXT,
    exampleMeaning TEXT,
    tip TEXT,
    tags TEXT NOT NULL,
    source TEXT NOT NULL,
    recordingId TEXT,
    confirmedBy TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT,
    ease REAL NOT NULL,
    intervalDays INTEGER NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    dueAt TEXT NOT NULL,
    duplicateKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    isPuzzleWord INTEGER NOT NULL
  );
  CREATE INDEX phrasesByJourney ON phrases (journeyId, id);
  CREATE INDEX phrasesByCreation ON phrases (journeyId, createdAt);
  CREATE INDEX phrasesByDueTime ON phrases (journeyId, dueAt);
  CREATE INDEX phrasesByDuplicateKey ON phrases (journeyId, duplicateKey);
  CREATE INDEX puzzlePhrases ON phrases (journeyId, id) WHERE isPuzzleWord;
  CREATE INDEX learnedPhrases ON phrases (journeyId) WHERE reps >= 2;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    journeyId TEXT NOT NULL,
    mode TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    activeSeconds INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    total INTEGER NOT NULL,
    xp INTEGER NOT NULL,
    isFinished INTEGER NOT NULL,
    challengeId TEXT,
    isOpen INTEGER NOT NULL
  );
  CREATE INDEX sessionsByDate ON sessions (journeyId, localDate);
  CREATE INDEX openSessions ON sessions (id) WHERE isOpen;

  CREATE TABLE lessonProgress (
    id TEXT PRIMARY KEY NOT NULL,
    journeyId TEXT NOT NULL,
    lessonId TEXT NOT NULL,
    completedCount INTEGER NOT NULL,
    isCompleted INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX lessonProgressByLesson ON lessonProgress (journeyId, lessonId);

  CREATE TABLE documents (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE syncOperations (
    sequence INTEGER PRIMARY KEY,
    operationId TEXT NOT NULL UNIQUE,
    changedRowId TEXT NOT NULL,
    operation TEXT NOT NULL
  );
  CREATE INDEX syncOperationsByRow ON syncOperations (changedRowId);

  CREATE TABLE confirmedRows (id TEXT PRIMARY KEY NOT NULL, row TEXT);

  CREATE TABLE unsyncedChanges (
    sequence INTEGER PRIMARY KEY,
    operationId TEXT NOT NULL UNIQUE,
    change TEXT NOT NULL
  );

  CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    deviceId TEXT NOT NULL,
    cursor INTEGER NOT NULL,
    hasCompletedPull INTEGER NOT NULL
  );`,

  `DROP INDEX learnedPhrases;
  DROP INDEX sessionsByDate;
  CREATE INDEX speedScores ON sessions (journeyId, correct) WHERE mode = 'speed' AND isFinished;
  ${buildTotalsTableSql({
    name: 'phraseTotals',
    sourceTable: 'phrases',
    keyColumns: ['journeyId'],
    sums: { total: '1', learned: 'source.reps >= 2', puzzle: 'source.isPuzzleWord' },
  })}
  ${buildTotalsTableSql({
    name: 'dayTotals',
    sourceTable: 'sessions',
    keyColumns: ['journeyId', 'localDate'],
    sums: {
      answerCount: 'source.total',
      answerXp: 'source.xp',
      activeSeconds: 'source.activeSeconds',
      finishedDailyCount: "source.mode = 'daily' AND source.isFinished",
    },
  })}
  ${buildTotalsTableSql({
    name: 'modeTotals',
    sourceTable: 'sessions',
    keyColumns: ['journeyId', 'mode'],
    sums: { correct: 'source.correct', total: 'source.total' },
  })}`,

  `CREATE TABLE recordings (id TEXT PRIMARY KEY NOT NULL, bytes BLOB NOT NULL);
  CREATE INDEX recordedPhrases ON phrases (recordingId) WHERE recordingId IS NOT NULL;`,
];

export async function migrateDatabase(database: SqlDatabase, migrations: string[]): Promise<void> {
  const [pragma] = await database.getAll<{ user_version: number }>('PRAGMA user_version', []);
  const version = pragma?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than this app's ${migrations.length}`);
  }
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await runInTransaction(database, async () => {
      await database.execute(script);
      await database.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
