import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../hooks/useAppStore';
import { useHasOverlay } from '../ui/OverlayHost';
import { Snackbar } from '../ui/Snackbar';
import { SPACING } from '../ui/theme/tokens';
import { useTabBarLayout } from '../ui/useTabBarLayout';

interface ToastHostProps {
  /** `aboveBar` clears the tab bar, and also a pinned footer or the timer's controls. */
  placement: 'bottom' | 'aboveBar';
}

export function ToastHost({ placement }: ToastHostProps) {
  const toast = useAppStore(state => state.toast);
  const dismissToast = useAppStore(state => state.dismissToast);
  const { bottom } = useSafeAreaInsets();
  const { contentInset } = useTabBarLayout();
  // An error waits for an open sheet, behind which it would time out unseen.
  const isDeferred = useHasOverlay() && toast?.tone === 'error';

  return (
    toast &&
    !isDeferred && (
      <Snackbar
        key={toast.id}
        message={toast.message}
        tone={toast.tone}
        actionLabel={toast.action?.label}
        onAction={toast.action?.onPress}
        onDismiss={() => dismissToast(toast.id)}
        bottomOffset={placement === 'bottom' ? bottom + SPACING.sm : contentInset - SPACING.md}
      />
    )
  );
}
