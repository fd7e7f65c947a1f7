export interface Bounds {
  min: number;
  max: number;
}

/** Inclusive bounds shared by the forms, the stored data and the importers. */
export const LIMITS = {
  scheduleNameLength: { min: 1, max: 40 },
  taskNameLength: { min: 1, max: 60 },
  noteLength: { min: 0, max: 2000 },
  roundNameLength: { min: 1, max: 40 },
  plannedMinutes: { min: 1, max: 600 },
  phaseSec: { min: 5, max: 3600 },
  rounds: { min: 1, max: 99 },
  prepareSec: { min: 0, max: 60 },
  reminderOffsetMin: { min: 0, max: 120 },
  priorHours: { min: 0, max: 100_000 },
  durationSec: { min: 1, max: 86_400 },
  repetitions: { min: 0, max: 100_000 },
} satisfies Record<string, Bounds>;

/** Bounds every loop over the history's months and days. */
export const DATE_LIMITS = { min: '1970-01-01', max: '2099-12-31' };

export function clamp(value: number, { min, max }: Bounds): number {
  return Math.min(Math.max(value, min), max);
}

/** Length is counted in code points, so a character outside the BMP counts once. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || Array.from(text).length <= maxLength;
}
