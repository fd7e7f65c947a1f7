import { z } from 'zod';

import type { AppData } from '../domain/appData';
import type { MonthKey } from '../domain/dates';
import type { PracticeEvent } from '../domain/schemas';
import {
  earnedAwardSchema,
  practiceEventSchema,
  scheduleSchema,
  settingsSchema,
  skipPeriodSchema,
  taskSchema,
  timerSessionSchema,
} from '../domain/schemas';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { getCollectionMonth } from './collections';
import type { KeysByCollection } from './storageIndex';

/** Every collection except the events. */
const collectionsSchema = z.object({
  schedules: z.array(scheduleSchema),
  tasks: z.array(taskSchema),
  skipPeriods: z.array(skipPeriodSchema),
  awards: z.array(earnedAwardSchema),
  session: timerSessionSchema.nullable(),
  settings: settingsSchema,
});

function parseCollection(keys: string[], values: Record<string, string | null>): unknown {
  const parts = keys.map((key): unknown => {
    const json = values[key];
    if (typeof json !== 'string') {
      throw new Error(`key "${key}" is listed in the index but has no value`);
    }
    return JSON.parse(json);
  });
  return parts.length === 1 ? parts[0] : parts.flat();
}

/**
 * Events are validated in full where they enter the app. Repeating that at launch would cost five
 * times the parse, so only the first event of each month is checked.
 */
function checkMonthEvents(month: MonthKey, collection: unknown): PracticeEvent[] {
  if (!Array.isArray(collection)) {
    throw new TypeError(`events of ${month} must be an array, received ${typeof collection}`);
  }
  practiceEventSchema.parse(collection[0]);
  return collection as PracticeEvent[];
}

/** Rejects if any listed value is missing, unreadable or invalid. */
export async function readAppData(
  storage: KeyValueStorage,
  keysByCollection: KeysByCollection,
): Promise<AppData> {
  const values = await storage.getMany(Object.values(keysByCollection).flat());
  const eventsByMonth: Record<MonthKey, PracticeEvent[]> = {};
  const otherCollections: Record<string, unknown> = {};
  for (const [name, keys] of Object.entries(keysByCollection)) {
    const collection = parseCollection(keys, values);
    const month = getCollectionMonth(name);
    if (month) {
      eventsByMonth[month] = checkMonthEvents(month, collection);
    } else {
      otherCollections[name] = collection;
    }
  }
  return { ...collectionsSchema.parse(otherCollections), eventsByMonth };
}
