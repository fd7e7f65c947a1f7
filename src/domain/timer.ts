/** The timer's state machine. Every value is derived from timestamps, never from counted ticks. */
import { toTimestamp } from './dates';
import type { EventDetails } from './events';
import type { IntervalPhase } from './intervals';
import { getTimelineLengthSec, listPhases } from './intervals';
import type { PracticeEvent, Task, TimerSession } from './schemas';
import { getIntervalConfig } from './tasks';
import type { Now } from './timeZones';

/** A shorter session is discarded at Stop. */
export const MIN_SESSION_SEC = 5;

export interface IntervalPosition {
  phase: IntervalPhase;
  nextPhase: IntervalPhase | null;
  /** The offset on the timeline: elapsed time plus skipped time. */
  positionSec: number;
}

/** Removes the floating-point error of summing fractional seconds. */
function roundToMs(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

export function createSession(id: string, task: Task, now: Now): TimerSession {
  const startedAt = toTimestamp(now.nowMs);
  const interval = getIntervalConfig(task);
  return {
    id,
    taskId: task.id,
    taskName: task.name,
    plannedMinutes: task.plannedMinutes,
    interval,
    sound: task.sound,
    vibrate: task.vibrate,
    state: 'running',
    date: now.today,
    startedAt,
    accumulatedSec: 0,
    resumedAt: startedAt,
    phase: interval && interval.prepareSec === 0 ? 'work' : null,
    round: 1,
    skippedSec: 0,
    muted: false,
    repetitions: 0,
    scheduledNotificationIds: [],
  };
}

/** The elapsed time at which the last round ends; infinite for a plain timer. */
function getFinalElapsedSec({ interval, skippedSec }: TimerSession): number {
  return interval ? roundToMs(getTimelineLengthSec(interval) - skippedSec) : Infinity;
}

/** Stops at the last round's end, and stays at `accumulatedSec` if the clock is set back. */
export function getElapsedSec(session: TimerSession, nowMs: number): number {
  const runningMs = session.resumedAt ? Math.max(0, nowMs - Date.parse(session.resumedAt)) : 0;
  return Math.min(
    roundToMs(session.accumulatedSec + runningMs / 1000),
    getFinalElapsedSec(session),
  );
}

/** True once the last round has ended. False for a plain timer and for a run stopped early. */
export function hasReachedEnd(session: TimerSession, nowMs: number): boolean {
  return getElapsedSec(session, nowMs) >= getFinalElapsedSec(session);
}

/** Whole seconds of practice: elapsed time less the get-ready time that passed. */
export function getPracticeSec(session: TimerSession, nowMs: number): number {
  const prepareSec = session.interval?.prepareSec ?? 0;
  return Math.max(0, Math.floor(roundToMs(getElapsedSec(session, nowMs) - prepareSec)));
}

/** Null for a plain timer. At the end of the timeline, the phase is the last round's work. */
export function getIntervalPosition(session: TimerSession, nowMs: number): IntervalPosition | null {
  const phases = session.interval ? listPhases(session.interval) : [];
  const positionSec = roundToMs(getElapsedSec(session, nowMs) + session.skippedSec);
  const phaseIndex = phases.filter(({ startSec }) => roundToMs(startSec) <= positionSec).length - 1;
  const phase = phases[phaseIndex];
  return phase ? { phase, nextPhase: phases[phaseIndex + 1] ?? null, positionSec } : null;
}

/** The instant at which a running session reaches `positionSec`; null if it is not running. */
export function getInstantAtPosition(session: TimerSession, positionSec: number): number | null {
  const remainingSec = positionSec - session.skippedSec - session.accumulatedSec;
  return session.resumedAt ? Date.parse(session.resumedAt) + Math.round(remainingSec * 1000) : null;
}

function enterState(
  session: TimerSession,
  state: TimerSession['state'],
  nowMs: number,
): TimerSession {
  const phase = getIntervalPosition(session, nowMs)?.phase;
  return {
    ...session,
    state,
    accumulatedSec: getElapsedSec(session, nowMs),
    resumedAt: state === 'running' ? toTimestamp(nowMs) : null,
    phase: phase && phase.kind !== 'prepare' ? phase.kind : null,
    round: phase?.round ?? 1,
  };
}

// Each transition returns `session` itself when it does not apply, so repeating one is harmless.

export function pauseSession(session: TimerSession, nowMs: number): TimerSession {
  return session.state === 'running' ? enterState(session, 'paused', nowMs) : session;
}

export function resumeSession(session: TimerSession, nowMs: number): TimerSession {
  return session.state === 'paused' ? enterState(session, 'running', nowMs) : session;
}

export function finishSession(session: TimerSession, nowMs: number): TimerSession {
  return session.state === 'finished' ? session : enterState(session, 'finished', nowMs);
}

export function finishSessionIfEnded(session: TimerSession, nowMs: number): TimerSession {
  return hasReachedEnd(session, nowMs) ? finishSession(session, nowMs) : session;
}

/** Skipping get-ready shortens `prepareSec` to the time that passed, which keeps the duration right. */
export function skipPhase(session: TimerSession, nowMs: number): TimerSession {
  const position = getIntervalPosition(session, nowMs);
  if (!session.interval || !position || session.state === 'finished') {
    return session;
  }
  const { phase, positionSec } = position;
  const advancedSession =
    phase.kind === 'prepare'
      ? { ...session, interval: { ...session.interval, prepareSec: positionSec } }
      : { ...session, skippedSec: roundToMs(session.skippedSec + phase.endSec - positionSec) };
  return finishSessionIfEnded(enterState(advancedSession, session.state, nowMs), nowMs);
}

export function createSessionEvent(session: TimerSession, details: EventDetails): PracticeEvent {
  const { id, taskId, taskName, date, startedAt } = session;
  return { id, taskId, taskName, date, startedAt, ...details, source: 'timer', completed: true };
}
