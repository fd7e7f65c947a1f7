import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme/tokens';

/** The padded content of a sheet. It keeps the focused input in view when the keyboard opens. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  const scrollToFocusedInput = (event: LayoutChangeEvent) => {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const offset = Math.max(y + height + SPACING.xxl - viewportHeight, 0);
        scrollRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  };

  const paddingBottom = isKeyboardVisible ? SPACING.lg : Math.max(bottomInset, SPACING.xl);
  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="none"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
