import { useCallback, useState } from 'react';

import { getInitialDate, isMonthWithinLimits } from '../../domain/calendar';
import type { LocalDate, MonthKey } from '../../domain/dates';
import { addMonths, getMonthKey } from '../../domain/dates';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';

/** The selected date and its month. While today is selected, the selection follows midnight. */
export function useCalendarSelection() {
  const store = useStoreApi();
  const today = useAppStore(state => state.today);
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  const selectedDate = otherDate ?? today;
  const month = getMonthKey(selectedDate);

  const selectDate = useCallback(
    (date: LocalDate) => setOtherDate(date === today ? null : date),
    [today],
  );
  const selectMonth = (nextMonth: MonthKey) => {
    if (isMonthWithinLimits(nextMonth)) {
      selectDate(getInitialDate(store.getState().data.eventsByMonth, nextMonth, today));
    }
  };
  const shiftMonth = (monthCount: number) => selectMonth(addMonths(month, monthCount));

  return { selectedDate, month, selectDate, selectMonth, shiftMonth };
}
