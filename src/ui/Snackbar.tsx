import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { CORNERS, GUTTER, MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { TYPE_SCALE } from './theme/typography';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 7000;

interface SnackbarProps {
  message: string;
  tone?: 'info' | 'error';
  /** Defaults to an alert icon for an error. */
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  /** Called after the timeout, and after `onAction`. */
  onDismiss: () => void;
  /** Distance from the bottom edge of the parent, including any safe-area inset. */
  bottomOffset: number;
}

/** A toast that shows while mounted. Give each message its own `key` to restart the timeout. */
export function Snackbar({
  message,
  tone = 'info',
  icon = tone === 'error' ? 'circle-alert' : undefined,
  actionLabel,
  onAction,
  onDismiss,
  bottomOffset,
}: SnackbarProps) {
  useEffect(() => {
    // Paper's live region is announced on Android only.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  const action =
    actionLabel === undefined
      ? undefined
      : {
          label: actionLabel,
          onPress: () => onAction?.(),
          labelStyle: TYPE_SCALE.bodyStrong,
          contentStyle: styles.action,
        };
  return (
    <PaperSnackbar
      visible
      action={action}
      duration={action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={styles.snackbar}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} color={tone === 'error' ? 'inverseError' : 'inversePrimary'} />}
        <AppText variant="bodyMedium" color="inverseOnSurface" style={styles.message}>
          {message}
        </AppText>
      </View>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  snackbar: { marginHorizontal: GUTTER, borderRadius: CORNERS.control },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE },
});
