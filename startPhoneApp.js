import {AppRegistry} from 'react-native';
import {App} from './App';
import appConfiguration from './app.json';
import {PhoneMap} from './src/native/createPhoneServices';
import {registerRadarTask} from './src/native/radio/createPhoneRadio';
import {startRuntime} from './src/runtime/startRuntime';

/**
 * Starts the runtime on `services` and registers the screens. The runtime lives outside React,
 * because Android keeps the background radar running after it destroys the Activity.
 */
export function startPhoneApp(services) {
  registerRadarTask();
  const {store} = startRuntime(services);

  function PhoneApp() {
    return <App store={store} MapComponent={PhoneMap} />;
  }
  AppRegistry.registerComponent(appConfiguration.name, () => PhoneApp);
}
