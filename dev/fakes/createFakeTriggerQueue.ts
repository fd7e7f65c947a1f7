import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../../src/domain/dates';
import type { Trigger } from '../../src/domain/notifications/notificationTypes';
import type { NotifierPlatform } from '../../src/domain/notifications/notifierProfiles';
import { getUtcOffsetMin, toEpochMs, toLocalDate, toLocalTime } from '../../src/domain/timeZones';
import type { Clock } from '../../src/services/Clock';

export interface PendingTrigger {
  trigger: Trigger;
  /** Infinite for a trigger that Android lists but has no alarm for. */
  dueMs: number;
  isWeekly: boolean;
  /** The zone at scheduling, in which iOS read the trigger's weekday and time. */
  timeZone: string;
}

const IOS_PENDING_LIMIT = 64;
const ANDROID_PENDING_LIMIT = 500;
/** The fake's fixed lateness of an inexact Android alarm. */
export const INEXACT_DELAY_MS = 5 * MS_PER_MINUTE;

/** The pending triggers, held and repeated as `platform` does. */
export function createFakeTriggerQueue(platform: NotifierPlatform, clock: Clock) {
  const entries = new Map<string, PendingTrigger>();
  let currentTimeZone = clock.getTimeZone();

  /** iOS matches the weekday and time in the current zone, and ignores the trigger's date. */
  function findNextWeeklyMatchMs({ trigger, timeZone }: PendingTrigger): number {
    const weekday = getWeekday(toLocalDate(trigger.fireAtMs, timeZone));
    const time = toLocalTime(trigger.fireAtMs, timeZone);
    const today = toLocalDate(clock.getNowMs(), currentTimeZone);
    const date = addDays(today, (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
    const matchMs = toEpochMs(date, time, currentTimeZone);
    return matchMs > clock.getNowMs()
      ? matchMs
      : toEpochMs(addDays(date, DAYS_PER_WEEK), time, currentTimeZone);
  }

  /** On iOS each trigger keeps its wall-clock time. On Android it keeps its instant. */
  function followTimeZone(): void {
    const previousTimeZone = currentTimeZone;
    currentTimeZone = clock.getTimeZone();
    if (platform === 'android' || currentTimeZone === previousTimeZone) {
      return;
    }
    entries.forEach((entry, id) => {
      const shiftMin =
        getUtcOffsetMin(entry.dueMs, previousTimeZone) -
        getUtcOffsetMin(entry.dueMs, currentTimeZone);
      entry.dueMs = entry.isWeekly
        ? findNextWeeklyMatchMs(entry)
        : entry.dueMs + shiftMin * MS_PER_MINUTE;
      if (entry.dueMs <= clock.getNowMs()) {
        entries.delete(id);
      }
    });
  }

  /** Soonest first. */
  function list(): PendingTrigger[] {
    followTimeZone();
    return Array.from(entries.values()).sort((first, second) =>
      first.dueMs === second.dueMs ? 0 : first.dueMs - second.dueMs,
    );
  }

  function addOnIos(entry: PendingTrigger): void {
    const dueMs = entry.isWeekly
      ? findNextWeeklyMatchMs(entry)
      : Math.ceil(entry.dueMs / 1000) * 1000;
    entries.set(entry.trigger.id, { ...entry, dueMs });
    if (entries.size > IOS_PENDING_LIMIT) {
      list()
        .slice(IOS_PENDING_LIMIT)
        .forEach(({ trigger }) => entries.delete(trigger.id));
    }
  }

  function addOnAndroid(entry: PendingTrigger, canScheduleExact: boolean): void {
    const { id, isExact, fireAtMs } = entry.trigger;
    if (!entries.has(id) && entries.size >= ANDROID_PENDING_LIMIT) {
      throw new Error(`maximum limit of concurrent alarms ${ANDROID_PENDING_LIMIT} reached`);
    }
    const exactDueMs = canScheduleExact ? fireAtMs : Infinity;
    entries.set(id, { ...entry, dueMs: isExact ? exactDueMs : fireAtMs + INEXACT_DELAY_MS });
  }

  return {
    list,
    listIds(): string[] {
      followTimeZone();
      return Array.from(entries.keys());
    },

    add(trigger: Trigger, isWeekly: boolean, canScheduleExact: boolean): void {
      if (trigger.fireAtMs <= clock.getNowMs()) {
        throw new RangeError(`fireAtMs must be in the future, received ${trigger.fireAtMs}`);
      }
      followTimeZone();
      const entry = { trigger, dueMs: trigger.fireAtMs, isWeekly, timeZone: currentTimeZone };
      if (platform === 'ios') {
        addOnIos(entry);
      } else {
        addOnAndroid(entry, canScheduleExact);
      }
    },

    remove: (ids: string[]) => ids.forEach(id => entries.delete(id)),

    /** Removes the alarms of the matching triggers, which stay listed. */
    disarm(isMatch: (trigger: Trigger) => boolean): void {
      entries.forEach(entry => {
        entry.dueMs = isMatch(entry.trigger) ? Infinity : entry.dueMs;
      });
    },

    /** Returns the due triggers. The one-shots are removed and the weekly ones are repeated. */
    takeDue(): Trigger[] {
      const nowMs = clock.getNowMs();
      const weekMs = DAYS_PER_WEEK * MS_PER_DAY;
      const dueEntries = list().filter(({ dueMs }) => dueMs <= nowMs);
      for (const entry of dueEntries) {
        if (!entry.isWeekly) {
          entries.delete(entry.trigger.id);
        } else if (platform === 'ios') {
          entry.dueMs = findNextWeeklyMatchMs(entry);
        } else {
          entry.dueMs += (Math.floor((nowMs - entry.dueMs) / weekMs) + 1) * weekMs;
        }
      }
      return dueEntries.map(({ trigger }) => trigger);
    },
  };
}
