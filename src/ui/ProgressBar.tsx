import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { clampProgress, getProgressAccessibilityProps } from './progress';
import { resolveColor, type ColorInput } from './theme/theme';
import { useTheme } from './theme/useTheme';

/** Keeps a very small value visible. */
const MIN_FILL_PERCENT = 1.5;

interface ProgressBarProps {
  /** 0..1. */
  progress: number;
  /** The text equivalent, or `null` when a surrounding control already describes the bar. */
  label: string | null;
  height?: number;
  color?: ColorInput;
  trackColor?: ColorInput;
  style?: StyleProp<ViewStyle>;
}

/** A horizontal bar as wide as its parent. */
export function ProgressBar({
  progress,
  label,
  height = 8,
  color = 'chart',
  trackColor = 'surfaceVariant',
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = clampProgress(progress) * 100;
  return (
    <View {...getProgressAccessibilityProps(label, progress)} style={style}>
      <Svg aria-hidden width="100%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={height / 2}
          fill={resolveColor(colors, trackColor)}
        />
        {percent > 0 && (
          <Rect
            width={`${Math.max(percent, MIN_FILL_PERCENT)}%`}
            height={height}
            rx={height / 2}
            fill={resolveColor(colors, color)}
          />
        )}
      </Svg>
    </View>
  );
}
