import {AppState, BackHandler} from 'react-native';
import type {Lifecycle} from '../types/device';
import type {Unsubscribe} from '../types/store';

// On iOS the app switcher makes an app "inactive" and can end it from there, so that counts as leaving.
function whenActiveIs(active: boolean, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if ((state === 'active') === active) {
      listener();
    }
  });
  return () => subscription.remove();
}

export const lifecycle: Lifecycle = {
  onForeground: listener => whenActiveIs(true, listener),
  onBackground: listener => whenActiveIs(false, listener),
  onBack(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
