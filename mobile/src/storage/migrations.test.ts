import { randomUUID } from 'node:crypto';

import { createSqlJsFiles } from '@test/sqlJsDatabase';

import { migrateDatabase, MIGRATIONS } from './migrations';
import { openLocalStore } from './openLocalStore';
import { getPhraseCounts, searchPhrases } from './phraseQueries';
import { getJourneyStats, listModeAccuracy } from './progress';
import { countQueuedOperations } from './writeQueue';

const TIME = '2027-05-10T12:00:00.000Z';

// Rows as the first version of the schema stored them.
const VERSION_1_ROWS = `
  INSERT INTO journeys (id, name, targetLang, baseLang, dailyGoalMin, status, createdAt)
    VALUES ('j1', 'French', 'fr', 'en', 10, 'active', '${TIME}');
  INSERT INTO phrases (id, journeyId, target, meaning, tags, source, createdAt, ease, intervalDays,
      reps, lapses, dueAt, duplicateKey, searchText, isPuzzleWord)
    VALUES ('p1', 'j1', 'merci', 'thanks', '["polite"]', 'manual', '${TIME}', 2.5, 6, 2, 0,
      '${TIME}', 'merci', 'merci', 1);
  INSERT INTO sessions VALUES
    ('s1', 'j1', 'daily', '${TIME}', '${TIME}', '2027-05-09', 60, 8, 10, 80, 1, NULL, 0),
    ('s2', 'j1', 'daily', '${TIME}', '${TIME}', '2027-05-10', 30, 1, 2, 10, 0, NULL, 0);
  INSERT INTO syncOperations (operationId, changedRowId, operation) VALUES ('o1', 'p1', '{}');`;

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of version %i upgrades with its data whole',
  async (version) => {
    const databaseFiles = createSqlJsFiles();
    const database = await databaseFiles.open('user-ana.db');
    await migrateDatabase(database, MIGRATIONS.slice(0, 1));
    await database.execute(VERSION_1_ROWS);
    await migrateDatabase(database, MIGRATIONS.slice(0, version));

    const store = await openLocalStore({
      databaseFiles,
      userId: 'ana',
      createUuid: randomUUID,
      getNow: () => new Date(TIME),
      getTimeZone: () => 'UTC',
    });
    const { phrases } = await searchPhrases(store, 'j1', { query: 'merci' });
    expect(phrases).toMatchObject([{ meaning: 'thanks', tags: ['polite'], intervalDays: 6 }]);
    expect(await getPhraseCounts(store, 'j1')).toEqual({ total: 1, due: 1, learned: 1, puzzle: 1 });
    expect(await getJourneyStats(store, 'j1')).toMatchObject({ xp: 110, streak: 2 });
    expect(await listModeAccuracy(store, 'j1')).toEqual([{ mode: 'daily', correct: 9, total: 12 }]);
    expect(await countQueuedOperations(store)).toBe(1);
  },
);

test('a migration that fails leaves the database at its previous version', async () => {
  const database = await createSqlJsFiles().open('test.db');
  const failingScript = 'CREATE TABLE notes (text); SELECT * FROM missingTable';
  await expect(migrateDatabase(database, [...MIGRATIONS, failingScript])).rejects.toThrow(
    'missingTable',
  );
  expect(await database.getAll('PRAGMA user_version', [])).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
  expect(await database.getAll("SELECT * FROM sqlite_schema WHERE name = 'notes'", [])).toEqual([]);
});

test('a database from a newer app is refused', async () => {
  const database = await createSqlJsFiles().open('test.db');
  await migrateDatabase(database, MIGRATIONS);
  await expect(migrateDatabase(database, MIGRATIONS.slice(0, -1))).rejects.toThrow('is newer');
});
