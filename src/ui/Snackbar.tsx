import { Platform, StyleSheet, View } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CORNERS, GUTTER, MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { TYPE_SCALE } from './theme/typography';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 7000;
/** A toast covers the screen's content, so its text grows less than that content. */
const MAX_TOAST_FONT_SCALE = 1.5;

interface SnackbarProps {
  message: string;
  tone?: 'info' | 'error';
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
  actionLabel,
  onAction,
  onDismiss,
  bottomOffset,
}: SnackbarProps) {
  // Paper's live region is announced on Android only.
  useAnnouncement(Platform.OS === 'ios' ? message : undefined);
  const isLargeText = useIsLargeText();
  const isError = tone === 'error';

  const action =
    actionLabel === undefined
      ? undefined
      : {
          label: actionLabel,
          onPress: () => onAction?.(),
          labelStyle: TYPE_SCALE.bodyStrong,
          contentStyle: styles.action,
          maxFontSizeMultiplier: MAX_TOAST_FONT_SCALE,
        };
  return (
    <PaperSnackbar
      visible
      action={action}
      duration={action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={[styles.snackbar, isLargeText && styles.stacked]}
      contentStyle={isLargeText && [styles.stackedContent, action && styles.contentAboveAction]}
    >
      <View style={styles.content}>
        {isError && <Icon name="circle-alert" color="inverseError" />}
        <AppText
          variant="bodyMedium"
          color="inverseOnSurface"
          maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  snackbar: { marginHorizontal: GUTTER, borderRadius: CORNERS.control },
  // The action goes below the message, which then has the whole width.
  stacked: { flexDirection: 'column' },
  stackedContent: { flex: -1 },
  contentAboveAction: { marginBottom: 0 },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE },
});
