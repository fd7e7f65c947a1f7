import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AwardToastHost } from '../screens/awards/AwardToastHost';
import { OverlayHost } from '../ui/OverlayHost';
import type { StackRoutes } from './routes';
import { ToastHost } from './ToastHost';
import { useDismissPreviousToast } from './useDismissPreviousToast';

const ROUTES_WITHOUT_BAR: (keyof StackRoutes)[] = ['NoteSearch', 'DaysOff', 'Awards', 'Settings'];

interface ScreenLayoutProps {
  routeName: keyof StackRoutes;
  children: ReactNode;
}

/** Gives each stack screen its own overlays and toasts, because an iOS modal covers the root's. */
export function ScreenLayout({ routeName, children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  useDismissPreviousToast(routeName);
  return (
    <OverlayHost isActive={isFocused}>
      {children}
      {isFocused && (
        <ToastHost placement={ROUTES_WITHOUT_BAR.includes(routeName) ? 'bottom' : 'aboveBar'} />
      )}
      {isFocused && <AwardToastHost />}
    </OverlayHost>
  );
}
