import type { AppData } from '../../src/domain/appData';
import { EMPTY_APP_DATA } from '../../src/domain/appData';
import { suggestTaskColor, suggestTaskIcon } from '../../src/domain/appearance';
import { evaluateAwards } from '../../src/domain/awards';
import type { LocalDate } from '../../src/domain/dates';
import {
  addDays,
  ALL_WEEKDAYS,
  listDates,
  MS_PER_MINUTE,
  toTimestamp,
} from '../../src/domain/dates';
import { insertEvents } from '../../src/domain/events';
import type { PracticeEvent, Task } from '../../src/domain/schemas';
import { createSchedule, createTask, DEFAULT_TASK_FIELDS } from '../../src/domain/tasks';
import type { Now } from '../../src/domain/timeZones';
import { toEpochMs } from '../../src/domain/timeZones';
import type { Random } from './createRandom';
import { createRandom } from './createRandom';
import { SAMPLE_TASKS } from './sampleTasks';

const TASK_NAMES = [
  'Stretch',
  'Meditation',
  'Run',
  'Journal',
  'Spanish',
  'Piano',
  'Reading',
  'Sketching',
  'Chess',
  'Swim',
  'Strength',
  'Guitar',
  'Singing',
  'Cooking',
  'Yoga',
];
const NOTES = SAMPLE_TASKS.flatMap(task => task.notes);
const MAX_DAY_COUNT = 3650;
const REVISION_INTERVAL_DAYS = 365;
const NOTE_PROBABILITY = 0.4;

function createRandomId(random: Random): string {
  return [8, 4, 4, 4, 12]
    .map(length => Array.from({ length }, () => random.getInteger(0, 15).toString(16)).join(''))
    .join('-');
}

/** Planned on six days a week, with a different free weekday each year, and daily from today. */
function createLongTask(
  name: string,
  index: number,
  dates: LocalDate[],
  now: Now,
  random: Random,
): Task {
  const fields = {
    ...DEFAULT_TASK_FIELDS,
    name,
    weekdays: ALL_WEEKDAYS,
    startTime: `${String(6 + index).padStart(2, '0')}:00`,
    reminderOn: true,
    color: suggestTaskColor(index),
    icon: suggestTaskIcon(name),
  };
  const pastRevisions = dates
    .filter((_, dayIndex) => dayIndex % REVISION_INTERVAL_DAYS === 0)
    .map(fromDate => {
      const freeWeekday = random.getInteger(0, 6);
      return { fromDate, weekdays: ALL_WEEKDAYS.filter(weekday => weekday !== freeWeekday) };
    });
  return {
    ...createTask(createRandomId(random), 'my-week', fields, now.nowMs),
    planRevisions: [...pastRevisions, { fromDate: now.today, weekdays: ALL_WEEKDAYS }],
  };
}

function createLongEvent(
  task: Task,
  date: LocalDate,
  startMs: number,
  random: Random,
): PracticeEvent {
  const hasNote = random.getFraction() < NOTE_PROBABILITY;
  return {
    id: createRandomId(random),
    taskId: task.id,
    taskName: task.name,
    date,
    startedAt: toTimestamp(startMs),
    durationSec: random.getInteger(300, 2400),
    repetitions: random.getFraction() < 0.3 ? random.getInteger(5, 60) : null,
    note: hasNote ? `${random.pickItem(NOTES)} Effort ${random.getInteger(1, 100)}%.` : null,
    source: 'timer',
    completed: true,
  };
}

/**
 * Exactly `eventCount` events over at most ten years up to yesterday, with notes, yearly plan
 * changes, a reminder on every task and one unbroken streak. `eventCount` is at most 54,750.
 */
export function createLongHistory(eventCount: number, now: Now, seed = 1): AppData {
  const random = createRandom(seed);
  const taskCount = Math.max(3, Math.ceil(eventCount / MAX_DAY_COUNT));
  const dates = listDates(
    addDays(now.today, -Math.ceil(eventCount / taskCount)),
    addDays(now.today, -1),
  );
  const tasks = TASK_NAMES.slice(0, taskCount).map((name, index) =>
    createLongTask(name, index, dates, now, random),
  );
  const events = dates.flatMap(date => {
    const firstStartMs = toEpochMs(date, '06:00', now.timeZone);
    return tasks.map((task, index) =>
      createLongEvent(task, date, firstStartMs + index * 60 * MS_PER_MINUTE, random),
    );
  });
  const data = {
    ...EMPTY_APP_DATA,
    schedules: [createSchedule('my-week', 'My week', now.nowMs)],
    tasks,
    eventsByMonth: insertEvents({}, events.slice(-eventCount)),
  };
  return { ...data, awards: evaluateAwards(data, now) };
}
