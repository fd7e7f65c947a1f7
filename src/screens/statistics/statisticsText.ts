import type { ChartPoint, ChartSeries, ChartUnit } from '../../domain/chartSeries';
import { findPeakIndex } from '../../domain/chartSeries';
import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatDate, formatDuration, formatInteger } from '../../domain/format';
import type { DateRange } from '../../domain/rangeTotals';
import { countRangeDays } from '../../domain/rangeTotals';

/** A range up to this length is unambiguous without its years. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

/** "16 Dec – 14 Jan", or "15 Jan 2026 – 14 Jan 2027". */
export function formatStatisticsRange(range: DateRange): string {
  const pattern = countRangeDays(range) > MAX_DAY_COUNT_WITHOUT_YEAR ? 'short' : 'shortDayMonth';
  return `${formatDate(range.fromDate, pattern)} – ${formatDate(range.toDate, pattern)}`;
}

export function formatAxisDate({ fromDate }: ChartPoint, unit: ChartUnit): string {
  return formatDate(fromDate, unit === 'day' ? 'shortDayMonth' : 'shortMonthYear');
}

/** "Sat 9 Jan", "4 Jan – 10 Jan" or "Jan 2027". */
export function formatPointDates(point: ChartPoint, unit: ChartUnit): string {
  if (unit === 'week' && point.fromDate !== point.toDate) {
    // A weekly chart spans a year or more, so a week needs its year.
    return `${formatDate(point.fromDate, 'shortDayMonth')} – ${formatDate(point.toDate, 'short')}`;
  }
  return formatDate(point.fromDate, unit === 'month' ? 'shortMonthYear' : 'shortWeekdayDayMonth');
}

/** In minutes, as on the value axis: "90 min". Below one minute: "45 s". */
export function formatPointValue({ dailySec }: ChartPoint): string {
  return dailySec < SECONDS_PER_MINUTE
    ? formatDuration(dailySec)
    : `${formatInteger(dailySec / SECONDS_PER_MINUTE)} min`;
}

export function describePoint(point: ChartPoint, unit: ChartUnit): string {
  const suffix = unit === 'day' ? '' : ' a day on average';
  return `${formatPointDates(point, unit)}: ${formatPointValue(point)}${suffix}`;
}

/** The text equivalent of the chart. */
export function describeChart({ points, unit }: ChartSeries): string {
  const practisedCount = points.filter(point => point.dailySec > 0).length;
  const peak = points[findPeakIndex(points)];
  if (!peak || practisedCount === 0) {
    return 'Daily minutes chart. Nothing practised in this range.';
  }
  return (
    `Daily minutes chart. Practised in ${practisedCount} of ${points.length} ${unit}s. ` +
    `Highest, ${describePoint(peak, unit)}.`
  );
}

/** Rounds down, so that 100% means reached: "12.4%". Below 0.1%: "<0.1%". */
export function formatMasteryPercent(progress: number): string {
  const tenthCount = Math.floor(progress * 1000);
  return tenthCount === 0 && progress > 0 ? '<0.1%' : `${(tenthCount / 10).toFixed(1)}%`;
}
