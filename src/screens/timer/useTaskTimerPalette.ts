import { useTaskAppearance } from '../../hooks/useTask';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { getTaskTimerPalette } from '../../ui/theme/timerPalette';
import { useTheme } from '../../ui/theme/useTheme';

export function useTaskTimerPalette(taskId: string): TimerPalette {
  return getTaskTimerPalette(useTheme(), useTaskAppearance(taskId).color);
}
