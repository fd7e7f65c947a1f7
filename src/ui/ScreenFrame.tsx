import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ScreenFrameProps {
  /** Defaults to the theme's page colour. */
  backgroundColor?: string;
  children: ReactNode;
}

/** The page background, padded clear of the status bar and side cut-outs. */
export function ScreenFrame({ backgroundColor, children }: ScreenFrameProps) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: Math.max(top, SPACING.sm), paddingLeft: left, paddingRight: right };
  return (
    <View
      style={[styles.frame, padding, { backgroundColor: backgroundColor ?? colors.background }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
