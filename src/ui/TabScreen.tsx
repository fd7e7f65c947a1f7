import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ScreenFrame } from './ScreenFrame';
import { TabHeader, type TabHeaderProps } from './TabHeader';
import { SPACING } from './theme/tokens';
import { useTabContentStyle } from './useTabContentStyle';

interface TabScreenProps extends TabHeaderProps {
  children: ReactNode;
}

/**
 * A tab: a fixed large title over scrolling children that are 12 apart and clear the tab bar.
 * Pressing the focused tab scrolls it to the top.
 */
export function TabScreen({ children, ...headerProps }: TabScreenProps) {
  const contentStyle = useTabContentStyle();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame>
      <TabHeader {...headerProps} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
