import { getTimeZone, uses24HourClock } from 'react-native-localize';

import type { Clock } from '../services/Clock';

/**
 * react-native-localize caches nothing: each call reads `TimeZone.getDefault()` on Android and
 * `NSTimeZone.localTimeZone` on iOS, and the OS updates both in a running process.
 */
export function createClock(): Clock {
  return {
    getNowMs: () => new Date().getTime(),
    getTimeZone,
    uses24HourClock,
  };
}
