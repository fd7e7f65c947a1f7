import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../hooks/useAppStore';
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

  return (
    toast && (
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
