/** Converts the CSV export of Simple Time Tracker. */
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE, toTimestamp } from '../dates';
import type { Now } from '../timeZones';
import { toLocalDate } from '../timeZones';
import type { CsvRow, CsvTable } from './csvTable';
import { forEachCsvRow } from './csvTable';
import type { Activity, ConvertedFile } from './historyBuilder';
import { createHistoryBuilder } from './historyBuilder';
import { addNotice } from './importNotices';
import { ImportRefusal } from './ImportRefusal';
import type { ProgressCallback } from './progress';
import { scaleProgress } from './progress';
import type { DateOrder } from './spreadsheetTimes';
import { detectDateOrder, readDateTime } from './spreadsheetTimes';

const NAME_COLUMN = 'activity name';
const START_COLUMN = 'time started';
const END_COLUMN = 'time ended';
/** The columns that every version writes. */
export const TIME_TRACKER_COLUMNS = [NAME_COLUMN, START_COLUMN, END_COLUMN];

/** Paused, because the app records activities and has no plan for them. */
const SCHEDULE = { id: 'simple-time-tracker', name: 'Simple Time Tracker', active: false };

/** Null unless the cell is h:m:s. Version 1.23 writes whole minutes, which are too coarse. */
function readDurationSec(row: CsvRow): number | null {
  const match = /^(\d+):(\d\d?):(\d\d?)$/.exec(row.getCell('duration'));
  if (!match) {
    return null;
  }
  const [, hours, minutes, seconds] = match;
  return Number(hours) * SECONDS_PER_HOUR + Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
}

async function findDateOrder(table: CsvTable, onProgress: ProgressCallback): Promise<DateOrder> {
  let dateOrder: DateOrder = null;
  await forEachCsvRow(table, onProgress, row => {
    dateOrder ??=
      detectDateOrder(row.getCell(START_COLUMN)) ?? detectDateOrder(row.getCell(END_COLUMN));
  });
  return dateOrder;
}

export async function convertTimeTrackerTable(
  table: CsvTable,
  now: Now,
  onProgress: ProgressCallback,
): Promise<ConvertedFile> {
  const builder = createHistoryBuilder(SCHEDULE, now);
  const activitiesByName = new Map<string, Activity>();
  const dateOrder = await findDateOrder(table, scaleProgress(onProgress, 0, 0.2));

  /** Spellings that differ only in letter case or Unicode form are one activity. */
  function getActivity(name: string): Activity {
    const key = name.normalize('NFKC').toLowerCase();
    const activity =
      activitiesByName.get(key) ?? builder.addActivity(name, { isDaily: false, isArchived: false });
    activitiesByName.set(key, activity);
    return activity;
  }

  await forEachCsvRow(table, scaleProgress(onProgress, 0.2, 1), row => {
    // Two exports that were pasted together repeat the header.
    if (row.getCell(START_COLUMN).toLowerCase() === START_COLUMN) {
      return;
    }
    if (TIME_TRACKER_COLUMNS.some(column => row.getCell(column) === '')) {
      addNotice(builder.notices, 'incomplete');
      return;
    }
    const startMs = readDateTime(row, START_COLUMN, dateOrder, now.timeZone);
    builder.addEntry(getActivity(row.getCell(NAME_COLUMN)), {
      // Read as UTC, so that the id does not depend on the phone's time zone.
      key: toTimestamp(readDateTime(row, START_COLUMN, dateOrder, 'UTC')),
      date: toLocalDate(startMs, now.timeZone),
      startedAt: toTimestamp(startMs),
      // Local times are an hour out across a DST change, so the duration column comes first.
      durationSec:
        readDurationSec(row) ??
        (readDateTime(row, END_COLUMN, dateOrder, now.timeZone) - startMs) / 1000,
      repetitions: null,
      note: row.getCell('comment'),
      source: 'timer',
    });
  });

  if (activitiesByName.size === 0) {
    throw new ImportRefusal('It has the columns of Simple Time Tracker, but no records.');
  }
  return { file: builder.buildFile(), notices: builder.notices, untimedTaskIds: [] };
}
