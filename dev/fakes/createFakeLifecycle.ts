import type { AppLifecycle } from '../../src/services/AppLifecycle';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;

  return {
    isForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      if (isForeground !== isInForeground) {
        isInForeground = isForeground;
        listeners.forEach(listener => listener(isForeground));
      }
    },
  };
}
