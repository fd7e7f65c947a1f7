/** `phaseEnd` and `finish` are strong patterns that ignore the system's touch-feedback setting. */
export type HapticIntent = 'press' | 'selection' | 'success' | 'error' | 'phaseEnd' | 'finish';

export interface Haptics {
  trigger(intent: HapticIntent): void;
}
