import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ChartSeries } from '../../domain/chartSeries';
import { findPeakIndex, getAxisMaxMinutes } from '../../domain/chartSeries';
import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatInteger } from '../../domain/format';
import { clamp } from '../../domain/limits';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme/tokens';
import { useHaptics } from '../../ui/useHaptics';
import { ChartHeader } from './ChartHeader';
import { LinePlot, PLOT_HEIGHT, toPointIndex } from './LinePlot';
import { describeChart, describePoint, formatAxisDate } from './statisticsText';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const EMPTY_AXIS_MAX_MINUTES = 60;
/** A drag selects points after this horizontal distance; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

interface MinutesChartProps {
  /** The selected point is kept by index: change `key` when the series has other dates. */
  series: ChartSeries;
  color: string;
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

/** The line chart. It reads out the highest point until a touch or a screen reader picks another. */
export function MinutesChart({ series, color }: MinutesChartProps) {
  const { points, unit } = series;
  const haptics = useHaptics();
  const [plotWidth, setPlotWidth] = useState(0);
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);

  const indexBounds = { min: 0, max: points.length - 1 };
  const peakIndex = findPeakIndex(points);
  const peakMinutes = (points[peakIndex]?.dailySec ?? 0) / SECONDS_PER_MINUTE;
  const hasPractice = peakMinutes > 0;
  const axisMaxMinutes = hasPractice ? getAxisMaxMinutes(peakMinutes) : EMPTY_AXIS_MAX_MINUTES;
  const selectedIndex = clamp(pickedIndex ?? peakIndex, indexBounds);
  const selectedPoint = hasPractice ? points[selectedIndex] : undefined;
  const axisPoints = [0, Math.round(indexBounds.max / 2), indexBounds.max].flatMap(
    index => points[index] ?? [],
  );

  function selectPoint(index: number) {
    const nextIndex = clamp(index, indexBounds);
    if (nextIndex !== selectedIndex) {
      haptics.trigger('selection');
      setPickedIndex(nextIndex);
    }
  }
  const handleTouch = ({ x }: { x: number }) =>
    selectPoint(toPointIndex(x, plotWidth, points.length));
  const handleStep = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(hasPractice)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().enabled(hasPractice).runOnJS(true).onEnd(handleTouch).withTestId('chart-tap'),
  );
  const roleProps = selectedPoint
    ? ({
        role: 'slider',
        'aria-valuemin': 1,
        'aria-valuemax': points.length,
        'aria-valuenow': selectedIndex + 1,
        'aria-valuetext': describePoint(selectedPoint, unit),
        accessibilityActions: STEP_ACTIONS,
        onAccessibilityAction: handleStep,
      } as const)
    : ({ role: 'img' } as const);

  return (
    <Card>
      <ChartHeader unit={unit} point={selectedPoint} />
      <View accessible aria-label={describeChart(series)} {...roleProps} style={styles.chart}>
        <View style={styles.valueAxis}>
          {[axisMaxMinutes, axisMaxMinutes / 2, 0].map(minutes => (
            <AxisLabel key={minutes} text={formatInteger(minutes)} />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              testID="chart-plot"
              collapsable={false}
              onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
              style={styles.plot}
            >
              {plotWidth > 0 && (
                <LinePlot
                  width={plotWidth}
                  fractions={points.map(
                    point => point.dailySec / SECONDS_PER_MINUTE / axisMaxMinutes,
                  )}
                  markerIndex={hasPractice ? selectedIndex : null}
                  color={color}
                />
              )}
            </View>
          </GestureDetector>
          <View style={styles.dateAxis}>
            {axisPoints.map(point => (
              <AxisLabel key={point.fromDate} text={formatAxisDate(point, unit)} />
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: SPACING.md },
  valueAxis: { height: PLOT_HEIGHT, minWidth: 18, justifyContent: 'space-between' },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: SPACING.sm },
});
