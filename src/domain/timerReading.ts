/** What a timer displays. Every value derives from one whole number, so all change together. */
import { formatClock } from './format';
import type { IntervalPhase } from './intervals';
import { getIntervalLengthSec, listPhases } from './intervals';
import { clamp } from './limits';
import type { IntervalConfig, TimerSession } from './schemas';
import { getElapsedSec, getPracticeSec } from './timer';

export interface IntervalReading {
  /** Its offsets count from the start of round 1, so get-ready starts below zero. */
  phase: IntervalPhase;
  nextPhase: IntervalPhase | null;
  phaseLeftSec: number;
  /** Work and rest only; includes skipped time. */
  doneSec: number;
  leftSec: number;
}

function getClockMs(session: TimerSession, nowMs: number): number {
  const prepareSec = session.interval?.prepareSec ?? 0;
  return Math.round((getElapsedSec(session, nowMs) + session.skippedSec - prepareSec) * 1000);
}

/** Whole seconds since the end of get-ready, including skipped time; negative during get-ready. */
export function getClockSec(session: TimerSession, nowMs: number): number {
  return Math.floor(getClockMs(session, nowMs) / 1000);
}

/** The delay until `getClockSec` of a running session changes: 1..1000. */
export function getTickDelayMs(session: TimerSession, nowMs: number): number {
  return (getClockSec(session, nowMs) + 1) * 1000 - getClockMs(session, nowMs);
}

export function getIntervalReading(config: IntervalConfig, clockSec: number): IntervalReading {
  const roundPhases = listPhases({ ...config, prepareSec: 0 });
  const startedPhases = roundPhases.filter(({ startSec }) => startSec <= clockSec);
  const phase = startedPhases[startedPhases.length - 1] ?? {
    kind: 'prepare',
    round: 1,
    startSec: -config.prepareSec,
    endSec: 0,
  };
  const doneSec = Math.max(clockSec, 0);
  return {
    phase,
    nextPhase: roundPhases[startedPhases.length] ?? null,
    phaseLeftSec: phase.endSec - clockSec,
    doneSec,
    leftSec: getIntervalLengthSec(config) - doneSec,
  };
}

/** For each round, the fraction of its work and following rest that is done: 0..1. */
export function listRoundProgress(config: IntervalConfig, doneSec: number): number[] {
  const { workSec, restSec, rounds } = config;
  const cycleSec = workSec + restSec;
  return Array.from({ length: rounds }, (_, index) => {
    const roundLengthSec = index === rounds - 1 ? workSec : cycleSec;
    return clamp((doneSec - index * cycleSec) / roundLengthSec, { min: 0, max: 1 });
  });
}

/** The duration of a finished session. It needs no instant, because its clock has stopped. */
export function getFinishedDurationSec(session: TimerSession): number {
  return getPracticeSec(session, Date.parse(session.startedAt));
}

/** The phase countdown of an unfinished interval session; otherwise the time practised. */
export function formatSessionClock(session: TimerSession, clockSec: number): string {
  if (session.state === 'finished') {
    return formatClock(getFinishedDurationSec(session));
  }
  return formatClock(
    session.interval ? getIntervalReading(session.interval, clockSec).phaseLeftSec : clockSec,
  );
}
