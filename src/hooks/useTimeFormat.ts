import type { TimeOfDay } from '../domain/dates';
import { formatTimeOfDay } from '../domain/format';
import { toLocalTime } from '../domain/timeZones';
import { useAppStore } from './useAppStore';

/** Formats times in the phone's time zone and its 12- or 24-hour setting. */
export function useTimeFormat() {
  const is24Hour = useAppStore(state => state.is24Hour);
  const timeZone = useAppStore(state => state.timeZone);
  const formatTime = (time: TimeOfDay) => formatTimeOfDay(time, is24Hour);
  return {
    formatTime,
    formatTimestamp: (timestamp: string) =>
      formatTime(toLocalTime(Date.parse(timestamp), timeZone)),
  };
}
