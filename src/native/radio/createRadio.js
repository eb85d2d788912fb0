import {RadioErrorCode} from '../../domain/radio';
import {
  createAndroidBackgroundService,
  createIosBackgroundService,
} from './backgroundService';
import {createBleClient} from './bleClient';
import {createCentral} from './central';
import {createPeripheral} from './peripheral';
import {createScanner} from './scanner';
import {createWifiDirect} from './wifiDirect';

/**
 * The phone's `Radio` (see `src/domain/radio.js`), over the libraries passed in:
 * - `blePlx` and `wifiP2p`: the exports of react-native-ble-plx and react-native-wifi-p2p;
 * - `blePeripheral` and `radarService` from `modules/radio`, and their emitters `peripheralEvents`
 *   and `serviceEvents`;
 * - `system`: `{platform, apiLevel, hasPermission(androidPermission), isForeground()}`.
 */
export function createRadio({
  blePlx,
  blePeripheral,
  peripheralEvents,
  radarService,
  serviceEvents,
  wifiP2p,
  system,
  clock,
}) {
  const {platform} = system;
  const client = createBleClient({
    BleManager: blePlx.BleManager,
    onUnavailable() {
      peripheral.discardServer();
      central.abortConnections();
      scanner.failScan(RadioErrorCode.BLUETOOTH_OFF);
    },
  });
  const scanner = createScanner({blePlx, client, clock, platform});
  const central = createCentral({blePlx, client, clock});
  const peripheral = createPeripheral({
    blePeripheral,
    peripheralEvents,
    client,
    clock,
  });
  const wifiDirect = createWifiDirect({wifiP2p, system, clock});

  async function shutDown() {
    central.abortConnections();
    await Promise.all([
      scanner.stopScan(),
      peripheral.shutDown(),
      wifiDirect.leaveGroup(),
      client.destroyManager(),
    ]);
  }

  return {
    getBluetoothState: client.getState,
    subscribeToBluetoothState: client.subscribeToState,
    // ble-plx's `enable()` shows no prompt on Android 12 and later, and never settles there.
    requestBluetoothEnable: () =>
      blePeripheral.requestBluetoothEnable().catch(() => false),
    startAdvertising: peripheral.startAdvertising,
    stopAdvertising: peripheral.stopAdvertising,
    startScan: scanner.startScan,
    stopScan: scanner.stopScan,
    connect: central.connect,
    shutDown,
    wifiDirect,
    backgroundService:
      platform === 'android'
        ? createAndroidBackgroundService({radarService, serviceEvents, system})
        : createIosBackgroundService(),
  };
}
