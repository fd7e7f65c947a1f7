import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ScreenFrame } from '../../ui/ScreenFrame';
import type { StackHeaderProps } from '../../ui/StackHeader';
import { StackHeader } from '../../ui/StackHeader';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { SPACING } from '../../ui/theme/tokens';
import { NotificationBanner } from '../shared/NotificationBanner';
import { useIsShortScreen } from './useIsShortScreen';

interface TimerLayoutProps extends Pick<StackHeaderProps, 'title' | 'backKind' | 'actions'> {
  palette: TimerPalette;
  /** The dial and its surroundings, centred in the free height. */
  children: ReactNode;
  /** Follows `children`, and scrolls with them when the screen is too short. */
  details?: ReactNode;
  /** Pinned to the bottom. */
  footer?: ReactNode;
}

export function TimerLayout({
  palette,
  backKind = 'minimize',
  children,
  details,
  footer,
  ...headerProps
}: TimerLayoutProps) {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isShortScreen = useIsShortScreen();
  const gap = isShortScreen ? SPACING.sm : SPACING.lg;
  const paddingTop = isShortScreen ? SPACING.md : SPACING.xl;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md) + SPACING.xs;

  return (
    <ScreenFrame backgroundColor={palette.background}>
      {isFocused && <StatusBar barStyle={palette.statusBarStyle} />}
      <StackHeader
        {...headerProps}
        backKind={backKind}
        color={palette.text}
        onBack={() => navigation.goBack()}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={[styles.dialArea, { gap }]}>{children}</View>
        {/* Under the dial, so that it never pushes the clock off a small screen. */}
        <NotificationBanner placement="timer" />
        {details}
      </ScrollView>
      <View style={[styles.footer, { gap, paddingTop, paddingBottom }]}>{footer}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  dialArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  footer: { paddingHorizontal: SPACING.xl },
});
