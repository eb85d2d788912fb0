import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  NativeEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import * as blePlx from 'react-native-ble-plx';
import * as wifiP2p from 'react-native-wifi-p2p';
import {RADAR_TASK_NAME, waitForServiceStop} from './backgroundService';
import {createRadio} from './createRadio';
import {NativeEvent} from './nativeEvents';

// `RadarService` exists on Android only.
const {BlePeripheral, RadarService} = NativeModules;

export function createPhoneRadio({clock}) {
  return createRadio({
    blePlx,
    blePeripheral: BlePeripheral,
    peripheralEvents: new NativeEventEmitter(BlePeripheral),
    radarService: RadarService,
    serviceEvents: DeviceEventEmitter,
    wifiP2p,
    system: {
      platform: Platform.OS,
      apiLevel: Platform.OS === 'android' ? Platform.Version : null,
      hasPermission: permission => PermissionsAndroid.check(permission),
      isForeground: () => AppState.currentState === 'active',
    },
    clock,
  });
}

/**
 * Calls `listener` once a second while the Android foreground service runs, and never on iOS.
 * Returns the unsubscribe function.
 */
export function subscribeToNativeTick(listener) {
  const subscription = DeviceEventEmitter.addListener(
    NativeEvent.SERVICE_TICK,
    () => listener(),
  );
  return () => subscription.remove();
}

/** Registers the headless task of the Android foreground service. iOS never starts it. */
export function registerRadarTask() {
  AppRegistry.registerHeadlessTask(
    RADAR_TASK_NAME,
    () => () =>
      waitForServiceStop({
        radarService: RadarService,
        serviceEvents: DeviceEventEmitter,
      }),
  );
}
