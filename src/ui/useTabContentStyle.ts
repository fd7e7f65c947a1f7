import type { ViewStyle } from 'react-native';
import { GUTTER, SPACING } from './theme/tokens';
import { useTabBarLayout } from './useTabBarLayout';

/** Returns the `contentContainerStyle` of a list that fills a tab: gutter and tab-bar inset. */
export function useTabContentStyle(): ViewStyle {
  const { contentInset } = useTabBarLayout();
  return {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: contentInset,
  };
}
