import { createLocalStore, type LocalStore, type StoreEnvironment } from './localStore';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { endInterruptedSessions } from './sessions';
import type { DatabaseFiles } from './sqlDatabase';

export type LocalStoreOptions = StoreEnvironment & { databaseFiles: DatabaseFiles; userId: string };

// With the default 2 MB page cache, an import or a first sync spills to disk mid-transaction.
const CONNECTION_SETTINGS = 'PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY';

function getDatabaseName(userId: string): string {
  return `user-${userId}.db`;
}

/** Opens the database of `userId`, creating and migrating it as needed. */
export async function openLocalStore(options: LocalStoreOptions): Promise<LocalStore> {
  const { databaseFiles, userId, ...environment } = options;
  const database = await databaseFiles.open(getDatabaseName(userId));
  try {
    await database.execute(CONNECTION_SETTINGS);
    await migrateDatabase(database, MIGRATIONS);
    await database.run(
      'INSERT OR IGNORE INTO syncState (id, deviceId, cursor, hasCompletedPull) VALUES (1, ?, 0, 0)',
      [environment.createUuid()],
    );
    const store = createLocalStore(database, userId, environment);
    await endInterruptedSessions(store);
    return store;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Closes `store` and removes all of its user's data from the device. */
export async function deleteLocalStore(
  store: LocalStore,
  databaseFiles: DatabaseFiles,
): Promise<void> {
  await store.close();
  await databaseFiles.delete(getDatabaseName(store.userId));
}
