import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';

/** Returns the distance between the bottom of the window and the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** Returns the bottom padding that lets content scroll clear of the tab capsule. */
export function useTabCapsuleInset(): number {
  return useBottomInset() + sizes.tabCapsule + spacing.xxl;
}
