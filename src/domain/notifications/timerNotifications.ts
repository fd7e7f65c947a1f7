import { SECONDS_PER_MINUTE } from '../dates';
import { formatClock, formatDuration } from '../format';
import type { IntervalPhase } from '../intervals';
import { getRoundName, getTimelineLengthSec } from '../intervals';
import type { IntervalConfig, TimerSession } from '../schemas';
import { getElapsedSec, getInstantAtPosition, getIntervalPosition, hasReachedEnd } from '../timer';
import { ONGOING_NOTIFICATION_ID } from './notificationIds';
import type { OngoingNotification, TimerTrigger } from './notificationTypes';
import type { TimerAlert } from './timerAlerts';

/** Android drops new notifications once about 24 are showing, so phase alerts remove themselves. */
const PHASE_ALERT_TIMEOUT_MS = 10_000;

/** "Work · Round 2 of 8 · Left", or "Rest · Round 2 of 8 · Next: Right". */
function formatPhase(interval: IntervalConfig, { kind, round }: IntervalPhase): string {
  const roundText = `Round ${round} of ${interval.rounds}`;
  const roundName = getRoundName(interval, kind === 'rest' ? round + 1 : round);
  const nextRoundText = roundName && `Next: ${roundName}`;
  const partsByKind = {
    prepare: ['Get ready', nextRoundText],
    work: ['Work', roundText, roundName],
    rest: ['Rest', roundText, nextRoundText],
  };
  return partsByKind[kind].filter(Boolean).join(' · ');
}

function formatPlannedTime(session: TimerSession): string {
  return formatDuration(session.plannedMinutes * SECONDS_PER_MINUTE);
}

function formatAlertBody(session: TimerSession, { kind, nextPhase }: TimerAlert): string {
  if (session.interval && nextPhase) {
    return formatPhase(session.interval, nextPhase);
  }
  return kind === 'finish'
    ? 'Finished. Tap to save your practice.'
    : `That’s your ${formatPlannedTime(session)}. The timer is still running.`;
}

export function createTimerTrigger(
  session: TimerSession,
  alert: TimerAlert,
  isExact: boolean,
): TimerTrigger {
  return {
    kind: 'timerAlert',
    id: alert.id,
    title: session.taskName,
    body: formatAlertBody(session, alert),
    fireAtMs: alert.atMs,
    isExact,
    sessionId: session.id,
    sound: alert.sound,
    vibrate: alert.vibrate,
    offersActions: alert.kind !== 'finish',
    timeoutMs: alert.kind === 'phaseEnd' ? PHASE_ALERT_TIMEOUT_MS : null,
  };
}

function formatOngoingBody(session: TimerSession, phase: IntervalPhase | null, nowMs: number) {
  const phaseText = session.interval && phase && formatPhase(session.interval, phase);
  if (session.state === 'paused') {
    return `Paused · ${phaseText ?? formatClock(getElapsedSec(session, nowMs))}`;
  }
  return phaseText ?? `Practising · ${formatPlannedTime(session)} planned`;
}

/**
 * Null once the session has ended. Without `canScheduleExact` nothing refreshes the notification at a
 * phase end, so its clock counts up: a countdown would run below zero.
 */
export function createOngoingNotification(
  session: TimerSession,
  nowMs: number,
  canScheduleExact: boolean,
): OngoingNotification | null {
  if (session.state === 'finished' || hasReachedEnd(session, nowMs)) {
    return null;
  }
  const phase = getIntervalPosition(session, nowMs)?.phase ?? null;
  const countsDown = phase !== null && canScheduleExact;
  const baseMs = getInstantAtPosition(session, countsDown ? phase.endSec : session.skippedSec);
  return {
    kind: 'ongoing',
    id: ONGOING_NOTIFICATION_ID,
    title: session.taskName,
    body: formatOngoingBody(session, phase, nowMs),
    sessionId: session.id,
    state: session.state,
    chronometer: baseMs === null ? null : { direction: countsDown ? 'down' : 'up', baseMs },
    endsAtMs:
      session.interval && getInstantAtPosition(session, getTimelineLengthSec(session.interval)),
  };
}
