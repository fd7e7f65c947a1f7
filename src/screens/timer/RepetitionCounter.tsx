import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '../../domain/format';
import { LIMITS } from '../../domain/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { SPACING } from '../../ui/theme/tokens';

const BUTTON_SIZE = 56;

interface RepetitionCounterProps {
  repetitionCount: number;
  palette: TimerPalette;
}

export function RepetitionCounter({ repetitionCount, palette }: RepetitionCounterProps) {
  const addTimerRepetitions = useAppStore(state => state.addTimerRepetitions);
  const changeCount = (increment: number) => {
    addTimerRepetitions(increment);
    AccessibilityInfo.announceForAccessibility(
      formatCount(repetitionCount + increment, 'repetition'),
    );
  };
  const buttonProps = {
    variant: 'round',
    size: BUTTON_SIZE,
    color: palette.text,
    style: { backgroundColor: palette.surface, borderColor: palette.cardBorder },
  } as const;

  return (
    <View style={styles.counter}>
      <IconButton
        {...buttonProps}
        icon="minus"
        label="Remove a repetition"
        isDisabled={repetitionCount <= LIMITS.repetitions.min}
        onPress={() => changeCount(-1)}
      />
      <View accessible style={styles.count}>
        <AppText variant="title" color={palette.text} maxFontSizeMultiplier={1.4}>
          {formatInteger(repetitionCount)}
        </AppText>
        <AppText variant="label" color={palette.mutedText} maxFontSizeMultiplier={1.6}>
          Repetitions
        </AppText>
      </View>
      <IconButton
        {...buttonProps}
        icon="plus"
        label="Add a repetition"
        isDisabled={repetitionCount >= LIMITS.repetitions.max}
        onPress={() => changeCount(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { alignItems: 'center', minWidth: 108 },
});
