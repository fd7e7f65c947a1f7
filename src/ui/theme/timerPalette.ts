import type { TaskColor } from '../../domain/appearance';
import { applyOpacity, PHASE_COLORS, type ColorPair } from './colors';
import type { Theme } from './theme';

/** The colours of the timer screen in one state. */
export interface TimerPalette extends ColorPair {
  mutedText: string;
  /** The filled part of the ring and the bar. */
  accent: string;
  track: string;
  /** The fill of secondary controls and cards. */
  surface: string;
  cardBorder: string;
  controlBorder: string;
  primaryControl: ColorPair;
  statusBarStyle: 'light-content' | 'dark-content';
}

export type PhaseColorName = keyof typeof PHASE_COLORS;

const DARK_PHASES: PhaseColorName[] = ['rest', 'paused'];

/** A full-screen colour that is the same in both schemes. */
export function getPhasePalette(name: PhaseColorName): TimerPalette {
  const { background, text } = PHASE_COLORS[name];
  return {
    background,
    text,
    mutedText: text,
    accent: text,
    track: applyOpacity(text, 0.16),
    surface: applyOpacity(text, 0.12),
    cardBorder: 'transparent',
    controlBorder: 'transparent',
    primaryControl: { background: text, text: background },
    statusBarStyle: DARK_PHASES.includes(name) ? 'light-content' : 'dark-content',
  };
}

/** The page colours of `theme`, with the task's colour as the accent. */
export function getTaskTimerPalette(theme: Theme, taskColor: TaskColor): TimerPalette {
  const { colors, taskColors, colorScheme } = theme;
  return {
    background: colors.background,
    text: colors.onSurface,
    mutedText: colors.onSurfaceVariant,
    accent: taskColors[taskColor].fill,
    track: taskColors[taskColor].tint,
    surface: colors.surface,
    cardBorder: colors.outlineVariant,
    controlBorder: colors.outline,
    primaryControl: { background: colors.brand, text: colors.onBrand },
    statusBarStyle: colorScheme === 'dark' ? 'light-content' : 'dark-content',
  };
}
