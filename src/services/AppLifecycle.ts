export interface AppLifecycle {
  /** False in the background and in a process started without UI. */
  isForeground(): boolean;
  /** Calls `listener` on each foreground change. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
