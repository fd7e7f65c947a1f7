/** Reads what it can from storage that failed to load. Nothing here writes to the storage. */
import type { z } from 'zod';

import type { MonthKey } from '../domain/dates';
import type { Now } from '../domain/timeZones';
import type { PracticeHistory, TextWriter } from '../domain/transfer/exportFile';
import { normalizeRecords } from '../domain/transfer/normalizeRecords';
import type { ProgressCallback } from '../domain/transfer/progress';
import type { FileRecords } from '../domain/transfer/recordSchemas';
import { RECORD_SCHEMAS } from '../domain/transfer/recordSchemas';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { getCollectionMonth } from './collections';
import { INDEX_KEY, parseIndex } from './storageIndex';

/** What was not read in full. */
export interface StorageDamage {
  /** The collections other than events: `tasks`, `awards` and so on. */
  damagedCollections: string[];
  damagedMonths: MonthKey[];
}

/** A key is its collection's name, then `:2`, `:3` and so on for further parts. */
const HISTORY_KEY_PATTERN = /^(schedules|tasks|skipPeriods|awards|events:\d{4}-\d\d)(?::\d+)?$/;
/** Cannot occur inside a JSON string, where quotation marks are escaped. */
const RECORD_START_PATTERN = /(?=\{"(?:id|code)":")/;

/** Null for a key that is missing or whose read fails. */
function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => null);
}

/** Without a usable index, stale keys cannot be told from live ones, so all are read. */
async function listKeys(storage: KeyValueStorage): Promise<string[]> {
  try {
    return Object.values(parseIndex((await storage.getItem(INDEX_KEY)) ?? '')).flat();
  } catch {
    return (await storage.getAllKeys()).sort();
  }
}

function parseOrNull(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** A value that is not a JSON array is cut at each record's start, so intact records survive. */
function splitRecords(json: string): { values: unknown[]; isIntact: boolean } {
  const collection = parseOrNull(json);
  if (Array.isArray(collection)) {
    return { values: collection, isIntact: true };
  }
  const values = json
    .split(RECORD_START_PATTERN)
    .map(part => parseOrNull(part.slice(0, part.lastIndexOf('}') + 1)));
  return { values, isIntact: false };
}

/** Rejects only if the keys cannot be listed. The result is valid as the source of an export. */
export async function salvageHistory(
  storage: KeyValueStorage,
  now: Now,
  onProgress: ProgressCallback,
): Promise<StorageDamage & { history: PracticeHistory }> {
  type RecordName = keyof FileRecords;
  const records: FileRecords = {
    schedules: [],
    tasks: [],
    skipPeriods: [],
    awards: [],
    events: [],
  };
  const seenIds = new Set<string>();
  const damagedNames = new Set<string>();

  /** Returns false for an invalid record. A repeated id is dropped, as an export must not have one. */
  function addRecord(name: RecordName, value: unknown): boolean {
    const schema: z.ZodType<{ id: string } | { code: string }> = RECORD_SCHEMAS[name];
    const { data: record } = schema.safeParse(value);
    if (!record) {
      return false;
    }
    const id = `${name}:${'id' in record ? record.id : record.code}`;
    if (!seenIds.has(id)) {
      seenIds.add(id);
      (records[name] as unknown[]).push(record);
    }
    return true;
  }

  const keys = await listKeys(storage);
  for (const [keyIndex, key] of keys.entries()) {
    const collectionName = HISTORY_KEY_PATTERN.exec(key)?.[1];
    if (collectionName) {
      const name = getCollectionMonth(collectionName) ? 'events' : (collectionName as RecordName);
      const { values, isIntact } = splitRecords((await readValue(storage, key)) ?? '');
      const results = values.map(value => addRecord(name, value));
      if (!isIntact || results.includes(false)) {
        damagedNames.add(collectionName);
      }
    }
    await onProgress((keyIndex + 1) / keys.length);
  }
  return {
    history: normalizeRecords(records, now),
    damagedCollections: Array.from(damagedNames).filter(name => !getCollectionMonth(name)),
    damagedMonths: Array.from(damagedNames)
      .flatMap(name => getCollectionMonth(name) ?? [])
      .sort(),
  };
}

/** Writes one JSON object of every key and its stored text, with null for an unreadable value. */
export async function writeStoredValues(
  storage: KeyValueStorage,
  writeText: TextWriter,
  onProgress: ProgressCallback,
): Promise<void> {
  const keys = (await storage.getAllKeys()).sort();
  await writeText('{');
  for (const [keyIndex, key] of keys.entries()) {
    const entryJson = `${JSON.stringify(key)}:${JSON.stringify(await readValue(storage, key))}`;
    await writeText(`${keyIndex === 0 ? '' : ','}\n${entryJson}`);
    await onProgress((keyIndex + 1) / keys.length);
  }
  await writeText('\n}\n');
}
