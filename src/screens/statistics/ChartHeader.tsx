import { StyleSheet, View } from 'react-native';

import type { ChartPoint, ChartUnit } from '../../domain/chartSeries';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/tokens';
import { formatPointDates, formatPointValue } from './statisticsText';

interface ChartHeaderProps {
  unit: ChartUnit;
  /** The point to read out. Undefined when the range has no practice. */
  point: ChartPoint | undefined;
}

/** The dates of a week or month go on the second line, so that the title line never rewraps. */
export function ChartHeader({ unit, point }: ChartHeaderProps) {
  const isAveraged = unit !== 'day';
  const dates = point && formatPointDates(point, unit);
  return (
    <>
      <View style={styles.row}>
        <AppText variant="bodyStrong" isHeader>
          Daily minutes
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {dates && !isAveraged && `${dates} · `}
          {point ? (
            <AppText variant="captionStrong">{formatPointValue(point)}</AppText>
          ) : (
            'Nothing in this range'
          )}
        </AppText>
      </View>
      {isAveraged && (
        <View style={styles.row}>
          <AppText variant="caption" color="onSurfaceVariant">
            {`Daily average per ${unit}`}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {dates}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
