/** Maps `AppData` to named collections, and a collection to the values that store it. */
import type { AppData } from '../domain/appData';
import type { MonthKey } from '../domain/dates';

/** At 3 UTF-8 bytes a character this is 750 KB, well below the 2 MB that Android can read. */
const MAX_VALUE_LENGTH = 250_000;
const EVENTS_PREFIX = 'events:';

/** Keyed by collection name: the fields of `AppData`, with `events:YYYY-MM` for each month. */
export function listCollections({ eventsByMonth, ...otherCollections }: AppData) {
  const collections = new Map<string, unknown>(Object.entries(otherCollections));
  for (const [month, events] of Object.entries(eventsByMonth)) {
    collections.set(EVENTS_PREFIX + month, events);
  }
  return collections;
}

/** Null for a collection that does not hold events. */
export function getCollectionMonth(collectionName: string): MonthKey | null {
  return collectionName.startsWith(EVENTS_PREFIX)
    ? collectionName.slice(EVENTS_PREFIX.length)
    : null;
}

/** Halves a long array until each part fits, so every value is valid JSON on its own. */
function serializeParts(collection: unknown): string[] {
  const json = JSON.stringify(collection);
  if (json.length <= MAX_VALUE_LENGTH || !Array.isArray(collection) || collection.length === 1) {
    return [json];
  }
  const middleIndex = Math.ceil(collection.length / 2);
  return [collection.slice(0, middleIndex), collection.slice(middleIndex)].flatMap(serializeParts);
}

/** The first key is the collection's name; further parts use `name:2`, `name:3` and so on. */
export function serializeCollection(name: string, collection: unknown): Record<string, string> {
  return Object.fromEntries(
    serializeParts(collection).map((json, index) => [
      index === 0 ? name : `${name}:${index + 1}`,
      json,
    ]),
  );
}
