import type { LocalStore, Reader } from './localStore';
import { JSON_LIST } from './rows';

type RecordingBytes = Uint8Array<ArrayBuffer>;

export async function getCachedRecording(
  reader: Reader,
  recordingId: string,
): Promise<RecordingBytes | null> {
  const [record] = await reader.getAll<{ bytes: RecordingBytes }>(
    'SELECT bytes FROM recordings WHERE id = ?',
    [recordingId],
  );
  return record?.bytes ?? null;
}

export function cacheRecording(
  store: LocalStore,
  recordingId: string,
  bytes: RecordingBytes,
): Promise<void> {
  return store.write((transaction) =>
    transaction.modify('recordings', 'INSERT OR IGNORE INTO recordings (id, bytes) VALUES (?, ?)', [
      recordingId,
      bytes,
    ]),
  );
}

/** Deletes every cached recording but `keptIds`, and returns those of `keptIds` not cached. */
export function pruneRecordings(store: LocalStore, keptIds: string[]): Promise<string[]> {
  return store.write(async (transaction) => {
    await transaction.modify('recordings', `DELETE FROM recordings WHERE id NOT IN ${JSON_LIST}`, [
      JSON.stringify(keptIds),
    ]);
    const records = await transaction.getAll<{ id: string }>('SELECT id FROM recordings');
    const cachedIds = new Set(records.map(({ id }) => id));
    return keptIds.filter((id) => !cachedIds.has(id));
  });
}

export async function listPhraseRecordingIds(reader: Reader): Promise<string[]> {
  const records = await reader.getAll<{ recordingId: string }>(
    'SELECT DISTINCT recordingId FROM phrases WHERE recordingId IS NOT NULL',
  );
  return records.map(({ recordingId }) => recordingId);
}
