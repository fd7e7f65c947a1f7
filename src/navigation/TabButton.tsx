import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { CORNERS, SPRINGS } from '../ui/theme/tokens';
import { useTheme } from '../ui/theme/useTheme';
import type { TabRoutes } from './routes';

interface TabButtonProps {
  label: keyof TabRoutes;
  icon: IconName;
  isSelected: boolean;
  onSelect: (name: keyof TabRoutes) => void;
}

export const TabButton = memo(function TabButtonContent({
  label,
  icon,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0, SPRINGS.snappy) }],
  }));

  return (
    <PressableScale
      role="tab"
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      haptic="selection"
      onPress={() => onSelect(label)}
      style={styles.tab}
    >
      <Icon name={icon} size={22} color={color} />
      {/* As in the system tab bars, the label keeps its size; iOS enlarges it on a long press. */}
      <AppText
        variant={isSelected ? 'microStrong' : 'microMedium'}
        color={color}
        maxFontSizeMultiplier={1}
      >
        {label}
      </AppText>
      <Animated.View
        style={[styles.indicator, { backgroundColor: colors.primary }, indicatorStyle]}
      />
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 2 },
  indicator: { width: 14, height: 3, borderRadius: CORNERS.pill },
});
