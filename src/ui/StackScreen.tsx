import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFrame } from './ScreenFrame';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { GUTTER, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface StackScreenProps extends StackHeaderProps {
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Pass false when the child is a FlatList, which then sets its own gutter and bottom inset. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A pushed or modal screen: a header over scrolling children that are 12 apart. */
export function StackScreen({
  footer,
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
  ...headerProps
}: StackScreenProps) {
  const { colors } = useTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerPadding = Math.max(bottomInset, SPACING.md);
  // The keyboard covers the home indicator, so the footer does not need that inset above it.
  const coveredPadding = footerPadding - SPACING.md;
  const heightAboveKeyboard = footer ? Math.max(footerHeight - coveredPadding, 0) : 0;

  return (
    <ScreenFrame>
      <StackHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={heightAboveKeyboard + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                paddingBottom: footerPadding,
                backgroundColor: colors.surface,
                borderTopColor: colors.outlineVariant,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md, borderTopWidth: 1 },
});
