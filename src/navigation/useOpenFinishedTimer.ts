import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useStackNavigation } from './useStackNavigation';

/** Opens the Finish sheet for a finished session. It waits for focus, so it interrupts no form. */
export function useOpenFinishedTimer(): void {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isFinished = useAppStore(state => state.data.session?.state === 'finished');

  useEffect(() => {
    if (isFocused && isFinished) {
      navigation.navigate('Timer', {});
    }
  }, [isFocused, isFinished, navigation]);
}
