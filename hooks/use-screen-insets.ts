import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@/constants/theme';

const TAB_BAR_GAP = 12;

interface ScreenInsets {
  isTabScreen: boolean;
  top: number;
  /** Clears the home indicator. */
  safeBottom: number;
  /** Also clears the floating tab bar, on a tab screen. */
  contentBottom: number;
}

export function useScreenInsets(): ScreenInsets {
  const { top, bottom } = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const safeBottom = Math.max(bottom, SCREEN_MARGIN);
  const contentBottom = isTabScreen ? safeBottom + TAB_BAR_HEIGHT + TAB_BAR_GAP : safeBottom;
  return { isTabScreen, top, safeBottom, contentBottom };
}
