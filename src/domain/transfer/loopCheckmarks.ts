/** Reads one row of a Loop habit's Checkmarks.csv. */
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE, toTimestamp } from '../dates';
import { LIMITS } from '../limits';
import { DEFAULT_START_TIME } from '../manualEvents';
import { localDateSchema } from '../schemas';
import { toEpochMs } from '../timeZones';
import type { CsvRow } from './csvTable';
import type { Activity, ActivityEntry, HistoryBuilder } from './historyBuilder';
import type { NoticeCounts } from './importNotices';
import { addNotice } from './importNotices';
import { quoteText } from './ImportRefusal';
import { DEFAULT_MINUTES_PER_TICK } from './minutesPerTick';

export interface LoopHabit {
  activity: Activity;
  unit: string;
}

const YES_MANUAL = 2;
const SKIP = 3;
/** `YES_AUTO` means not done, on a day when the habit was not required. */
const VALUES_BY_NAME = new Map([
  ['UNKNOWN', -1],
  ['NO', 0],
  ['YES_AUTO', 1],
  ['YES_MANUAL', YES_MANUAL],
  ['SKIP', SKIP],
]);
/** A value above `SKIP` is an amount times this. */
const AMOUNT_SCALE = 1000;

/** The unit is free text. "m" is absent because it can also mean metres. */
const MINUTES_PATTERN = /^(mins?|minut\S*|мин|минут\S*|分钟|分)\.?$/;
const HOURS_PATTERN = /^(h|hrs?|hours?|horas?|heures?|std|stunden?|ч|час(а|ов|ы)?|小时|時間)\.?$/;

/** Null unless `unit` is minutes or hours. */
export function getSecondsPerUnit(unit: string): number | null {
  if (MINUTES_PATTERN.test(unit.toLowerCase())) {
    return SECONDS_PER_MINUTE;
  }
  return HOURS_PATTERN.test(unit.toLowerCase()) ? SECONDS_PER_HOUR : null;
}

function readValue(row: CsvRow): number {
  const text = row.getCell('value');
  const value = /^-?\d+$/.test(text) ? Number(text) : VALUES_BY_NAME.get(text.toUpperCase());
  return value ?? row.refuse(`has the value ${quoteText(text)}, which Loop does not write.`);
}

type EntryDetails = Pick<ActivityEntry, 'durationSec' | 'repetitions' | 'note'>;

function getDetails(
  value: number,
  unit: string,
  note: string,
  notices: NoticeCounts,
): EntryDetails {
  const tick = {
    durationSec: DEFAULT_MINUTES_PER_TICK * SECONDS_PER_MINUTE,
    repetitions: null,
    note,
  };
  if (value === YES_MANUAL) {
    return tick;
  }
  const amount = value / AMOUNT_SCALE;
  const secondsPerUnit = getSecondsPerUnit(unit);
  if (secondsPerUnit !== null) {
    return { ...tick, durationSec: Math.round(amount * secondsPerUnit) };
  }
  // The amount comes first, so that shortening a long note cannot remove it.
  const noteWithAmount = `${`${amount} ${unit}`.trim()}\n${note}`.trim();
  if (amount > LIMITS.repetitions.max) {
    addNotice(notices, 'largeAmount');
    return { ...tick, note: noteWithAmount };
  }
  const repetitions = Math.round(amount);
  return { ...tick, repetitions, note: repetitions === amount ? note : noteWithAmount };
}

export function addCheckmark(
  builder: HistoryBuilder,
  { activity, unit }: LoopHabit,
  row: CsvRow,
  timeZone: string,
): void {
  const date = row.getCell('date');
  if (!localDateSchema.safeParse(date).success) {
    row.refuse(`has the date ${quoteText(date)}. It must be a real date written like 2027-01-31.`);
  }
  const value = readValue(row);
  const note = row.getCell('notes');

  if (value < YES_MANUAL) {
    addNotice(builder.notices, note === '' ? 'notDone' : 'noteNotDone');
  } else if (value === SKIP) {
    activity.skippedDates.add(date);
    if (note !== '') {
      addNotice(builder.notices, 'noteOnSkip');
    }
  } else {
    builder.addEntry(activity, {
      ...getDetails(value, unit, note, builder.notices),
      key: date,
      date,
      startedAt: toTimestamp(toEpochMs(date, DEFAULT_START_TIME, timeZone)),
      source: 'manual',
    });
  }
}
