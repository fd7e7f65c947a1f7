import type { LocalDate } from './dates';
import { addDays, SECONDS_PER_HOUR, toDayNumber } from './dates';
import { DATE_LIMITS } from './limits';

export const MASTERY_HOURS = 10_000;
const MILESTONE_HOURS = [10, 25, 50, 100, 250, 500, 1000, 2500, 5000, MASTERY_HOURS];

export interface Milestone {
  targetHours: number;
  /** 0..1, measured from zero hours. */
  progress: number;
  remainingSec: number;
  /** Null without recent practice, or when the date would be after `DATE_LIMITS.max`. */
  projectedDate: LocalDate | null;
}

export function getMasterySec(totalSec: number, priorHours: number): number {
  return totalSec + priorHours * SECONDS_PER_HOUR;
}

/** 1 at `MASTERY_HOURS`, and more beyond. */
export function getMasteryProgress(masterySec: number): number {
  return masterySec / (MASTERY_HOURS * SECONDS_PER_HOUR);
}

/** `paceSecPerDay` is the recent mean. The result is null once the last milestone is reached. */
export function getNextMilestone(
  masterySec: number,
  paceSecPerDay: number,
  today: LocalDate,
): Milestone | null {
  const targetHours = MILESTONE_HOURS.find(hours => hours * SECONDS_PER_HOUR > masterySec);
  if (targetHours === undefined) {
    return null;
  }
  const targetSec = targetHours * SECONDS_PER_HOUR;
  const remainingSec = targetSec - masterySec;
  const remainingDayCount = Math.ceil(remainingSec / paceSecPerDay);
  const isProjectable = remainingDayCount <= toDayNumber(DATE_LIMITS.max) - toDayNumber(today);
  return {
    targetHours,
    progress: masterySec / targetSec,
    remainingSec,
    projectedDate: isProjectable ? addDays(today, remainingDayCount) : null,
  };
}
