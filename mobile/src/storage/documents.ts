import type { LocalStore, Reader, Transaction } from './localStore';

/** A JSON value that is not synced: a cached server response, or a setting of this device. */
export async function getDocument<Value>(reader: Reader, key: string): Promise<Value | null> {
  const [record] = await reader.getAll<{ value: string }>(
    'SELECT value FROM documents WHERE key = ?',
    [key],
  );
  return record ? JSON.parse(record.value) : null;
}

/** Writing the value that is already stored notifies no subscriber. */
export function writeDocument(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  return transaction.modify(
    'documents',
    `INSERT INTO documents (key, value) VALUES (?, ?)
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
    [key, JSON.stringify(value)],
  );
}

export function setDocument(store: LocalStore, key: string, value: unknown): Promise<void> {
  return store.write((transaction) => writeDocument(transaction, key, value));
}

/** Reads and replaces a document atomically, and returns the new value. */
export function updateDocument<Value>(
  store: LocalStore,
  key: string,
  getNextValue: (value: Value | null) => Value,
): Promise<Value> {
  return store.write(async (transaction) => {
    const value = getNextValue(await getDocument<Value>(transaction, key));
    await writeDocument(transaction, key, value);
    return value;
  });
}

export function deleteDocument(store: LocalStore, key: string): Promise<void> {
  return store.write((transaction) =>
    transaction.modify('documents', 'DELETE FROM documents WHERE key = ?', [key]),
  );
}
