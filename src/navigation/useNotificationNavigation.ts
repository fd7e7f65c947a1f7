import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useStackNavigation } from './useStackNavigation';

/** Opens the screen that a tapped notification asked for. */
export function useNotificationNavigation(): void {
  const navigation = useStackNavigation();
  const request = useAppStore(state => state.navigationRequest);
  const clearRequest = useAppStore(state => state.clearNavigationRequest);

  useEffect(() => {
    if (!request) {
      return;
    }
    if (request.screen === 'Timer') {
      navigation.navigate('Timer', {}, { pop: true });
    } else {
      navigation.navigate('TaskDetail', { taskId: request.taskId });
    }
    clearRequest();
  }, [request, clearRequest, navigation]);
}
