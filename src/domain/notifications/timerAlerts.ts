/** The moments at which a timer signals. The app and the system's triggers both use this list. */
import type { AlertSound } from '../alertSounds';
import { SECONDS_PER_MINUTE } from '../dates';
import type { IntervalPhase } from '../intervals';
import { listPhases } from '../intervals';
import type { Settings, TimerSession } from '../schemas';
import { getInstantAtPosition } from '../timer';
import { getTimerAlertId } from './notificationIds';

export interface TimerAlert {
  id: string;
  kind: 'phaseEnd' | 'finish' | 'plannedTime';
  atMs: number;
  /** Null when the task's sound is off or the session is muted. */
  sound: AlertSound | null;
  vibrate: boolean;
  /** The phase that begins at this alert. Null unless `kind` is `phaseEnd`. */
  nextPhase: IntervalPhase | null;
}

interface TimelineAlert extends Pick<TimerAlert, 'id' | 'kind' | 'nextPhase'> {
  positionSec: number;
  sound: AlertSound;
}

const COUNTDOWN_OFFSETS_MS = [3000, 2000, 1000];

export function getFinishAlertId(sessionId: string): string {
  return getTimerAlertId(sessionId, 'finish');
}

function listPhaseAlerts(sessionId: string, phases: IntervalPhase[]): TimelineAlert[] {
  return phases.map(({ kind, round, endSec: positionSec }, index): TimelineAlert => {
    const nextPhase = phases[index + 1] ?? null;
    if (!nextPhase) {
      const id = getFinishAlertId(sessionId);
      return { id, kind: 'finish', positionSec, sound: 'finish', nextPhase };
    }
    const id = getTimerAlertId(sessionId, `${kind}-${round}`);
    // Get-ready ends with the sound of a rest's end, since both mean that work begins.
    const sound = kind === 'work' ? 'work_end' : 'rest_end';
    return { id, kind: 'phaseEnd', positionSec, sound, nextPhase };
  });
}

function listTimelineAlerts(session: TimerSession, settings: Settings): TimelineAlert[] {
  if (session.interval) {
    return listPhaseAlerts(session.id, listPhases(session.interval));
  }
  const plannedTimeAlert: TimelineAlert = {
    id: getTimerAlertId(session.id, 'planned-time'),
    kind: 'plannedTime',
    positionSec: session.plannedMinutes * SECONDS_PER_MINUTE,
    sound: 'planned_time',
    nextPhase: null,
  };
  return settings.plannedTimeAlert ? [plannedTimeAlert] : [];
}

/** The alerts after `afterMs`, ascending. Empty unless the session is running. */
export function listTimerAlerts(
  session: TimerSession | null,
  settings: Settings,
  afterMs: number,
): TimerAlert[] {
  const startMs = session && getInstantAtPosition(session, 0);
  if (!session || startMs === null) {
    return [];
  }
  const isAudible = session.sound && !session.muted;
  return listTimelineAlerts(session, settings)
    .map(({ id, kind, positionSec, sound, nextPhase }) => ({
      id,
      kind,
      atMs: startMs + Math.round(positionSec * 1000),
      sound: isAudible ? sound : null,
      vibrate: session.vibrate,
      nextPhase,
    }))
    .filter(({ atMs }) => atMs > afterMs);
}

/** The instants of the 3-2-1 sounds before `alert`, ascending. */
export function listCountdownInstants(alert: TimerAlert, settings: Settings): number[] {
  const hasCountdown = settings.countdownSound && alert.sound && alert.kind !== 'plannedTime';
  return hasCountdown ? COUNTDOWN_OFFSETS_MS.map(offsetMs => alert.atMs - offsetMs) : [];
}
