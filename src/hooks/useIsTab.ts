import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';

/** Whether this screen sits above the tab bar, which then keeps it clear of the home bar. */
export function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
