import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/tokens';

/** Returns the distance from the bottom edge of the window to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the height to keep clear at the bottom: the tab bar in a tab, else the home bar. */
export function useBottomInset() {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isInTab ? SIZES.tabBar : 0);
}
