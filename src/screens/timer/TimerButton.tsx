import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/AppText';
import type { IconName } from '../../ui/Icon';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { CORNERS } from '../../ui/theme/tokens';
import { useIsShortScreen } from './useIsShortScreen';

const REGULAR_HEIGHT = 72;
const SHORT_SCREEN_HEIGHT = 60;

interface TimerButtonProps {
  palette: TimerPalette;
  label: string;
  icon: IconName;
  /** `round` is a circle in the secondary colours; the others share the rest of their row. */
  variant: 'primary' | 'secondary' | 'round';
  onPress: () => void;
}

export function TimerButton({ palette, label, icon, variant, onPress }: TimerButtonProps) {
  const height = useIsShortScreen() ? SHORT_SCREEN_HEIGHT : REGULAR_HEIGHT;
  const isRound = variant === 'round';
  const { background, text, border } =
    variant === 'primary'
      ? { ...palette.primaryControl, border: palette.primaryControl.background }
      : { background: palette.surface, text: palette.text, border: palette.controlBorder };

  return (
    <PressableScale
      role="button"
      label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[
        styles.button,
        isRound ? styles.round : styles.wide,
        { height, backgroundColor: background, borderColor: border },
      ]}
    >
      <Icon name={icon} color={text} isFilled />
      {/* Three buttons share one row, which limits the text size; iOS enlarges it on a long press. */}
      <AppText
        variant={isRound ? 'microStrong' : 'heading'}
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={isRound ? 1.3 : 1.1}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNERS.pill,
  },
  round: { aspectRatio: 1, gap: 2 },
  wide: { flex: 1, flexDirection: 'row', gap: 6 },
});
