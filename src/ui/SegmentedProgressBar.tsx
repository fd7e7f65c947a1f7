import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { getProgressAccessibilityProps } from './progress';

const HEIGHT = 8;
const MAX_GAP_PERCENT = 1.2;
/** Limits the gap to this fraction of a segment, so that many segments stay visible. */
const MAX_GAP_RATIO = 0.25;
/** Narrower segments would be drawn as ellipses. */
const MIN_ROUNDED_WIDTH_PERCENT = 3;

interface SegmentedProgressBarProps {
  /** One value of 0..1 for each segment. */
  segmentProgress: number[];
  /** The text equivalent. */
  label: string;
  color: string;
  trackColor: string;
}

interface SegmentProps extends Pick<SegmentedProgressBarProps, 'color' | 'trackColor'> {
  startPercent: number;
  widthPercent: number;
  progress: number;
}

function SegmentShape({ startPercent, widthPercent, progress, color, trackColor }: SegmentProps) {
  const rx = widthPercent < MIN_ROUNDED_WIDTH_PERCENT ? 1 : HEIGHT / 2;
  const shape = { x: `${startPercent}%`, height: HEIGHT, rx };
  return (
    <>
      {progress < 1 && <Rect {...shape} width={`${widthPercent}%`} fill={trackColor} />}
      {progress > 0 && <Rect {...shape} width={`${widthPercent * progress}%`} fill={color} />}
    </>
  );
}

const Segment = memo(SegmentShape);

/** A bar of equal segments, as wide as its parent. */
export function SegmentedProgressBar({
  segmentProgress,
  label,
  ...colors
}: SegmentedProgressBarProps) {
  const segmentCount = segmentProgress.length;
  const gapPercent = Math.min(MAX_GAP_PERCENT, (100 / segmentCount) * MAX_GAP_RATIO);
  const widthPercent = (100 - gapPercent * (segmentCount - 1)) / segmentCount;
  const totalProgress = segmentProgress.reduce((sum, progress) => sum + progress, 0) / segmentCount;
  return (
    <View {...getProgressAccessibilityProps(label, totalProgress)}>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        {segmentProgress.map((progress, index) => (
          <Segment
            key={index}
            startPercent={index * (widthPercent + gapPercent)}
            widthPercent={widthPercent}
            progress={progress}
            {...colors}
          />
        ))}
      </Svg>
    </View>
  );
}
