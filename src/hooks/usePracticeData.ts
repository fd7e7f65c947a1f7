import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PracticeData } from '../domain/appData';
import type { StoreState } from '../store/storeTypes';
import { useStoreApi } from './useAppStore';

function selectPracticeData({ data: { tasks, skipPeriods, eventsByMonth } }: StoreState) {
  return { tasks, skipPeriods, eventsByMonth };
}

/**
 * The result keeps its identity when only the timer or the settings change. A screen that is not
 * focused catches up when it regains focus, so a tick on Today does not render the other tabs.
 */
export function usePracticeData(): PracticeData {
  const store = useStoreApi();
  const navigation = useNavigation();
  const selectStableData = useShallow(selectPracticeData);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selectStableData(store.getState()));
}
