import type { ViewStyle } from 'react-native';
import { CORNERS, FIELD_HEIGHT } from './theme/tokens';
import { useTheme } from './theme/useTheme';

/** Horizontal padding inside the box of a field. */
export const FIELD_PADDING = 15;

/** Returns the bordered row that inputs and field buttons share. */
export function useFieldBoxStyle({ hasError = false, isFocused = false }): ViewStyle {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.error : validBorderColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    borderWidth: 1,
    borderRadius: CORNERS.control,
    borderColor,
    backgroundColor: colors.surface,
    // An inset shadow thickens the border without moving the text.
    boxShadow: isFocused || hasError ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
}
