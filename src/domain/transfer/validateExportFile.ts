import { z } from 'zod';

import type { Now } from '../timeZones';
import { describeIssue, describeRecord } from './describeIssue';
import type { PracticeHistory } from './exportFile';
import { EXPORT_FORMAT_VERSION } from './exportFile';
import type { CollectionName } from './importLimits';
import { checkRecordCount } from './importLimits';
import { ImportRefusal, quoteText } from './ImportRefusal';
import { normalizeRecords } from './normalizeRecords';
import type { ProgressCallback } from './progress';
import { forEachBatch, scaleProgress } from './progress';
import { RECORD_SCHEMAS } from './recordSchemas';

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** Does not visit the elements: they are validated in batches. */
const listSchema = z.custom<unknown[]>(Array.isArray, 'must be a list');

const collectionsSchema = z.object({
  schedules: listSchema,
  tasks: listSchema,
  events: listSchema,
  awards: listSchema,
  skipPeriods: listSchema.default([]),
});

/** `getContext` starts the refusal's sentence, and is called only for an invalid value. */
function parseOrRefuse<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  getContext: () => string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [firstIssue] = result.error.issues;
    throw new ImportRefusal(
      `${getContext()} ${firstIssue ? describeIssue(firstIssue, value) : ''}`,
    );
  }
  return result.data;
}

function parseCollections(file: unknown) {
  const getContext = () => 'At the top of the file,';
  const { formatVersion } = parseOrRefuse(versionSchema, file, getContext);
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ImportRefusal(
      `It comes from a newer version of Rondo (format ${formatVersion}). Update the app and try again.`,
    );
  }
  const collections = parseOrRefuse(collectionsSchema, file, getContext);
  for (const [name, records] of Object.entries(collections)) {
    checkRecordCount(name as CollectionName, records.length);
  }
  return collections;
}

/** Validates every record of `file`, and rejects with an `ImportRefusal` at the first fault. */
export async function validateExportFile(
  file: unknown,
  now: Now,
  onProgress: ProgressCallback,
): Promise<PracticeHistory> {
  const collections = parseCollections(file);

  async function parseRecords<Key extends string, Output extends Record<Key, string>>(
    name: CollectionName,
    schema: z.ZodType<Output>,
    uniqueField: Key,
    onRecordProgress: ProgressCallback,
  ): Promise<Output[]> {
    // Compiling takes a few milliseconds, and validates a record several times faster.
    const compiledSchema = z.compile(schema);
    const records: Output[] = [];
    const seenKeys = new Set<string>();
    const getContext = () =>
      `${describeRecord(name, records.length, collections[name][records.length])}:`;

    await forEachBatch(collections[name], onRecordProgress, batch => {
      for (const value of batch) {
        const record = parseOrRefuse(compiledSchema, value, getContext);
        const key = record[uniqueField];
        if (seenKeys.has(key)) {
          throw new ImportRefusal(
            `${getContext()} “${uniqueField}” ${quoteText(key)} is used twice.`,
          );
        }
        seenKeys.add(key);
        records.push(record);
      }
    });
    return records;
  }

  // The events take nearly all of the time.
  const reportStart = scaleProgress(onProgress, 0, 0);
  const { schedules, tasks, skipPeriods, awards, events } = RECORD_SCHEMAS;
  const records = {
    schedules: await parseRecords('schedules', schedules, 'id', reportStart),
    tasks: await parseRecords('tasks', tasks, 'id', reportStart),
    skipPeriods: await parseRecords('skipPeriods', skipPeriods, 'id', reportStart),
    awards: await parseRecords('awards', awards, 'code', reportStart),
    events: await parseRecords('events', events, 'id', onProgress),
  };
  return normalizeRecords(records, now);
}
