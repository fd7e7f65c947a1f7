import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { CORNERS, SPACING } from './theme/tokens';
import { useOverlayPresence } from './useOverlayPresence';

const FADE_IN = FadeIn.duration(150);

interface ConfirmDialogProps {
  isVisible: boolean;
  /** Called for the cancel button, a tap outside and the back button. */
  onDismiss: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` omits the cancel button. */
  cancelLabel?: string | null;
  /** Does not close the dialog; the parent sets `isVisible`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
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
        <Dialog visible={isVisible} onDismiss={onDismiss} style={styles.dialog}>
          <DialogBody {...visibleProps} />
        </Dialog>
      </Animated.View>
    </Overlay>
  );
}

function DialogBody({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onDismiss,
  isDestructive = false,
  isLoading,
  children,
}: ConfirmDialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const maxHeight = useWindowDimensions().height - keyboardHeight - top - bottom - SPACING.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={styles.content}
    >
      <AppText variant="heading" isHeader>
        {title}
      </AppText>
      {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
      {children}
      <View style={styles.actions}>
        {cancelLabel !== null && (
          <Button
            variant="outlined"
            label={cancelLabel}
            onPress={onDismiss}
            style={styles.action}
          />
        )}
        <Button
          variant={isDestructive ? 'dangerFilled' : 'filled'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  dialog: { marginHorizontal: SPACING.xl, marginVertical: 0, borderRadius: CORNERS.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl },
  // Buttons whose labels do not fit side by side wrap, with the confirm button on top.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
