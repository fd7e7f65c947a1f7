import type { Task, TimerSession } from '../../src/domain/schemas';
import { createSession } from '../../src/domain/timer';
import { createNow } from '../../src/domain/timeZones';

/** A running session of `task` that started at `startMs` in Berlin. */
export function buildSession(task: Task, startMs: number): TimerSession {
  return createSession('session', task, createNow(startMs, 'Europe/Berlin'));
}
