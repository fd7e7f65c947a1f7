import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme/tokens';

/** The padded content of a sheet. It keeps the focused input in view as the keyboard opens or it grows. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedInput = () => {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = Math.max(y + height + SPACING.xxl - viewportHeightRef.current, 0);
        scrollRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  };
  const handleViewportLayout = (event: LayoutChangeEvent) => {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  };

  const paddingBottom = isKeyboardVisible ? SPACING.lg : Math.max(bottomInset, SPACING.xl);
  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      onLayout={handleViewportLayout}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onLayout={scrollToFocusedInput}
        style={[styles.content, { paddingBottom }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
