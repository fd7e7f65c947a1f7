/** Ids are deterministic, so scheduling a notification again replaces it and never doubles it. */
import type { LocalDate } from '../dates';

const TIMER_ALERT_PREFIX = 'timer:';

export const ONGOING_NOTIFICATION_ID = 'ongoing';

/** `alertKey` identifies the alert within its session, such as "work-2" or "finish". */
export function getTimerAlertId(sessionId: string, alertKey: string): string {
  return `${TIMER_ALERT_PREFIX}${sessionId}:${alertKey}`;
}

export function isTimerAlertId(id: string): boolean {
  return id.startsWith(TIMER_ALERT_PREFIX);
}

export function getWeeklyReminderId(taskId: string, weekday: number): string {
  return `reminder:${taskId}:weekday-${weekday}`;
}

export function getOneShotReminderId(taskId: string, date: LocalDate): string {
  return `reminder:${taskId}:${date}`;
}
