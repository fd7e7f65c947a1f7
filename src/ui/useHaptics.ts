import type { Haptics } from '../services/Haptics';
import { useUiServices } from './uiServices';

/** Returns the haptics service. Pressable components already trigger it on press. */
export function useHaptics(): Haptics {
  return useUiServices().haptics;
}
