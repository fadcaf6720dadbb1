import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createDevice} from './src/device';
import {onBackgroundDelivery} from './src/device/alarms/notificationCenter';
import {handleBackgroundDelivery} from './src/services/alarms/backgroundDelivery';

const device = createDevice();

onBackgroundDelivery(delivery => handleBackgroundDelivery(device, delivery));

AppRegistry.registerComponent(name, () => () => <App device={device} />);
