import type { AppData } from '../domain/appData';
import { EMPTY_APP_DATA } from '../domain/appData';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { listCollections, serializeCollection } from './collections';
import { readAppData } from './readAppData';
import type { KeysByCollection } from './storageIndex';
import { INDEX_KEY, parseIndex, serializeIndex } from './storageIndex';

/** Calls must not overlap; the store serialises them through one queue. */
export interface Repository {
  /** Rejects unless the storage is empty or holds complete, valid data. Writes nothing. */
  load(): Promise<AppData>;
  /**
   * Writes, as one atomic batch, the collections that differ from the last successful load or
   * save. A failed save is therefore retried by the next one.
   */
  save(data: AppData): Promise<void>;
}

interface StoredState {
  data: AppData;
  /** Empty until the first write. */
  keysByCollection: KeysByCollection;
  /** Every key in the storage, including stale ones. */
  allKeys: string[];
}

export function createRepository(storage: KeyValueStorage): Repository {
  let stored: StoredState | null = null;

  async function load(): Promise<AppData> {
    const allKeys = await storage.getAllKeys();
    if (allKeys.length === 0) {
      stored = { data: EMPTY_APP_DATA, keysByCollection: {}, allKeys };
      return stored.data;
    }
    const indexJson = await storage.getItem(INDEX_KEY);
    if (indexJson === null) {
      throw new Error(`key "${INDEX_KEY}" is missing, but ${allKeys.length} other keys exist`);
    }
    const keysByCollection = parseIndex(indexJson);
    stored = { data: await readAppData(storage, keysByCollection), keysByCollection, allKeys };
    return stored.data;
  }

  async function save(data: AppData): Promise<void> {
    if (!stored) {
      throw new Error('save requires a successful load; stored data would be overwritten');
    }
    if (data === stored.data) {
      return;
    }
    const { entries, keysByCollection } = serializeChanges(stored, data);
    await storage.setMany({ ...entries, [INDEX_KEY]: serializeIndex(keysByCollection) });

    const liveKeys = new Set([INDEX_KEY, ...Object.values(keysByCollection).flat()]);
    const staleKeys = stored.allKeys.filter(key => !liveKeys.has(key));
    const remainingKeys = await removeStaleKeys(staleKeys);
    stored = { data, keysByCollection, allKeys: [...liveKeys, ...remainingKeys] };
  }

  /** Returns the keys that remain. A failure is not a failed save: the index no longer lists them. */
  async function removeStaleKeys(staleKeys: string[]): Promise<string[]> {
    if (staleKeys.length === 0) {
      return [];
    }
    return storage.removeMany(staleKeys).then(
      () => [],
      () => staleKeys,
    );
  }

  return { load, save };
}

function serializeChanges(stored: StoredState, data: AppData) {
  const storedCollections = listCollections(stored.data);
  const entries: Record<string, string> = {};
  const keysByCollection: KeysByCollection = {};
  listCollections(data).forEach((collection, name) => {
    const storedKeys = stored.keysByCollection[name];
    if (storedKeys && collection === storedCollections.get(name)) {
      keysByCollection[name] = storedKeys;
    } else {
      const collectionEntries = serializeCollection(name, collection);
      Object.assign(entries, collectionEntries);
      keysByCollection[name] = Object.keys(collectionEntries);
    }
  });
  return { entries, keysByCollection };
}
