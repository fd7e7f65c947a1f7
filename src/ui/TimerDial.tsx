import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';
import type { TimerPalette } from './theme/timerPalette';

const MIN_SIZE = 168;
const MAX_SIZE = 310;
/** Fractions of the ring's diameter. */
const STROKE_RATIO = 0.045;
const CLOCK_WIDTH_RATIO = 0.66;
const MAX_FONT_RATIO = 0.42;
/** Advance widths of the clock font. */
const DIGIT_WIDTH_EM = 0.62;
const COLON_WIDTH_EM = 0.3;
const LINE_HEIGHT_EM = 1.16;
const COUNTDOWN_ENTRANCE = ZoomIn.duration(180);

interface TimerDialProps {
  palette: TimerPalette;
  /** Digits and colons. */
  clockText: string;
  /** The text equivalent of the whole dial. */
  label: string;
  /** 0..1. */
  progress: number;
  /** When it changes, the ring jumps to `progress` without animating. */
  ringKey?: string;
  /** Animates each change of `clockText`. */
  isCountdown?: boolean;
  /** Shown under the clock. */
  children?: ReactNode;
}

function calculateFontSize(clockText: string, ringSize: number): number {
  const colonCount = clockText.split(':').length - 1;
  const widthEm = (clockText.length - colonCount) * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM;
  return Math.round(ringSize * Math.min(CLOCK_WIDTH_RATIO / widthEm, MAX_FONT_RATIO));
}

/** A ring around a clock. It grows into the free height of its parent, and the clock with it. */
export function TimerDial({
  palette,
  clockText,
  label,
  progress,
  ringKey,
  isCountdown = false,
  children,
}: TimerDialProps) {
  const [size, setSize] = useState(MIN_SIZE);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize(Math.floor(Math.max(Math.min(layout.width, layout.height), MIN_SIZE)));
  const fontSize = calculateFontSize(clockText, size);

  return (
    <View accessible role="timer" aria-label={label} onLayout={handleLayout} style={styles.slot}>
      <View style={styles.layer}>
        <ProgressRing
          key={ringKey}
          label={null}
          progress={progress}
          size={size}
          strokeWidth={Math.round(size * STROKE_RATIO)}
          color={palette.accent}
          trackColor={palette.track}
        />
      </View>
      <View style={styles.layer}>
        <Animated.View
          key={isCountdown ? clockText : 'clock'}
          entering={isCountdown ? COUNTDOWN_ENTRANCE : undefined}
        >
          <AppText
            variant="clockHero"
            maxFontSizeMultiplier={1}
            color={palette.text}
            style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) }}
          >
            {clockText}
          </AppText>
        </Animated.View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, alignSelf: 'stretch', minHeight: MIN_SIZE, maxHeight: MAX_SIZE },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
