import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme';

export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, size.tabBarInset);

/** The room that scrolling content leaves at its end, for the home bar and any tab bar. */
export function useBottomRoom() {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + space.lg + (inTabs ? size.tabBar : 0);
}
