import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Changing this name orphans the data of every existing installation. */
const DATABASE_NAME = 'rondo';

/** Only a named database has an atomic `setMany`; the default export is the legacy store. */
export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
