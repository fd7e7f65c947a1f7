import { useCallback, useSyncExternalStore } from 'react';

import type { TimerSession } from '../domain/schemas';
import { getClockSec, getTickDelayMs } from '../domain/timerReading';
import { useAppStore } from './useAppStore';

/**
 * Returns `selector(clockSec)` and re-renders only when that value changes. It is evaluated on the
 * session's own second boundaries, while the session runs and the app is in the foreground.
 */
export function useSessionClockSelector<Value extends string | number | boolean>(
  session: TimerSession,
  selector: (clockSec: number) => Value,
): Value {
  const getNowMs = useAppStore(state => state.getNowMs);
  const isTicking = useAppStore(state => state.isForeground) && session.state === 'running';

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const scheduleTick = () => {
        const handleTimeout = () => {
          scheduleTick();
          onTick();
        };
        timeoutId = setTimeout(handleTimeout, getTickDelayMs(session, getNowMs()));
      };
      if (isTicking) {
        scheduleTick();
      }
      return () => clearTimeout(timeoutId);
    },
    [getNowMs, isTicking, session],
  );

  return useSyncExternalStore(subscribe, () => selector(getClockSec(session, getNowMs())));
}

/** Returns `getClockSec` of the session, and re-renders each time it changes. */
export function useSessionClock(session: TimerSession): number {
  return useSessionClockSelector(session, clockSec => clockSec);
}
