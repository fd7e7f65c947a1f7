/** Loop records no durations, so the preview asks how many minutes each tick stands for. */
import { SECONDS_PER_MINUTE } from '../dates';
import { insertEvents, listAllEvents } from '../events';
import type { ParsedImport } from './parseImport';

export const DEFAULT_MINUTES_PER_TICK = 10;

/** Gives `minutesPerTick` to the tasks and events that have no duration in the source app. */
export function applyMinutesPerTick(parsed: ParsedImport, minutesPerTick: number): ParsedImport {
  if (parsed.untimedTaskIds.length === 0) {
    return parsed;
  }
  const { history } = parsed;
  const taskIds = new Set(parsed.untimedTaskIds);
  const tasks = history.tasks.map(task =>
    taskIds.has(task.id) ? { ...task, plannedMinutes: minutesPerTick } : task,
  );
  const durationSec = minutesPerTick * SECONDS_PER_MINUTE;
  const events = listAllEvents(history.eventsByMonth).map(event =>
    taskIds.has(event.taskId) ? { ...event, durationSec } : event,
  );
  return { ...parsed, history: { ...history, tasks, eventsByMonth: insertEvents({}, events) } };
}
