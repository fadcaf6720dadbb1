import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import type {StackRoutes} from '../../types/routes';

/** Opens the reader, going back to it if it is already in the stack. */
export function useOpenReader(): (params: StackRoutes['Reader']) => void {
  const navigation = useNavigation();
  return params => {
    Keyboard.dismiss();
    navigation.navigate('Reader', params, {pop: true});
  };
}
