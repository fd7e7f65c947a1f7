import { useEffect } from 'react';

import { useStoreApi } from '../hooks/useAppStore';
import type { StackRoutes } from './routes';

/** When a screen opens, dismisses the toast of the screen below it, unless that is an error. */
export function useDismissPreviousToast(routeName: keyof StackRoutes): void {
  const store = useStoreApi();
  useEffect(() => {
    const { toast, dismissToast } = store.getState();
    if (routeName !== 'Tabs' && toast && toast.tone !== 'error') {
      dismissToast(toast.id);
    }
  }, [routeName, store]);
}
