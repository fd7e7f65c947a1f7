import { Text, type TextProps, type TextStyle } from 'react-native';
import { resolveColor, type ColorInput } from './theme/theme';
import { MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from './theme/typography';
import { useTheme } from './theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for the `label` variant and to `onSurface` otherwise. */
  color?: ColorInput;
  align?: TextStyle['textAlign'];
  /** Exposes the text as a heading to screen readers. */
  isHeader?: boolean;
}

/** Text in one of the styles of `TYPE_SCALE`. */
export function AppText({
  variant = 'body',
  color = variant === 'label' ? 'onSurfaceVariant' : 'onSurface',
  align,
  isHeader = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      role={isHeader ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TYPE_SCALE[variant], { color: resolveColor(colors, color), textAlign: align }, style]}
    />
  );
}
