import type { FakeNotifier } from './createFakeNotifier';

/** A longer delay overflows `setTimeout`. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Delivers each trigger at its instant while JS timers run. Returns the function that stops it. */
export function startDeliveries(notifier: FakeNotifier): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function scheduleDelivery(): void {
    clearTimeout(timeout);
    const delayMs = Math.min(Math.max(notifier.getNextDueMs() - Date.now(), 0), MAX_TIMEOUT_MS);
    timeout = setTimeout(() => {
      void notifier.deliverDue();
      scheduleDelivery();
    }, delayMs);
  }
  const unsubscribe = notifier.subscribe(scheduleDelivery);
  scheduleDelivery();
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
