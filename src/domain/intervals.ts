/** The timeline of an interval run: optional get-ready, then work and rest, with no final rest. */
import { SECONDS_PER_MINUTE } from './dates';
import { clamp, LIMITS } from './limits';
import type { IntervalConfig } from './schemas';

export interface IntervalPhase {
  kind: 'prepare' | 'work' | 'rest';
  /** 1-based. A rest belongs to the round that it follows, and get-ready to round 1. */
  round: number;
  /** Offsets on the timeline. `endSec` is exclusive. */
  startSec: number;
  endSec: number;
}

/** Work and rest, without get-ready time. 20 s work, 10 s rest and 3 rounds give 80 s. */
export function getIntervalLengthSec(
  config: Pick<IntervalConfig, 'workSec' | 'restSec' | 'rounds'>,
): number {
  return config.rounds * (config.workSec + config.restSec) - config.restSec;
}

/** The interval length rounded up to whole minutes, within the limits of `plannedMinutes`. */
export function getPlannedMinutesForIntervals(
  config: Pick<IntervalConfig, 'workSec' | 'restSec' | 'rounds'>,
): number {
  return clamp(Math.ceil(getIntervalLengthSec(config) / SECONDS_PER_MINUTE), LIMITS.plannedMinutes);
}

export function getTimelineLengthSec(config: IntervalConfig): number {
  return config.prepareSec + getIntervalLengthSec(config);
}

export function listPhases({
  prepareSec,
  workSec,
  restSec,
  rounds,
}: IntervalConfig): IntervalPhase[] {
  const phases: IntervalPhase[] = [];
  if (prepareSec > 0) {
    phases.push({ kind: 'prepare', round: 1, startSec: 0, endSec: prepareSec });
  }
  for (let round = 1; round <= rounds; round += 1) {
    const startSec = prepareSec + (round - 1) * (workSec + restSec);
    const workEndSec = startSec + workSec;
    phases.push({ kind: 'work', round, startSec, endSec: workEndSec });
    if (round < rounds) {
      phases.push({ kind: 'rest', round, startSec: workEndSec, endSec: workEndSec + restSec });
    }
  }
  return phases;
}

/** Null when the task has no round names. */
export function getRoundName({ roundNames }: IntervalConfig, round: number): string | null {
  return roundNames[(round - 1) % roundNames.length] ?? null;
}
