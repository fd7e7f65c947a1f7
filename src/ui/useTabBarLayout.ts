import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme/tokens';

export const TAB_BAR_HEIGHT = 64;

/** Distance by which the round timer button rises above the tab bar. */
export const TAB_BAR_OVERHANG = 14;

interface TabBarLayout {
  /** Distance from the bottom of the screen to the bottom of the tab bar. */
  bottomOffset: number;
  /** Bottom padding that lets scroll content clear the tab bar and its timer button. */
  contentInset: number;
}

/** Returns the position of the floating tab bar. */
export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return {
    bottomOffset,
    contentInset: bottomOffset + TAB_BAR_HEIGHT + TAB_BAR_OVERHANG + SPACING.md,
  };
}
