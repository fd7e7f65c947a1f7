import type { TaskColor } from '../../domain/appearance';
import {
  CALENDAR_SHADES,
  THEME_COLORS,
  type ColorRole,
  type ColorScheme,
  type ShadeScale,
  type ThemeColors,
} from './colors';
import { createTaskPalettes, type TaskPalette } from './taskColors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  taskColors: Record<TaskColor, TaskPalette>;
  calendarShades: ShadeScale;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; brand: string };
}

/** A role name such as `onSurfaceVariant`, or a colour value taken from the theme. */
export type ColorInput = ColorRole | (string & {});

const SHADOWS: Record<ColorScheme, Theme['shadows']> = {
  light: {
    card: '0 3px 10px rgba(15, 23, 42, 0.05)',
    floating: '0 6px 20px rgba(15, 23, 42, 0.13)',
    brand: '0 6px 14px rgba(4, 182, 177, 0.35)',
  },
  dark: {
    card: '0 3px 10px rgba(0, 0, 0, 0.16)',
    floating: '0 6px 20px rgba(0, 0, 0, 0.45)',
    brand: '0 6px 14px rgba(4, 182, 177, 0.2)',
  },
};

function createTheme(colorScheme: ColorScheme): Theme {
  return {
    colorScheme,
    colors: THEME_COLORS[colorScheme],
    taskColors: createTaskPalettes(colorScheme),
    calendarShades: CALENDAR_SHADES[colorScheme],
    shadows: SHADOWS[colorScheme],
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

export function resolveColor(colors: ThemeColors, color: ColorInput): string {
  return color in colors ? colors[color as ColorRole] : color;
}
