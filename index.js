import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createDevice} from './src/device';

const device = createDevice();

AppRegistry.registerComponent(name, () => () => <App device={device} />);
