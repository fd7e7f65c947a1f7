import type { AppData } from '../appData';
import { MS_PER_MINUTE } from '../dates';
import { hasReachedEnd } from '../timer';
import type { Now } from '../timeZones';
import { createNow } from '../timeZones';
import type {
  NotificationAccess,
  OngoingNotification,
  ReminderTrigger,
  TimerTrigger,
  Trigger,
} from './notificationTypes';
import type { NotifierProfile } from './notifierProfiles';
import { listReminders } from './reminders';
import { addRefillRequest } from './taskReminders';
import { getFinishAlertId, listTimerAlerts } from './timerAlerts';
import { createOngoingNotification, createTimerTrigger } from './timerNotifications';

export interface PlanInput {
  data: AppData;
  now: Now;
  is24Hour: boolean;
  isForeground: boolean;
  access: NotificationAccess;
  profile: NotifierProfile;
}

export interface NotificationPlan {
  /** The timer's triggers, then the reminders; each group ascending by `fireAtMs`. */
  triggers: Trigger[];
  /** Triggers that fell due recently. One that the system has yet to deliver must be left alone. */
  overdueIds: string[];
  ongoing: OngoingNotification | null;
  /** False when the timer alerts that are showing have become obsolete. */
  keepsDeliveredAlerts: boolean;
}

/** Where triggers sound in the foreground, the app cancels each this long before it plays it. */
export const FOREGROUND_CANCEL_LEAD_MS = 2000;
/** The slots that a running timer leaves for reminders. */
const RESERVED_REMINDER_COUNT = 10;
/** Android delivers an inexact alarm within an hour. */
const MAX_DELIVERY_DELAY_MS = 60 * MS_PER_MINUTE;

const EMPTY_PLAN: NotificationPlan = {
  triggers: [],
  overdueIds: [],
  ongoing: null,
  keepsDeliveredAlerts: false,
};

function listTimerTriggers({ data, now, isForeground, access, profile }: PlanInput) {
  const { session, settings } = data;
  if (!session) {
    return [];
  }
  const leadMs = isForeground && profile.soundsInForeground ? FOREGROUND_CANCEL_LEAD_MS : 0;
  // A late phase alert would mislead, so without exact alarms only the final alert is scheduled.
  return listTimerAlerts(session, settings, now.nowMs + leadMs)
    .filter(alert => access.canScheduleExact || alert.kind !== 'phaseEnd')
    .map(alert => createTimerTrigger(session, alert, access.canScheduleExact));
}

/** Keeps the soonest triggers and the final one. The last before the gap asks for a refill. */
function limitTimerTriggers(triggers: TimerTrigger[], maxCount: number): TimerTrigger[] {
  if (triggers.length <= maxCount) {
    return triggers;
  }
  const soonestTriggers = triggers.slice(0, maxCount - 1).map((trigger, index) => {
    const body = `${trigger.body}\nOpen Rondo to keep the alerts coming.`;
    return index === maxCount - 2 ? { ...trigger, body, timeoutMs: null } : trigger;
  });
  return [...soonestTriggers, ...triggers.slice(-1)];
}

/** Keeps the soonest reminders. If any is left out, the last one asks for a refill. */
function limitReminders(reminders: ReminderTrigger[], maxCount: number): ReminderTrigger[] {
  const refillIndex = reminders.length > maxCount ? maxCount - 1 : -1;
  return [...reminders]
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, maxCount)
    .map((reminder, index) => (index === refillIndex ? addRefillRequest(reminder) : reminder));
}

function listOverdueIds({ data, now, is24Hour, access }: PlanInput): string[] {
  const { session, settings } = data;
  const windowStart = createNow(now.nowMs - MAX_DELIVERY_DELAY_MS, now.timeZone);
  const reminders = listReminders(data, windowStart, {
    is24Hour,
    isExact: access.canScheduleExact,
  });
  const alerts = listTimerAlerts(session, settings, windowStart.nowMs);
  return [
    ...reminders.filter(({ fireAtMs }) => fireAtMs <= now.nowMs).map(({ id }) => id),
    ...alerts.filter(({ atMs }) => atMs <= now.nowMs).map(({ id }) => id),
    ...(session && hasReachedEnd(session, now.nowMs) ? [getFinishAlertId(session.id)] : []),
  ];
}

/** The notifications that the system should hold at `input.now`. */
export function planNotifications(input: PlanInput): NotificationPlan {
  const { data, now, is24Hour, isForeground, access, profile } = input;
  if (access.permission !== 'granted') {
    return EMPTY_PLAN;
  }
  const { session } = data;
  const reminders = listReminders(data, now, { is24Hour, isExact: access.canScheduleExact });
  const timerTriggers = limitTimerTriggers(
    listTimerTriggers(input),
    profile.maxTriggerCount - Math.min(reminders.length, RESERVED_REMINDER_COUNT),
  );
  const isTimerAlerting =
    session !== null && (session.state === 'running' || hasReachedEnd(session, now.nowMs));
  return {
    triggers: [
      ...timerTriggers,
      ...limitReminders(reminders, profile.maxTriggerCount - timerTriggers.length),
    ],
    // In the foreground the user sees the current state, so nothing late is worth delivering.
    overdueIds: isForeground ? [] : listOverdueIds(input),
    ongoing: session && createOngoingNotification(session, now.nowMs, access.canScheduleExact),
    keepsDeliveredAlerts: isTimerAlerting && !isForeground,
  };
}
