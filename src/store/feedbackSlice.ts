import type { AwardCode } from '../domain/awards';
import type { SliceContext } from './storeTypes';

export interface Toast {
  id: number;
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface FeedbackSlice {
  /** A new toast replaces the current one, so an Undo always refers to the latest action. */
  toast: Toast | null;
  /** Earned awards that are waiting for their own toast, oldest first. */
  pendingAwardCodes: AwardCode[];
  showToast: (toast: Omit<Toast, 'id'>) => void;
  showUndoToast: (message: string, undo: () => void) => void;
  dismissToast: (toastId: number) => void;
  dismissAwardToast: (code: AwardCode) => void;
}

export function createFeedbackSlice({ get, set }: SliceContext): FeedbackSlice {
  let lastToastId = 0;

  return {
    toast: null,
    pendingAwardCodes: [],

    showToast(toast) {
      lastToastId += 1;
      set({ toast: { ...toast, id: lastToastId } });
    },
    showUndoToast(message, undo) {
      get().showToast({ message, action: { label: 'Undo', onPress: undo } });
    },
    dismissToast(toastId) {
      if (get().toast?.id === toastId) {
        set({ toast: null });
      }
    },
    dismissAwardToast(code) {
      set({
        pendingAwardCodes: get().pendingAwardCodes.filter(pendingCode => pendingCode !== code),
      });
    },
  };
}
