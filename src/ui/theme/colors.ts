export type ColorScheme = 'light' | 'dark';

export interface ColorPair {
  background: string;
  text: string;
}

const LIGHT_COLORS = {
  background: '#F8F9FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF2F5',
  onSurface: '#0F172A',
  onSurfaceVariant: '#5B6B80',
  /** Borders of cards, and dividers. */
  outlineVariant: '#E6ECF0',
  /** Borders of inputs and of an empty tick. */
  outline: '#7C8A9C',
  /** Filled controls. */
  brand: '#04B6B1',
  onBrand: '#062A2B',
  /** Links and the active tab. */
  primary: '#0F766E',
  primaryContainer: '#E6F8F7',
  /** Charts, rings, bars and a switch that is on. */
  chart: '#039692',
  error: '#B91C1C',
  onError: '#FFFFFF',
  warningContainer: '#FEF3C7',
  onWarningContainer: '#78350F',
  streak: '#A14A08',
  streakContainer: '#FAEDDF',
  inverseSurface: '#0F172A',
  inverseOnSurface: '#F1F5F9',
  inversePrimary: '#2DD4CF',
  inverseError: '#FCA5A5',
  /** Icons on an award gradient, and the thumb of a switch. */
  onAccent: '#FFFFFF',
  /** The drag handle of a sheet. */
  handle: '#B8C1CC',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;

const DARK_COLORS: ThemeColors = {
  background: '#071316',
  surface: '#0E1C20',
  surfaceVariant: '#13262B',
  onSurface: '#E8F2F2',
  onSurfaceVariant: '#94A8AE',
  outlineVariant: '#1F3338',
  outline: '#6B8086',
  brand: '#04B6B1',
  onBrand: '#062A2B',
  primary: '#2DD4CF',
  primaryContainer: '#0C3134',
  chart: '#04B6B1',
  error: '#FCA5A5',
  onError: '#450A0A',
  warningContainer: '#33290F',
  onWarningContainer: '#FDE68A',
  streak: '#FBBF24',
  streakContainer: '#28281D',
  inverseSurface: '#E8F2F2',
  inverseOnSurface: '#0F172A',
  inversePrimary: '#0F766E',
  inverseError: '#B91C1C',
  onAccent: '#FFFFFF',
  handle: '#3D5359',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type ShadeScale = readonly [ColorPair, ColorPair, ColorPair, ColorPair];

/** Shades of a calendar day, from the fewest minutes to the most. */
export const CALENDAR_SHADES: Record<ColorScheme, ShadeScale> = {
  light: [
    { background: '#C8EFEE', text: '#062A2B' },
    { background: '#8EDEDC', text: '#062A2B' },
    { background: '#4ACAC7', text: '#062A2B' },
    { background: '#04B6B1', text: '#062A2B' },
  ],
  dark: [
    { background: '#0C3A3C', text: '#E8F2F2' },
    { background: '#0A6463', text: '#E8F2F2' },
    { background: '#04A5A1', text: '#062A2B' },
    { background: '#2DD4CF', text: '#062A2B' },
  ],
};

/** Full-screen colours of the interval timer; the same in both schemes. */
export const PHASE_COLORS = {
  work: { background: '#04B6B1', text: '#062A2B' },
  rest: { background: '#312E81', text: '#EEF2FF' },
  getReady: { background: '#F59E0B', text: '#062A2B' },
  paused: { background: '#1E293B', text: '#F1F5F9' },
} as const satisfies Record<string, ColorPair>;

/** Returns `hexColor` (`#RRGGBB`) as `#RRGGBBAA` with `opacity` in 0..1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
