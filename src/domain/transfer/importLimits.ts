import { formatInteger } from '../format';
import { ImportRefusal } from './ImportRefusal';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies to the picked file, and to the unpacked contents of a zip. */
export const MAX_IMPORT_BYTE_COUNT = 64 * BYTES_PER_MEGABYTE;

/** With these two bounds, every record fits in one stored value. */
export const MAX_ID_LENGTH = 200;
export const MAX_PLAN_REVISION_COUNT = 4000;

/** `singular` and `plural` name the records in messages. */
export const COLLECTIONS = {
  schedules: { singular: 'Schedule', plural: 'schedules', maxCount: 1000 },
  tasks: { singular: 'Task', plural: 'tasks', maxCount: 2000 },
  events: { singular: 'Entry', plural: 'entries', maxCount: 200_000 },
  skipPeriods: { singular: 'Break', plural: 'breaks', maxCount: 20_000 },
  awards: { singular: 'Award', plural: 'awards', maxCount: 100 },
};

export type CollectionName = keyof typeof COLLECTIONS;

/** `subject` starts the sentence that is shown: "It is", "Unpacked, it is". */
export function checkByteCount(byteCount: number, subject = 'It is'): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    const size = formatInteger(Math.ceil(byteCount / BYTES_PER_MEGABYTE));
    const limit = MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE;
    throw new ImportRefusal(`${subject} ${size} MB, and the limit is ${limit} MB.`);
  }
}

export function checkRecordCount(name: CollectionName, count: number, subject = 'It has'): void {
  const { plural, maxCount } = COLLECTIONS[name];
  if (count > maxCount) {
    throw new ImportRefusal(
      `${subject} more than the limit of ${formatInteger(maxCount)} ${plural}.`,
    );
  }
}

/** False if a file of `byteCount` bytes with these collections would be refused for its size. */
export function isWithinImportLimits(
  collections: Record<CollectionName, unknown[]>,
  byteCount: number,
): boolean {
  const names = Object.keys(COLLECTIONS) as CollectionName[];
  return (
    byteCount <= MAX_IMPORT_BYTE_COUNT &&
    names.every(name => collections[name].length <= COLLECTIONS[name].maxCount)
  );
}
