import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import type { TabRoutes } from './routes';

const PRELOADED_TABS: (keyof TabRoutes)[] = ['Schedule', 'Calendar', 'Statistics'];
const PRELOAD_INTERVAL_MS = 700;

/** Mounts the other tabs one at a time after launch, so that neither launch nor a tap pays for it. */
export function usePreloadTabs(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timeouts = PRELOADED_TABS.map((name, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [navigation]);
}
