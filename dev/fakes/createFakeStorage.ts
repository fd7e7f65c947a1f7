import { utf8fromString } from '@exodus/bytes/utf8.js';

import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Android's cursor window: a larger value can be written, but never read back. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BYTES_PER_CHARACTER = 3;

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, for inspection and for corrupting them. */
  values: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

function isReadable(value: string): boolean {
  return (
    value.length * MAX_BYTES_PER_CHARACTER <= MAX_READABLE_BYTE_COUNT ||
    utf8fromString(value).length <= MAX_READABLE_BYTE_COUNT
  );
}

/** In-memory storage. `onWrite` receives the changed keys, with null for a removed one. */
export function createFakeStorage(
  values = new Map<string, string>(),
  onWrite?: (changes: Record<string, string | null>) => Promise<void>,
): FakeStorage {
  async function read<Result>(getResult: () => Result): Promise<Result> {
    await Promise.resolve();
    if (storage.shouldFailReads) {
      throw new Error('read failed: shouldFailReads is true');
    }
    return getResult();
  }

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && !isReadable(value)) {
      throw new Error(`value of key "${key}" exceeds ${MAX_READABLE_BYTE_COUNT} bytes`);
    }
    return value;
  }

  async function write(changes: Record<string, string | null>): Promise<void> {
    await Promise.resolve();
    if (storage.shouldFailWrites) {
      throw new Error('write failed: shouldFailWrites is true');
    }
    await onWrite?.(changes);
    for (const [key, value] of Object.entries(changes)) {
      if (value === null) {
        values.delete(key);
      } else {
        values.set(key, value);
      }
    }
  }

  const storage: FakeStorage = {
    values,
    shouldFailReads: false,
    shouldFailWrites: false,
    getItem: key => read(() => readValue(key)),
    getMany: keys => read(() => Object.fromEntries(keys.map(key => [key, readValue(key)]))),
    getAllKeys: () => read(() => Array.from(values.keys())),
    setItem: (key, value) => write({ [key]: value }),
    setMany: write,
    removeItem: key => write({ [key]: null }),
    removeMany: keys => write(Object.fromEntries(keys.map(key => [key, null]))),
  };
  return storage;
}
