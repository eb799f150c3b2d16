import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './app';
import { handleBackgroundEvents } from './platform/notifications';

handleBackgroundEvents();
AppRegistry.registerComponent('Careslot', () => App);
