import {BluetoothState} from '../../../src/domain/radio';
import {createRadio} from '../../../src/native/radio/createRadio';
import {createBlePeripheralDouble} from './doubles/blePeripheralDouble';
import {createBlePlxDouble} from './doubles/blePlxDouble';
import {createRadarServiceDouble} from './doubles/radarServiceDouble';
import {createWifiP2pDouble} from './doubles/wifiP2pDouble';

const LIBRARY_STATES = {
  [BluetoothState.POWERED_ON]: 'PoweredOn',
  [BluetoothState.POWERED_OFF]: 'PoweredOff',
  [BluetoothState.UNAUTHORIZED]: 'Unauthorized',
  [BluetoothState.UNSUPPORTED]: 'Unsupported',
};

/** The state of one phone's hardware and OS, which its doubles share and tests may change. */
function createPhone(room, {platform, mtu, apiLevel}) {
  const phone = {
    platform,
    mtu,
    apiLevel: platform === 'android' ? apiLevel : null,
    iosAddress: room.createAddress(),
    libraryState: 'PoweredOn',
    isPoweredOn: () => phone.libraryState === 'PoweredOn',
    isForeground: true,
    isWifiEnabled: true,
    deniedPermissions: [],
    rssi: -60,

    // Faults.
    scanErrorName: null,
    advertisingErrorCode: null,
    isStackUnresponsive: false,
    isMtuRequestFailing: false,
    isLocationTypeRefused: false,

    // Activity.
    scan: null,
    advertisement: null,
    server: null,
    group: null,
    messageServer: null,
    service: null,
    scanStartTimesMs: [],
    callLog: [],
    violations: [],
  };
  return phone;
}

function addRadio(
  room,
  {platform = 'android', mtu = 185, apiLevel = 36, clock = room.clock} = {},
) {
  const phone = createPhone(room, {platform, mtu, apiLevel});
  const central = createBlePlxDouble(room, phone);
  const peripheral = createBlePeripheralDouble(room, phone);
  const service = createRadarServiceDouble(phone);
  const isAndroid = platform === 'android';
  room.phones.add(phone);

  const libraries = {
    blePlx: central.blePlx,
    blePeripheral: peripheral.blePeripheral,
    peripheralEvents: peripheral.events,
    radarService: isAndroid ? service.radarService : undefined,
    serviceEvents: service.serviceEvents,
    wifiP2p: isAndroid ? createWifiP2pDouble(room, phone) : undefined,
  };
  const system = {
    platform,
    apiLevel: phone.apiLevel,
    hasPermission: async name => !phone.deniedPermissions.includes(name),
    isForeground: () => phone.isForeground,
  };

  const getLinks = () =>
    [...room.links].filter(link =>
      [link.central, link.peripheral].includes(phone),
    );
  const dropConnections = () => getLinks().forEach(link => link.end());

  function setScanErrorName(errorName) {
    phone.scanErrorName = errorName;
    if (errorName) {
      central.failScan(errorName);
    }
  }

  const controls = {
    setBluetoothState(state) {
      phone.libraryState = LIBRARY_STATES[state];
      central.handleStateChange();
      if (!phone.isPoweredOn()) {
        peripheral.destroyServer();
        dropConnections();
      }
    },
    setLocationServicesEnabled: isEnabled =>
      setScanErrorName(isEnabled ? null : 'LocationServicesDisabled'),
    setScanFailing: isFailing =>
      setScanErrorName(isFailing ? 'ScanStartFailed' : null),
    setCanAdvertise(canAdvertise) {
      phone.advertisingErrorCode = canAdvertise ? null : 'E_UNSUPPORTED';
    },
    setWifiDirectAvailable(isAvailable) {
      phone.isWifiEnabled = isAvailable;
    },
    dropConnections,
    getConnectionCount: () => getLinks().length,
    isAdvertising: () => phone.advertisement !== null,
    isScanning: () => phone.scan !== null,
    isInWifiDirectGroup: () => phone.group !== null,
    getViolations: () => [...phone.violations],
  };

  return {
    ...createRadio({...libraries, system, clock}),
    controls,
    doubles: {
      ...libraries,
      phone,
      getPendingConnectCount: central.getPendingConnectCount,
    },
  };
}

/**
 * A room of phones that run the real `Radio` adapter over doubles of its native libraries. Every
 * phone is in range, and nothing is lost. The doubles follow the libraries' source and this
 * project's Kotlin and Swift; they cannot show that the platforms behave in that way.
 *
 * `addRadio({platform, mtu, apiLevel, clock})` returns a `Radio` with part of the `controls` of
 * `test/simulation`, and with `doubles` for tests of the adapter itself.
 */
export function createAdapterMedium({clock}) {
  let addressCount = 0;
  const room = {
    clock,
    phones: new Set(),
    links: new Set(),
    createAddress() {
      addressCount += 1;
      return `address-${addressCount}`;
    },
  };
  return {addRadio: options => addRadio(room, options)};
}
