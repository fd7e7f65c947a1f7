import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ScreenFrame } from './ScreenFrame';
import { TabHeader, type TabHeaderProps } from './TabHeader';
import { SPACING } from './theme/tokens';
import { useTabContentStyle } from './useTabContentStyle';

interface TabScreenProps extends TabHeaderProps {
  /** Pass false when the child is a FlatList, and style that with `useTabContentStyle`. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A tab: a fixed large title over scrolling children that are 12 apart and clear the tab bar. */
export function TabScreen({
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
  ...headerProps
}: TabScreenProps) {
  const tabContentStyle = useTabContentStyle();
  return (
    <ScreenFrame>
      <TabHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[tabContentStyle, styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
