import type { TaskColor } from '../../domain/appearance';
import { applyOpacity, type ColorScheme } from './colors';

export interface TaskPalette {
  /** Rings, bars and a done tick. */
  fill: string;
  /** Icons on `fill`. Its contrast is too low for text. */
  onFill: string;
  /** Text and icons on `tint` or on a surface. */
  text: string;
  /** `fill` at 13% opacity. */
  tint: string;
}

const TINT_OPACITY = 0.13;

export function createTaskPalettes(colorScheme: ColorScheme): Record<TaskColor, TaskPalette> {
  const createPalette = (fill: string, lightText: string, darkText: string): TaskPalette => ({
    fill,
    onFill: '#FFFFFF',
    text: colorScheme === 'dark' ? darkText : lightText,
    tint: applyOpacity(fill, TINT_OPACITY),
  });
  return {
    teal: createPalette('#039692', '#0E746C', '#2DD4CF'),
    indigo: createPalette('#6366F1', '#4F46E5', '#A5B4FC'),
    amber: createPalette('#D97706', '#A14A08', '#FBBF24'),
    rose: createPalette('#F43F5E', '#BE123C', '#FDA4AF'),
    sky: createPalette('#0284C7', '#0369A1', '#7DD3FC'),
    green: createPalette('#059669', '#046C4E', '#86EFAC'),
    violet: createPalette('#A855F7', '#7E22CE', '#D8B4FE'),
    slate: createPalette('#64748B', '#475569', '#CBD5E1'),
  };
}

/** Diagonal gradients of earned awards, from top left to bottom right. */
export const AWARD_GRADIENTS: Record<TaskColor, { start: string; end: string }> = {
  teal: { start: '#2DD4CF', end: '#0F766E' },
  indigo: { start: '#A5B4FC', end: '#4338CA' },
  amber: { start: '#FBBF24', end: '#C2410C' },
  rose: { start: '#FB8FA0', end: '#BE123C' },
  sky: { start: '#38BDF8', end: '#0369A1' },
  green: { start: '#34D399', end: '#047857' },
  violet: { start: '#D8B4FE', end: '#7E22CE' },
  slate: { start: '#94A3B8', end: '#334155' },
};
