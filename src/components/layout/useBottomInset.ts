import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
/** How far the centre button rises above the tab bar. */
export const TAB_BUTTON_RISE = 20;
const MIN_BOTTOM_MARGIN = 12;

/** The space to keep free below a control at the bottom edge of the screen. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The bottom padding that keeps content clear of the home bar and, in a tab, of the tab bar. */
export function useBottomInset(): number {
  const margin = useBottomMargin();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab
    ? margin + TAB_BAR_HEIGHT + TAB_BUTTON_RISE + MIN_BOTTOM_MARGIN
    : margin;
}
