import { addDays } from '../domain/dates';
import { toEpochMs } from '../domain/timeZones';
import type { SliceContext } from './storeTypes';

export interface LifecycleSlice {
  isForeground: boolean;
  /** Subscribes to the device and loads the data. Call it once, from the entry point. */
  start: () => Promise<void>;
  /** Loads the data again after a failure. */
  retryLoad: () => Promise<void>;
  /** Releases every subscription and timeout, as the end of the process does. */
  stop: () => void;
}

const MIN_MIDNIGHT_DELAY_MS = 1000;

export function createLifecycleSlice({ services, get, set }: SliceContext): LifecycleSlice {
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromLifecycle: (() => void) | undefined;

  /** Catches up with the time that passed while JS timers were not running. */
  function refresh(): void {
    clearTimeout(midnightTimeout);
    if (get().loadStatus !== 'ready') {
      return;
    }
    const { nowMs, timeZone, today } = get().readNow();
    get().finishTimerIfEnded();
    get().persist();
    if (get().isForeground) {
      const delayMs = toEpochMs(addDays(today, 1), '00:00', timeZone) - nowMs;
      midnightTimeout = setTimeout(refresh, Math.max(delayMs, MIN_MIDNIGHT_DELAY_MS));
    }
  }

  async function load(): Promise<void> {
    await get().hydrate();
    refresh();
  }

  return {
    isForeground: services.lifecycle.isForeground(),

    start() {
      unsubscribeFromLifecycle = services.lifecycle.subscribe(isForeground => {
        set({ isForeground });
        refresh();
      });
      return load();
    },
    retryLoad: load,
    stop() {
      unsubscribeFromLifecycle?.();
      clearTimeout(midnightTimeout);
    },
  };
}
