import type { FakeStorage } from './createFakeStorage';
import { createFakeStorage } from './createFakeStorage';

const OBJECT_STORE_NAME = 'values';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

function writeChanges(
  database: IDBDatabase,
  changes: Record<string, string | null>,
): Promise<void> {
  const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
  const objectStore = transaction.objectStore(OBJECT_STORE_NAME);
  for (const [key, value] of Object.entries(changes)) {
    if (value === null) {
      objectStore.delete(key);
    } else {
      objectStore.put([key, value], key);
    }
  }
  // Without an explicit commit, a reload right after the write would abort the transaction.
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () =>
      reject(new Error('IndexedDB write aborted', { cause: transaction.error }));
  });
}

/** The fake storage, kept across reloads in IndexedDB: localStorage cannot hold a long history. */
export async function openBrowserStorage(databaseName: string): Promise<FakeStorage> {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(OBJECT_STORE_NAME);
  const database = await waitForRequest(openRequest);
  const objectStore = database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME);
  const entries = await waitForRequest(objectStore.getAll() as IDBRequest<[string, string][]>);
  return createFakeStorage(new Map(entries), changes => writeChanges(database, changes));
}
