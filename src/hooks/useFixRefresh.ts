import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../contexts/ServicesContext';

/** Refreshes the device's location, without a prompt, whenever the screen gains focus. */
export function useFixRefresh(): void {
  const {refreshFix} = useServices().deviceLocation;
  useFocusEffect(
    useCallback(() => {
      refreshFix();
    }, [refreshFix]),
  );
}
