import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../ui/theme/useTheme';

export const PLOT_HEIGHT = 112;
/** Leaves room for the marker at each edge. */
const PLOT_INSET = 8;
const INNER_HEIGHT = PLOT_HEIGHT - 2 * PLOT_INSET;
const GRID_FRACTIONS = [0, 0.5, 1];
const DENSE_POINT_COUNT = 40;

function getStepWidth(width: number, pointCount: number): number {
  return (width - 2 * PLOT_INSET) / Math.max(pointCount - 1, 1);
}

function toPlotY(fraction: number): number {
  return PLOT_INSET + (1 - fraction) * INNER_HEIGHT;
}

/** The index of the point nearest to `x`. It is out of bounds when `x` is outside the plot. */
export function toPointIndex(x: number, width: number, pointCount: number): number {
  return Math.round((x - PLOT_INSET) / getStepWidth(width, pointCount));
}

interface LinePlotProps {
  width: number;
  /** The height of each point, 0..1. */
  fractions: number[];
  markerIndex: number | null;
  color: string;
}

/** The drawing of the line chart, without labels or gestures. */
export function LinePlot({ width, fractions, markerIndex, color }: LinePlotProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const stepWidth = getStepWidth(width, fractions.length);
  const positions = fractions.map((fraction, index) => ({
    x: PLOT_INSET + index * stepWidth,
    y: toPlotY(fraction),
  }));
  const linePath = `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const marker = markerIndex === null ? undefined : positions[markerIndex];

  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT} style={styles.plot}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path
        d={GRID_FRACTIONS.map(fraction => `M${PLOT_INSET} ${toPlotY(fraction)}H${width}`).join('')}
        stroke={colors.outlineVariant}
      />
      <Path d={`${linePath}V${toPlotY(0)}H${PLOT_INSET}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={fractions.length > DENSE_POINT_COUNT ? 1.75 : 2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {marker && (
        <>
          <Line
            x1={marker.x}
            x2={marker.x}
            y1={marker.y}
            y2={toPlotY(0)}
            stroke={color}
            strokeDasharray={[2, 3]}
          />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={5}
            fill={colors.surface}
            stroke={color}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', pointerEvents: 'none' },
});
