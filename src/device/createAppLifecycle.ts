import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../services/AppLifecycle';

/**
 * iOS reports 'inactive' during launch and under Control Centre or a system dialog. JavaScript
 * still runs then and notifications follow the foreground rules, so it counts as foreground.
 * Android reports 'background' in a headless task and until the first activity resumes.
 */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  const isForeground = () => isForegroundState(AppState.currentState);

  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', state => {
        if (isForegroundState(state) !== wasForeground) {
          wasForeground = isForegroundState(state);
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
