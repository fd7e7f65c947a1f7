/** Converts the zip that Loop Habit Tracker's "Export as CSV" writes. */
import type { Now } from '../timeZones';
import type { CsvRow } from './csvTable';
import { createHeaderlessTable, findCsvTable, forEachCsvRow } from './csvTable';
import type { ConvertedFile, HistoryBuilder } from './historyBuilder';
import { createHistoryBuilder } from './historyBuilder';
import { ImportRefusal, quoteText } from './ImportRefusal';
import type { LoopHabit } from './loopCheckmarks';
import { addCheckmark, getSecondsPerUnit } from './loopCheckmarks';
import type { ProgressCallback } from './progress';
import { scaleProgress } from './progress';
import { unzipFiles } from './unzipFiles';
import { decodeUtf8 } from './utf8';

/** The columns of Habits.csv that every version writes. */
export const LOOP_HABIT_COLUMNS = ['position', 'name', 'description'];
const CHECKMARK_COLUMNS = ['date', 'value'];

const SCHEDULE = { id: 'loop', name: 'Loop Habit Tracker', active: true };

/** A zip that was unpacked and packed again has everything inside one more directory. */
const HABITS_PATH_PATTERN = /(?:^|\/)Habits\.csv$/;
const CHECKMARKS_PATH_PATTERN = /(?:^|\/)(\d+)(?: [^/]*)?\/Checkmarks\.csv$/;
const PATH_PATTERN = new RegExp(`${HABITS_PATH_PATTERN.source}|${CHECKMARKS_PATH_PATTERN.source}`);

function isDaily(row: CsvRow): boolean {
  const timesPerPeriod = row.getCell('frequencynumerator') || row.getCell('numrepetitions');
  const daysPerPeriod = row.getCell('frequencydenominator') || row.getCell('interval');
  return timesPerPeriod !== '' && Number(timesPerPeriod) === Number(daysPerPeriod);
}

/** Keyed by position, the number that starts the name of each habit's directory. */
async function readHabits(
  bytes: Uint8Array,
  builder: HistoryBuilder,
  onProgress: ProgressCallback,
): Promise<Map<number, LoopHabit>> {
  const table = findCsvTable(await decodeUtf8(bytes, onProgress), LOOP_HABIT_COLUMNS);
  if (!table) {
    throw new ImportRefusal('Its Habits.csv lacks the columns Position, Name and Description.');
  }
  const habitsByPosition = new Map<number, LoopHabit>();
  await forEachCsvRow({ ...table, fileName: 'Habits.csv' }, onProgress, row => {
    const position = row.getCell('position');
    if (!/^\d+$/.test(position) || habitsByPosition.has(Number(position))) {
      row.refuse(`has the position ${quoteText(position)}. Each habit needs its own number.`);
    }
    const activity = builder.addActivity(row.getCell('name') || `Habit ${Number(position)}`, {
      isDaily: isDaily(row),
      isArchived: row.getCell('archived?').toLowerCase() === 'true',
    });
    habitsByPosition.set(Number(position), { activity, unit: row.getCell('unit') });
  });
  return habitsByPosition;
}

export async function convertLoopZip(
  zipBytes: Uint8Array,
  now: Now,
  onProgress: ProgressCallback,
): Promise<ConvertedFile> {
  const files = Array.from(
    await unzipFiles(zipBytes, PATH_PATTERN, scaleProgress(onProgress, 0, 0.2)),
  );
  const [, habitsBytes] = files.find(([path]) => HABITS_PATH_PATTERN.test(path)) ?? [];
  if (!habitsBytes) {
    throw new ImportRefusal('It is a zip file, but not a Loop export: it has no Habits.csv.');
  }
  const builder = createHistoryBuilder(SCHEDULE, now);
  const habits = await readHabits(habitsBytes, builder, scaleProgress(onProgress, 0.2, 0.2));
  const checkmarkFiles = files.filter(([path]) => CHECKMARKS_PATH_PATTERN.test(path));

  for (const [fileIndex, [path, bytes]] of checkmarkFiles.entries()) {
    const fileName = quoteText(path);
    const habit = habits.get(Number(CHECKMARKS_PATH_PATTERN.exec(path)?.[1]));
    if (!habit) {
      throw new ImportRefusal(`${fileName} belongs to a habit that is not in Habits.csv.`);
    }
    const reportFile = () => onProgress(0.2 + (0.8 * fileIndex) / checkmarkFiles.length);
    const text = await decodeUtf8(bytes, reportFile);
    // Versions before 2.3.1 write no header.
    const table =
      findCsvTable(text, CHECKMARK_COLUMNS) ?? createHeaderlessTable(text, CHECKMARK_COLUMNS);
    await forEachCsvRow({ ...table, fileName }, reportFile, row =>
      addCheckmark(builder, habit, row, now.timeZone),
    );
  }

  const untimedTaskIds = Array.from(habits.values())
    .filter(habit => getSecondsPerUnit(habit.unit) === null)
    .map(habit => habit.activity.taskId);
  return { file: builder.buildFile(), notices: builder.notices, untimedTaskIds };
}
