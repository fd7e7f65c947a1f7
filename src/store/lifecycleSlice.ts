import { addDays } from '../domain/dates';
import { toEpochMs } from '../domain/timeZones';
import type { SliceContext } from './storeTypes';
import { startTimerAlertDriver } from './timerAlertDriver';

export interface LifecycleSlice {
  isForeground: boolean;
  /** True from `start` until `stop`. */
  isStarted: boolean;
  /** Subscribes to the device and loads the data. Call it once, from the entry point. */
  start: () => Promise<void>;
  /** Loads the data again after a failure. */
  retryLoad: () => Promise<void>;
  /** Releases every subscription and timeout, as the end of the process does. */
  stop: () => void;
}

const MIN_MIDNIGHT_DELAY_MS = 1000;

export function createLifecycleSlice(context: SliceContext): LifecycleSlice {
  const { services, get, set, subscribe } = context;
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;
  let cleanups: (() => void)[] = [];
  let latestLoad = Promise.resolve();

  /** Catches up with the time that passed while JS timers were not running. */
  function refresh(): void {
    clearTimeout(midnightTimeout);
    if (get().loadStatus !== 'ready') {
      return;
    }
    const { nowMs, timeZone, today } = get().readNow();
    get().finishTimerIfEnded();
    get().persist();
    void get().reconcileNotifications();
    if (get().isForeground) {
      const delayMs = toEpochMs(addDays(today, 1), '00:00', timeZone) - nowMs;
      midnightTimeout = setTimeout(refresh, Math.max(delayMs, MIN_MIDNIGHT_DELAY_MS));
    }
  }

  function load(): Promise<void> {
    latestLoad = get().hydrate().then(refresh);
    return latestLoad;
  }

  function handleForegroundChange(isForeground: boolean): void {
    set({ isForeground });
    // The read may have failed much earlier, when a notification started this process without UI.
    if (isForeground && get().loadStatus === 'unreadable') {
      void load();
    } else {
      refresh();
    }
  }

  return {
    isForeground: services.lifecycle.isForeground(),
    isStarted: false,

    start() {
      set({ isStarted: true });
      void load();
      cleanups = [
        services.lifecycle.subscribe(handleForegroundChange),
        // An event can start the process, and then arrives before the data has loaded.
        services.notifier.onAction(async event => {
          await latestLoad;
          if (get().loadStatus === 'ready') {
            await get().handleNotifierEvent(event);
          }
        }),
        subscribe((state, previousState) => {
          if (state.data !== previousState.data || state.timeZone !== previousState.timeZone) {
            void get().reconcileNotifications();
          }
        }),
        startTimerAlertDriver(context),
      ];
      return latestLoad;
    },
    retryLoad: load,
    stop() {
      cleanups.splice(0).forEach(cleanUp => cleanUp());
      set({ isStarted: false });
      clearTimeout(midnightTimeout);
    },
  };
}
