import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNERS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { OVERLAY_TRANSITION_MS } from './useOverlayPresence';

const ANIMATION_CONFIG = { duration: OVERLAY_TRANSITION_MS, easing: Easing.out(Easing.cubic) };

interface SheetPanelProps {
  isVisible: boolean;
  isDismissible: boolean;
  isContentDraggable: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

// gorhom's default background and handle are announced as "adjustable" controls.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.handle }]} />;
}

/** The sliding panel of `Sheet`. */
export function SheetPanel({
  isVisible,
  isDismissible,
  isContentDraggable,
  onDismiss,
  children,
}: SheetPanelProps) {
  const { top: topInset } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);

  useEffect(() => {
    if (!isVisible) {
      sheetRef.current?.forceClose();
    } else if (dragCloseCount > 0) {
      // The parent kept the sheet visible after a drag closed it, for example to ask a question.
      sheetRef.current?.expand();
    }
  }, [isVisible, dragCloseCount]);

  const handleClose = () => {
    if (isVisible) {
      onDismiss();
      setDragCloseCount(count => count + 1);
    }
  };

  return (
    <>
      {isDismissible && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={isContentDraggable}
        enablePanDownToClose={isDismissible}
        topInset={topInset + SPACING.md}
        onClose={handleClose}
      >
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: CORNERS.sheet, borderTopRightRadius: CORNERS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: CORNERS.pill,
  },
});
