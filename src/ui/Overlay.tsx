import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useIsTopOverlay } from './OverlayHost';
import { useTheme } from './theme/useTheme';
import { useAnnouncement } from './useAnnouncement';
import { OVERLAY_TRANSITION_MS } from './useOverlayPresence';

interface OverlayProps {
  /** False while the overlay is closing. */
  isVisible: boolean;
  label?: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The modal layer under a sheet or dialog: a scrim, and an area that ends at the keyboard. */
export function Overlay({ isVisible, label, onRequestClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const isTopOverlay = useIsTopOverlay(isVisible);
  const requestClose = useEffectEvent(onRequestClose);
  // Negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const scrimOpacity = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }));
  const keyboardStyle = useAnimatedStyle(() => ({ marginBottom: -keyboardOffset.get() }));

  // Neither platform announces a modal layer that is not a native window.
  useAnnouncement(isVisible ? label : undefined);

  // A layout effect runs before the portal mounts its content, so `autoFocus` there still works.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    scrimOpacity.set(withTiming(isVisible ? 1 : 0, { duration: OVERLAY_TRANSITION_MS }));
  }, [isVisible, scrimOpacity]);

  useEffect(() => {
    if (!isTopOverlay || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopOverlay]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal={isTopOverlay}
        aria-hidden={!isTopOverlay}
        onAccessibilityEscape={onRequestClose}
        style={[styles.fill, !isVisible && styles.closing]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        />
        <Animated.View style={[styles.fill, keyboardStyle]}>{children}</Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
