import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import type { TabRoutes } from '../../navigation/routes';

interface DateSelection {
  selectedOn: LocalDate;
  date: LocalDate;
}

/** The date that Today shows. A selection ends when the date rolls over or the tab is pressed. */
export function useSelectedDate(today: LocalDate) {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Today'>>();
  const [selection, setSelection] = useState<DateSelection | null>(null);
  const selectDate = useCallback(
    (date: LocalDate) => setSelection({ selectedOn: today, date }),
    [today],
  );

  useEffect(() => navigation.addListener('tabPress', () => setSelection(null)), [navigation]);

  return [selection?.selectedOn === today ? selection.date : today, selectDate] as const;
}
