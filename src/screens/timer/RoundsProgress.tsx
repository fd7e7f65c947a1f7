import { formatClock } from '../../domain/format';
import type { IntervalConfig } from '../../domain/schemas';
import { getIntervalReading, listRoundProgress } from '../../domain/timerReading';
import { SegmentedProgressBar } from '../../ui/SegmentedProgressBar';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { CaptionedBar } from './TimerLabels';

interface RoundsProgressProps {
  config: IntervalConfig;
  clockSec: number;
  palette: TimerPalette;
}

/** One segment for each round, with the time done and the time left. */
export function RoundsProgress({ config, clockSec, palette }: RoundsProgressProps) {
  const { doneSec, leftSec } = getIntervalReading(config, clockSec);
  return (
    <CaptionedBar
      palette={palette}
      startText={`${formatClock(doneSec)} done`}
      endText={`${formatClock(leftSec)} left`}
    >
      <SegmentedProgressBar
        label="Progress through the rounds"
        segmentProgress={listRoundProgress(config, doneSec)}
        color={palette.accent}
        trackColor={palette.track}
      />
    </CaptionedBar>
  );
}
