import './src/device/polyfills';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {registerBackgroundFetch} from './src/device/backgroundFetch';
import {createDeviceServices} from './src/device/deviceServices';
import {syncInBackground} from './src/tasks/backgroundSync';
import {createRuntime} from './src/tasks/runtime';

const runtime = createRuntime(createDeviceServices());

registerBackgroundFetch(() => syncInBackground(runtime));
AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {runtime}),
);
