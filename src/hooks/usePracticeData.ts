import { useShallow } from 'zustand/react/shallow';

import type { PracticeData } from '../domain/appData';
import { useAppStore } from './useAppStore';

/** The result keeps its identity when only the timer or the settings change. */
export function usePracticeData(): PracticeData {
  return useAppStore(
    useShallow(({ data: { tasks, skipPeriods, eventsByMonth } }) => ({
      tasks,
      skipPeriods,
      eventsByMonth,
    })),
  );
}
