import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createDevice} from './src/device';
import {onBackgroundDelivery} from './src/device/alarms/notificationCenter';
import {MapsKeyContext} from './src/device/MapsKeyContext';
import {handleBackgroundDelivery} from './src/services/alarms/backgroundDelivery';

const device = createDevice();

onBackgroundDelivery(delivery => handleBackgroundDelivery(device, delivery));

/** `hasMapsKey` is an initial prop from MainActivity.kt and AppDelegate.swift. */
function Root({hasMapsKey}) {
  return (
    <MapsKeyContext value={hasMapsKey}>
      <App device={device} />
    </MapsKeyContext>
  );
}

AppRegistry.registerComponent(name, () => Root);
