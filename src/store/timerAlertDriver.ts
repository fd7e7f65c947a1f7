import { getDeliveryMs } from '../domain/notifications/notifierProfiles';
import { FOREGROUND_CANCEL_LEAD_MS } from '../domain/notifications/planNotifications';
import type { TimerAlert } from '../domain/notifications/timerAlerts';
import { listCountdownInstants, listTimerAlerts } from '../domain/notifications/timerAlerts';
import type { HapticIntent } from '../services/Haptics';
import type { SliceContext } from './storeTypes';

/** A sound that would be later than this is missed, and is never played. */
const MAX_ALERT_DELAY_MS = 3000;
const MAX_COUNTDOWN_DELAY_MS = 500;

const HAPTIC_INTENTS: Record<TimerAlert['kind'], HapticIntent> = {
  phaseEnd: 'phaseEnd',
  finish: 'finish',
  plannedTime: 'success',
};

/**
 * Plays the timer's alerts in the foreground, finishes the session at its last round's end, and
 * owns keep-awake. It holds at most one timeout, and none unless a timer runs in the foreground.
 * Returns the function that stops it.
 */
export function startTimerAlertDriver({ services, get, subscribe }: SliceContext): () => void {
  const { alertPlayer, clock, haptics, keepAwake, notifier } = services;
  // These describe the state at the previous update, so an alert that is due when the session
  // changes is still played.
  let upcomingAlerts: TimerAlert[] = [];
  let countdownInstants: number[] = [];
  let wasForeground = false;
  let isKeepingAwake = false;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  /** False if the alert is too late, or if the system's trigger makes its sound. */
  function shouldPlay(alert: TimerAlert, nowMs: number): boolean {
    if (notifier.profile.soundsInForeground && get().isTriggerScheduled(alert.id)) {
      return false;
    }
    if (wasForeground) {
      return nowMs - alert.atMs <= MAX_ALERT_DELAY_MS;
    }
    // The app came forward between the alert's instant and its trigger's rounded time.
    return get().isForeground && nowMs < getDeliveryMs(alert.atMs, notifier.profile);
  }

  function playDueSounds(nowMs: number): void {
    const alert = upcomingAlerts.filter(({ atMs }) => atMs <= nowMs).pop();
    if (alert && shouldPlay(alert, nowMs)) {
      if (alert.sound) {
        alertPlayer.play(alert.sound);
      }
      if (alert.vibrate) {
        haptics.trigger(HAPTIC_INTENTS[alert.kind]);
      }
    }
    const isCountdownDue = countdownInstants.some(
      atMs => atMs <= nowMs && nowMs - atMs <= MAX_COUNTDOWN_DELAY_MS,
    );
    if (wasForeground && isCountdownDue) {
      alertPlayer.play('countdown');
    }
  }

  function setKeepAwake(isEnabled: boolean): void {
    if (isEnabled !== isKeepingAwake) {
      isKeepingAwake = isEnabled;
      keepAwake.setEnabled(isEnabled);
    }
  }

  function scheduleTimeout(nextAlert: TimerAlert, nowMs: number): void {
    const cancelInstants = notifier.profile.soundsInForeground
      ? [nextAlert.atMs - FOREGROUND_CANCEL_LEAD_MS]
      : [];
    const instants = [nextAlert.atMs, ...countdownInstants, ...cancelInstants];
    timeout = setTimeout(handleTimeout, Math.min(...instants.filter(atMs => atMs > nowMs)) - nowMs);
  }

  function update(): void {
    const nowMs = clock.getNowMs();
    playDueSounds(nowMs);

    const { data, isForeground } = get();
    upcomingAlerts = listTimerAlerts(data.session, data.settings, nowMs);
    const [nextAlert] = upcomingAlerts;
    countdownInstants = nextAlert
      ? listCountdownInstants(nextAlert, data.settings).filter(atMs => atMs > nowMs)
      : [];
    wasForeground = isForeground;
    setKeepAwake(isForeground && data.settings.keepAwake && data.session?.state === 'running');
    clearTimeout(timeout);
    if (nextAlert && isForeground) {
      scheduleTimeout(nextAlert, nowMs);
    }
  }

  function handleTimeout(): void {
    update();
    get().finishTimerIfEnded();
    void get().reconcileNotifications();
  }

  const unsubscribe = subscribe((state, previousState) => {
    if (
      state.data.session !== previousState.data.session ||
      state.data.settings !== previousState.data.settings ||
      state.isForeground !== previousState.isForeground
    ) {
      update();
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timeout);
    setKeepAwake(false);
  };
}
