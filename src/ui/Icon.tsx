import { memo } from 'react';
import { ICONS } from './icons';
import { resolveColor, type ColorInput } from './theme/theme';
import { useTheme } from './theme/useTheme';

/** Includes every `TaskIcon`. */
export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorInput;
  strokeWidth?: number;
  /** Fills the shape, as for play, pause and stop. */
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the accessible name. */
export const Icon = memo(function IconContent({
  name,
  size = 20,
  color = 'onSurface',
  strokeWidth = 1.9,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  const resolvedColor = resolveColor(colors, color);
  return (
    <Glyph
      aria-hidden
      size={size}
      color={resolvedColor}
      fill={isFilled ? resolvedColor : 'none'}
      strokeWidth={strokeWidth}
    />
  );
});
