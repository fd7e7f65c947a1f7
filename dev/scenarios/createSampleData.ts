import type { AppData } from '../../src/domain/appData';
import { EMPTY_APP_DATA } from '../../src/domain/appData';
import { evaluateAwards } from '../../src/domain/awards';
import type { LocalDate } from '../../src/domain/dates';
import { addDays, listDates, MS_PER_MINUTE, toTimestamp } from '../../src/domain/dates';
import { insertEvents } from '../../src/domain/events';
import { createManualEvent, DEFAULT_START_TIME } from '../../src/domain/manualEvents';
import { isPlannedOn } from '../../src/domain/plannedDays';
import type { PracticeEvent, Task } from '../../src/domain/schemas';
import {
  createSchedule,
  createTask,
  DEFAULT_TASK_FIELDS,
  revisePlans,
} from '../../src/domain/tasks';
import type { Now } from '../../src/domain/timeZones';
import { createNow, toEpochMs } from '../../src/domain/timeZones';
import type { Random } from './createRandom';
import { createRandom } from './createRandom';
import { PAUSED_SCHEDULE_NAME, SAMPLE_TASKS } from './sampleTasks';

const HISTORY_DAY_COUNT = 365;
const UNBROKEN_DAY_COUNT = 14;
const MISS_PROBABILITY = 0.04;
const NOTE_PROBABILITY = 0.4;

function createSampleEvent(
  task: Task,
  date: LocalDate,
  timeZone: string,
  random: Random,
): PracticeEvent {
  const { notes = [], repetitions } =
    SAMPLE_TASKS.find(({ fields }) => fields.name === task.name) ?? {};
  const plannedStartMs = toEpochMs(date, task.startTime ?? DEFAULT_START_TIME, timeZone);
  const event = createManualEvent(`${task.id}-${date}`, task, {
    date,
    startedAt: toTimestamp(plannedStartMs + random.getInteger(0, 12) * MS_PER_MINUTE),
    durationSec: Math.round(task.plannedMinutes * 60 * (0.85 + random.getFraction() * 0.5)),
    repetitions: repetitions ? repetitions + random.getInteger(-8, 8) : null,
    note: random.getFraction() < NOTE_PROBABILITY ? random.pickItem(notes) : null,
  });
  return { ...event, source: 'timer' };
}

function createSamplePlan(firstDate: LocalDate, timeZone: string): AppData {
  const createdMs = toEpochMs(firstDate, '06:00', timeZone);
  const schedules = ['My week', 'Fitness', PAUSED_SCHEDULE_NAME].map(name => ({
    ...createSchedule(name, name, createdMs),
    active: name !== PAUSED_SCHEDULE_NAME,
  }));
  const tasks = SAMPLE_TASKS.map(({ scheduleName, fields }) =>
    createTask(
      fields.name.toLowerCase(),
      scheduleName,
      { ...DEFAULT_TASK_FIELDS, ...fields },
      createdMs,
    ),
  );
  const skipPeriods = [
    {
      id: 'holiday',
      taskId: null,
      fromDate: addDays(firstDate, 200),
      toDate: addDays(firstDate, 209),
    },
  ];
  return {
    ...EMPTY_APP_DATA,
    schedules,
    tasks: revisePlans(tasks, schedules, firstDate),
    skipPeriods,
  };
}

/** A year of history up to `now`, replayed day by day so that awards have plausible dates. */
export function createSampleData(now: Now): AppData {
  const random = createRandom(1);
  const firstDate = addDays(now.today, -HISTORY_DAY_COUNT);
  const firstUnbrokenDate = addDays(now.today, -UNBROKEN_DAY_COUNT);
  let data = createSamplePlan(firstDate, now.timeZone);

  for (const date of listDates(firstDate, now.today)) {
    const events = data.tasks
      .filter(task => isPlannedOn(task, data.skipPeriods, date))
      .filter(() => date >= firstUnbrokenDate || random.getFraction() > MISS_PROBABILITY)
      .map(task => createSampleEvent(task, date, now.timeZone, random))
      .filter(event => Date.parse(event.startedAt) < now.nowMs);
    data = { ...data, eventsByMonth: insertEvents(data.eventsByMonth, events) };
    const evening = createNow(
      Math.min(toEpochMs(date, '21:00', now.timeZone), now.nowMs),
      now.timeZone,
    );
    data = { ...data, awards: [...data.awards, ...evaluateAwards(data, evening)] };
  }
  return data;
}
