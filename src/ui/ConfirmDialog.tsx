import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { useIsHostActive } from './OverlayHost';
import { CORNERS, SPACING } from './theme/tokens';
import { MAX_OVERLAY_TITLE_SCALE } from './theme/typography';
import { useOverlayPresence } from './useOverlayPresence';

const FADE_IN = FadeIn.duration(150);

interface ConfirmDialogProps {
  isVisible: boolean;
  /** Called for the cancel button, a tap outside and the back button. */
  onDismiss: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the dialog; the parent sets `isVisible`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  /** Shown above the buttons, such as a `FormInput`. */
  children?: ReactNode;
}

/** A question with a confirm and a cancel button. It can open above a sheet. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isMounted, openCount, visibleProps } = useOverlayPresence(props);
  if (!isMounted) {
    return null;
  }
  const { isVisible, onDismiss } = props;
  return (
    <Overlay
      key={openCount}
      isVisible={isVisible}
      label={visibleProps.title}
      onRequestClose={onDismiss}
    >
      <Animated.View entering={FADE_IN} style={styles.layer}>
        <PaperDialog {...visibleProps} isVisible={isVisible} onDismiss={onDismiss} />
      </Animated.View>
    </Overlay>
  );
}

/** Paper consumes the back button while its dialog is visible, so a covered screen hides it. */
function PaperDialog(props: ConfirmDialogProps) {
  const isHostActive = useIsHostActive();
  return (
    <Dialog
      visible={props.isVisible && isHostActive}
      onDismiss={props.onDismiss}
      style={styles.dialog}
    >
      <DialogBody {...props} />
    </Dialog>
  );
}

/** The text scrolls when it overflows; the buttons stay in view. */
function DialogBody({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onDismiss,
  isDestructive = false,
  children,
}: ConfirmDialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const maxHeight = useWindowDimensions().height - keyboardHeight - top - bottom - SPACING.xxl;
  return (
    <View style={{ maxHeight }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading" isHeader maxFontSizeMultiplier={MAX_OVERLAY_TITLE_SCALE}>
          {title}
        </AppText>
        {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
        {children}
      </ScrollView>
      <View style={styles.actions}>
        <Button variant="outlined" label={cancelLabel} onPress={onDismiss} style={styles.action} />
        <Button
          variant={isDestructive ? 'dangerFilled' : 'filled'}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  dialog: { marginHorizontal: SPACING.xl, marginVertical: 0, borderRadius: CORNERS.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  // Buttons whose labels do not fit side by side wrap, with the confirm button on top.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
  },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%', paddingHorizontal: SPACING.md },
});
