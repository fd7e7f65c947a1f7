import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  DAYS_PER_WEEK,
  getMonthKey,
  listMonths,
  toDateInMonth,
  toDayNumber,
} from '../../domain/dates';
import { formatCount, formatDate, formatDuration } from '../../domain/format';
import type { DateRange } from '../../domain/rangeTotals';
import { sumValues } from '../../domain/rangeTotals';
import type { HeatMap } from '../../domain/taskHistory';
import { HEAT_MAP_WEEK_COUNT } from '../../domain/taskHistory';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

const TITLE = `Last ${HEAT_MAP_WEEK_COUNT} weeks`;
/** In units of the view box. */
const CELL_SIZE = 13;
const CELL_PITCH = 16;
const CELL_RADIUS = 4;
const GRID_WIDTH = (HEAT_MAP_WEEK_COUNT - 1) * CELL_PITCH + CELL_SIZE;
const GRID_HEIGHT = (DAYS_PER_WEEK - 1) * CELL_PITCH + CELL_SIZE;
/** Indexed by shade level. Level 0, a day without practice, has the colour of a track. */
const LEVEL_OPACITIES = [1, 0.3, 0.48, 0.68, 1];
const MAX_LEVEL = LEVEL_OPACITIES.length - 1;
/** A month name is as wide as this many columns. */
const LABEL_COLUMN_COUNT = 2;

/** A rounded square. Weeks are columns, and `dayIndex` 0 is at the top left. */
function getCellPath(dayIndex: number): string {
  const x = Math.floor(dayIndex / DAYS_PER_WEEK) * CELL_PITCH;
  const y = (dayIndex % DAYS_PER_WEEK) * CELL_PITCH;
  const side = CELL_SIZE - 2 * CELL_RADIUS;
  const drawCorner = (xSign: number, ySign: number) =>
    `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1 ${xSign * CELL_RADIUS} ${ySign * CELL_RADIUS}`;
  return (
    `M${x + CELL_RADIUS} ${y}h${side}${drawCorner(1, 1)}v${side}${drawCorner(-1, 1)}` +
    `h${-side}${drawCorner(-1, -1)}v${-side}${drawCorner(1, -1)}z`
  );
}

/** One path per shade level keeps the grid to five native views. */
function listLevelPaths(dailySecs: number[]): string[] {
  const peakSec = Math.max(...dailySecs, 1);
  const levels = dailySecs.map(dailySec => Math.ceil((dailySec / peakSec) * MAX_LEVEL));
  return LEVEL_OPACITIES.map((_, pathLevel) =>
    levels.map((level, dayIndex) => (level === pathLevel ? getCellPath(dayIndex) : '')).join(''),
  );
}

/** Each month whose first day is in `range`, at the column of that day. */
function listMonthLabels({ fromDate, toDate }: DateRange) {
  return listMonths(getMonthKey(fromDate), getMonthKey(toDate))
    .map(month => toDateInMonth(month, 1))
    .filter(date => date >= fromDate)
    .map(date => {
      const column = Math.floor((toDayNumber(date) - toDayNumber(fromDate)) / DAYS_PER_WEEK);
      const labelColumn = Math.min(column, HEAT_MAP_WEEK_COUNT - LABEL_COLUMN_COUNT);
      return {
        text: formatDate(date, 'shortMonth'),
        leftPercent: (100 * labelColumn * CELL_PITCH) / GRID_WIDTH,
      };
    });
}

export function HeatMapCard({ heatMap, color }: { heatMap: HeatMap; color: string }) {
  const { colors } = useTheme();
  const { range, dailySecs, occasionCount } = heatMap;
  const practisedDayCount = dailySecs.filter(dailySec => dailySec > 0).length;
  const description =
    `${TITLE}: practised on ${formatCount(practisedDayCount, 'day')}, ` +
    `${formatDuration(sumValues(dailySecs))} in total`;

  return (
    <Card style={styles.card}>
      <SectionTitle title={TITLE} hint={formatCount(occasionCount, 'occasion')} />
      <View accessible role="img" aria-label={description}>
        <View style={styles.grid}>
          <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
            {listLevelPaths(dailySecs).map((path, level) => (
              <Path
                key={level}
                d={path}
                fill={level === 0 ? colors.surfaceVariant : color}
                fillOpacity={LEVEL_OPACITIES[level]}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.monthAxis}>
          {listMonthLabels(range).map(({ text, leftPercent }) => (
            <AppText
              key={text}
              variant="micro"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.2}
              style={[styles.monthLabel, { left: `${leftPercent}%` }]}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: SPACING.md },
  grid: { aspectRatio: GRID_WIDTH / GRID_HEIGHT },
  monthAxis: { height: 18, marginTop: 6 },
  monthLabel: { position: 'absolute' },
});
