/**
 * Awaited between the batches of a long operation, with the completed fraction (0..1). The caller
 * can yield to the UI in it, and cancels the operation by rejecting.
 */
export type ProgressCallback = (fraction: number) => Promise<void>;

/** Bounds the time for which one batch blocks the JS thread. */
export const RECORDS_PER_BATCH = 2000;

export const ignoreProgress: ProgressCallback = () => Promise.resolve();

/** Maps a step's own 0..1 to `startFraction`..`endFraction` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressCallback,
  startFraction: number,
  endFraction: number,
): ProgressCallback {
  return fraction => onProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Calls `processBatch` for consecutive slices of `items`, and reports progress after each. */
export async function forEachBatch<Item>(
  items: Item[],
  onProgress: ProgressCallback,
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += RECORDS_PER_BATCH) {
    const endIndex = Math.min(startIndex + RECORDS_PER_BATCH, items.length);
    await processBatch(items.slice(startIndex, endIndex), startIndex);
    await onProgress(endIndex / items.length);
  }
}
