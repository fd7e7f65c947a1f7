import type { ComponentProps } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { OverlayHost } from '../ui/OverlayHost';
import { AppNavigator } from './AppNavigator';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { ToastHost } from './ToastHost';

function renderRecovery(props: ComponentProps<typeof RecoveryScreen>) {
  return (
    <OverlayHost>
      <RecoveryScreen {...props} />
      <ToastHost placement="bottom" />
    </OverlayHost>
  );
}

/** The navigator, or the recovery screen when the data cannot be loaded or rendered. */
export function AppContent() {
  const loadStatus = useAppStore(state => state.loadStatus);
  const retryLoad = useAppStore(state => state.retryLoad);

  if (loadStatus === 'loading') {
    return null;
  }
  if (loadStatus !== 'ready') {
    return renderRecovery({ cause: loadStatus, onRetry: () => void retryLoad() });
  }
  return (
    <RenderErrorBoundary
      renderFallback={props => renderRecovery({ cause: 'renderError', ...props })}
    >
      <AppNavigator />
    </RenderErrorBoundary>
  );
}
