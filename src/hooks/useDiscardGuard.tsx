import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../ui/ConfirmDialog';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true. The screen renders
 * `discardDialog`, and calls `leaveWithoutPrompt` after a save or a delete.
 */
export function useDiscardGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // React Navigation does not block an action twice, so dispatching it again removes the screen.
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  /** `navigate` defaults to going back. Only the first call navigates, so a double tap is safe. */
  const leaveWithoutPrompt = (navigate: () => void = navigation.goBack) => {
    if (!isBypassedRef.current) {
      isBypassedRef.current = true;
      navigate();
    }
  };

  const discardChanges = () => {
    setBlockedAction(null);
    if (blockedAction) {
      leaveWithoutPrompt(() => navigation.dispatch(blockedAction));
    }
  };

  const discardDialog = (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, leaveWithoutPrompt };
}
