import { useEffect } from 'react';

import { useStoreApi } from '../hooks/useAppStore';

/** On mount, dismisses a toast that has an action, since that action belongs to the screen below. */
export function useDismissActionToast(): void {
  const store = useStoreApi();
  useEffect(() => {
    const { toast, dismissToast } = store.getState();
    if (toast?.action) {
      dismissToast(toast.id);
    }
  }, [store]);
}
