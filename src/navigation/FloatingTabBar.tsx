import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomFade } from '../ui/BottomFade';
import type { IconName } from '../ui/Icon';
import { GUTTER, SPACING } from '../ui/theme/tokens';
import { useTheme } from '../ui/theme/useTheme';
import { TAB_BAR_HEIGHT, TAB_BAR_OVERHANG, useTabBarLayout } from '../ui/useTabBarLayout';
import type { TabRoutes } from './routes';
import { TabButton } from './TabButton';
import { TimerTabButton } from './TimerTabButton';
import { usePreloadTabs } from './usePreloadTabs';

/** The width of the gap in the middle of the bar that the timer button covers. */
const TIMER_SLOT_WIDTH = 68;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, shadows } = useTheme();
  const { bottomOffset } = useTabBarLayout();
  const position = {
    bottom: bottomOffset,
    left: GUTTER + insets.left,
    right: GUTTER + insets.right,
  };
  const barColors = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    boxShadow: shadows.floating,
  };
  const selectTab = useCallback(
    (name: keyof TabRoutes) => {
      const target = navigation.getState().routes.find(route => route.name === name)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );
  usePreloadTabs(navigation);

  const renderTab = (name: keyof TabRoutes, icon: IconName) => (
    <TabButton
      label={name}
      icon={icon}
      isSelected={state.routes[state.index]?.name === name}
      onSelect={selectTab}
    />
  );

  // The container includes the overhang, because Android ignores touches outside a parent.
  return (
    <>
      <BottomFade height={bottomOffset + TAB_BAR_HEIGHT + TAB_BAR_OVERHANG} />
      <View style={[styles.container, position]}>
        <View role="tablist" style={[styles.bar, barColors]}>
          {renderTab('Today', 'sun')}
          {renderTab('Schedule', 'columns')}
          <View style={styles.timerSlot} />
          {renderTab('Calendar', 'calendar')}
          {renderTab('Statistics', 'chart-line')}
        </View>
        <View style={styles.timerButton}>
          <TimerTabButton />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', paddingTop: TAB_BAR_OVERHANG, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: 22,
  },
  timerSlot: { width: TIMER_SLOT_WIDTH },
  timerButton: { position: 'absolute', top: 0, alignSelf: 'center' },
});
